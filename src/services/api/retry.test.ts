import { ApiError } from './ApiError';
import { calculateRetryDelayMs } from './retry';

it.each([
  [0, 0, undefined, 250],
  [0, 1, undefined, 1000],
  [2, 1, undefined, 4000],
  [50, 0, undefined, 4000],
  [50, 1, undefined, 16_000],
  [0, 0, 5000, 5250],
])(
  'delays retry %i with random value %i and Retry-After %s by %i ms',
  (retryCount, randomValue, retryAfterMs, expected) => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(randomValue);

    const delayMs = calculateRetryDelayMs(
      retryCount,
      new ApiError('overloaded', '', { retryAfterMs }),
    );

    random.mockRestore();
    expect(delayMs).toBe(expected);
  },
);
