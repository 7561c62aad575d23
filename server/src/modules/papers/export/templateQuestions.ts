import type { FileQuestion } from '../import/fileRows.ts';

/** The examples in the template that authors download. */
export const TEMPLATE_QUESTIONS: FileQuestion[] = [
  {
    section: 'Mathematical Reasoning',
    topic: 'Fractions and decimals',
    skill: 'application',
    text: 'What is $\\frac{1}{2} + \\frac{1}{4}$?',
    image: null,
    options: [
      '$\\frac{2}{6}$',
      '$\\frac{3}{4}$',
      '$\\frac{1}{8}$',
      '$\\frac{2}{4}$',
    ],
    optionImages: [null, null, null, null],
    correctIndex: 1,
    explanation: 'One half is two quarters, and one more makes three quarters.',
  },
  {
    section: 'Everyday Mathematics',
    topic: 'Ratio and proportion',
    skill: 'reasoning',
    text: 'Three notebooks cost ₹72. What do five notebooks cost?',
    image: null,
    options: ['₹96', '₹110', '₹120', '₹360'],
    optionImages: [null, null, null, null],
    correctIndex: 2,
    explanation: 'One notebook costs ₹24, so five cost ₹120.',
  },
];
