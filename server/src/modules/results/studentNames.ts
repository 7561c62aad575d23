/** A word with its full stop, if it has one. Digits, brackets and other symbols separate words. */
const WORD_PATTERN = /\p{Letter}[\p{Letter}\p{Mark}\p{Join_Control}'’-]*\.?/gu;
/** One letter, or two before a full stop: "K", "Md." and "एस.". */
const ABBREVIATION_PATTERN = /^(?:\p{Letter}|(?:\p{Letter}\p{Mark}*){1,2}\.)$/u;

const graphemeSegmenter = new Intl.Segmenter('en-IN', {
  granularity: 'grapheme',
});

function splitWords(name: string): string[] {
  return name.match(WORD_PATTERN) ?? [];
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
    words.findIndex(word => !ABBREVIATION_PATTERN.test(word)),
  );
  const firstName = words[firstNameIndex]?.replace('.', '');
  const lastWord = words.toSpliced(firstNameIndex, 1).at(-1);
  return [firstName, lastWord && getInitial(lastWord)]
    .filter(Boolean)
    .join(' ');
}

export function getInitials(name: string): string {
  return splitWords(name).map(getInitial).join(' ');
}
