export type Segment =
  { kind: 'text'; text: string } | { kind: 'formula'; tex: string };

/** Segments with no space between them, which a line break must not separate. */
export type Word = Segment[];

/** An escaped dollar sign, or TeX between two dollar signs. */
const TOKEN_PATTERN = /(\\\$|\$[^$]+\$)/;

export function splitSegments(source: string): Segment[] {
  return source.split(TOKEN_PATTERN).flatMap((part, index): Segment[] => {
    const isToken = index % 2 === 1;
    if (!isToken) {
      return part ? [{ kind: 'text', text: part }] : [];
    }
    return [
      part === '\\$'
        ? { kind: 'text', text: '$' }
        : { kind: 'formula', tex: part.slice(1, -1) },
    ];
  });
}

/** Groups `segments` into lines of words. A word keeps the space that follows it. */
export function groupIntoLines(segments: Segment[]): Word[][] {
  let word: Word = [];
  let line: Word[] = [word];
  const lines = [line];
  for (const segment of segments) {
    if (segment.kind === 'formula') {
      word.push(segment);
      continue;
    }
    for (const text of segment.text.match(/\n|[^ \n]+ *| +/g) ?? []) {
      if (text === '\n') {
        line = [];
        lines.push(line);
      } else {
        word.push({ kind: 'text', text });
      }
      if (/[ \n]$/.test(text)) {
        word = [];
        line.push(word);
      }
    }
  }
  return lines.map(words => words.filter(({ length }) => length > 0));
}
