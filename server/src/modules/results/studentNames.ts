const graphemeSegmenter = new Intl.Segmenter('en-IN', {
  granularity: 'grapheme',
});

function splitWords(name: string): string[] {
  return name.split(/[\s.]+/).filter(Boolean);
}

/** A whole grapheme, so that a consonant of an Indian script keeps its vowel sign. */
function getInitial(word: string): string {
  const [firstGrapheme] = graphemeSegmenter.segment(word);
  return `${firstGrapheme?.segment.toUpperCase()}.`;
}

/** First name and last initial: "Meera Nair" is "Meera N.", and "K. Ramesh", whose initial leads, is "Ramesh K.". */
export function abbreviateName(name: string): string {
  const words = splitWords(name);
  const firstNameIndex = Math.max(
    0,
    words.findIndex(word => word.length > 1),
  );
  const lastWord = words.toSpliced(firstNameIndex, 1).at(-1);
  return [words[firstNameIndex], lastWord && getInitial(lastWord)]
    .filter(Boolean)
    .join(' ');
}

export function getInitials(name: string): string {
  return splitWords(name).map(getInitial).join(' ');
}
