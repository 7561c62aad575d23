import type { PaperValues } from '../../server/dev/fixtures.ts';

export const LONG_PROFILE = {
  name: 'Venkatanarasimha Subrahmanyam Chakravarthy',
  guardianName: 'Lakshminarayanamma Subrahmanyam Chakravarthy',
  school:
    'Pradhan Mantri Shri Jawahar Navodaya Vidyalaya Senior Secondary Residential School',
  city: 'Silvassa',
  state: 'Dadra and Nagar Haveli and Daman and Diu',
};

export const LONG_PAPER = {
  title:
    'Full-length revision mock test for the second round, with reading passages',
  classLevel: 9,
  marksCorrect: 2.5,
  marksWrong: -0.75,
  durationMinutes: 180,
  sections: [
    {
      name: 'Reading Comprehension and Everyday Mathematical Reasoning',
      questions: [
        {
          text: 'A school library lends each student up to three books for fourteen days. A late book costs ₹2 a day for the first week and ₹5 a day after that, but the fine for one book never exceeds its price.\n\nMeenakshi borrowed three books on 1 March. She returned the first on 15 March, the second on 20 March and the third, which is priced at ₹40, on 31 March.\n\nWhich statement about her fine is correct?',
          options: [
            'She pays ₹50, because the second book costs ₹10 and the fine for the third is limited to its price.',
            'She pays ₹69, because the second book costs ₹10 and the third costs ₹59 for sixteen days.',
            'She pays ₹42, because every late day costs ₹2 until the end of the month.',
            'She pays ₹40, because only the book that came back last is fined.',
            'She pays nothing, because she returned all three books in the month in which she borrowed them.',
          ],
        },
      ],
    },
    { name: 'Arithmetic', questions: 58 },
  ],
} satisfies PaperValues;

export const WIDE_FORMULA_QUESTION = {
  text: 'Let $S = \\frac{1}{1 \\times 2} + \\frac{1}{2 \\times 3} + \\frac{1}{3 \\times 4} + \\frac{1}{4 \\times 5} + \\cdots + \\frac{1}{99 \\times 100}$. Which of these equals $S$?',
  options: [
    '$1 - \\frac{1}{2} + \\frac{1}{2} - \\frac{1}{3} + \\frac{1}{3} - \\cdots + \\frac{1}{99} - \\frac{1}{100}$',
    '$\\frac{100}{101}$',
  ],
};
