import { groupIntoLines, splitSegments } from './richText';

it('splits text from the TeX between dollar signs', () => {
  expect(splitSegments('Find $x^2$.')).toEqual([
    { kind: 'text', text: 'Find ' },
    { kind: 'formula', tex: 'x^2' },
    { kind: 'text', text: '.' },
  ]);
});

it('reads escaped dollar signs as text', () => {
  expect(splitSegments('\\$5 or \\$6').map(({ text }) => text)).toEqual([
    '$',
    '5 or ',
    '$',
    '6',
  ]);
});

it('reads a lone dollar sign as text', () => {
  expect(splitSegments('Which key types $?')).toEqual([
    { kind: 'text', text: 'Which key types $?' },
  ]);
});

it('keeps punctuation in the same word as its formula', () => {
  expect(groupIntoLines(splitSegments('Is $x$, odd'))).toEqual([
    [
      [{ kind: 'text', text: 'Is ' }],
      [
        { kind: 'formula', tex: 'x' },
        { kind: 'text', text: ', ' },
      ],
      [{ kind: 'text', text: 'odd' }],
    ],
  ]);
});

it('starts a line at each line break', () => {
  expect(groupIntoLines(splitSegments('$a$\n\n$b$'))).toEqual([
    [[{ kind: 'formula', tex: 'a' }]],
    [],
    [[{ kind: 'formula', tex: 'b' }]],
  ]);
});
