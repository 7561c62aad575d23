import fc from 'fast-check';
import { FAULT_TYPES, type Fault } from './faultyNetwork';

export const QUESTION_COUNT = 4;
export const DURATION_MINUTES = 5;

const SECOND_MS = 1000;
const HOUR_MS = 3_600_000;

export type Step =
  | { type: 'answer'; questionIndex: number; chosenIndex: number | null }
  | { type: 'mark'; questionIndex: number }
  | { type: 'wait' | 'kill' | 'sleep'; durationMs: number }
  | { type: 'setOnline' | 'setServerUp'; value: boolean }
  | { type: 'addFaults'; faults: Fault[] }
  | { type: 'moveClock'; offsetMs: number }
  | { type: 'revokeSession' | 'signIn' | 'signOut' | 'extend' | 'submit' };

export interface Scenario {
  kind: 'exam' | 'mock' | 'offlineMock';
  /** An access token lasts 900 s, so most values make it expire during the attempt. */
  tokenAgeSec: number;
  /** Stands in for Math.random in the retry backoff. */
  jitter: number;
  steps: Step[];
}

/** Null is a Clear. */
const chosenIndex = fc.option(fc.nat(3));
const questionIndex = fc.nat(QUESTION_COUNT - 1);

const durationMs = fc.oneof(
  { weight: 20, arbitrary: fc.nat(3 * SECOND_MS) },
  { weight: 10, arbitrary: fc.nat(60 * SECOND_MS) },
  { weight: 1, arbitrary: fc.nat(600 * SECOND_MS) },
);

const fault = fc.record({
  type: fc.constantFrom(...FAULT_TYPES),
  delayMs: fc.nat(40 * SECOND_MS),
});

const weightedSteps: [weight: number, arbitrary: fc.Arbitrary<Step>][] = [
  [
    30,
    fc.record({
      type: fc.constant('answer'),
      questionIndex,
      chosenIndex,
    }),
  ],
  [3, fc.record({ type: fc.constant('mark'), questionIndex })],
  [22, fc.record({ type: fc.constant('wait'), durationMs })],
  [12, fc.record({ type: fc.constantFrom('kill', 'sleep'), durationMs })],
  [
    8,
    fc.record({
      type: fc.constantFrom('setOnline', 'setServerUp'),
      value: fc.boolean(),
    }),
  ],
  [
    10,
    fc.record({
      type: fc.constant('addFaults'),
      faults: fc.array(fault, { minLength: 1, maxLength: 3 }),
    }),
  ],
  [
    3,
    fc.record({
      type: fc.constant('moveClock'),
      offsetMs: fc.constantFrom(
        -2 * HOUR_MS,
        -90 * SECOND_MS,
        90 * SECOND_MS,
        2 * HOUR_MS,
      ),
    }),
  ],
  [
    3,
    fc.record({
      type: fc.constantFrom('revokeSession', 'signOut', 'extend', 'submit'),
    }),
  ],
  [6, fc.record({ type: fc.constant('signIn') })],
];

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  kind: fc.constantFrom('exam', 'exam', 'mock', 'offlineMock'),
  tokenAgeSec: fc.integer({ min: 700, max: 900 }),
  jitter: fc.constantFrom(0, 0.5, 0.99),
  steps: fc.array(
    fc.oneof(
      ...weightedSteps.map(([weight, arbitrary]) => ({ weight, arbitrary })),
    ),
    {
      maxLength: 60,
      size: 'max',
    },
  ),
});
