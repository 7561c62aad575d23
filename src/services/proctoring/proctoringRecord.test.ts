import { loadProctoringRecord } from './proctoringRecord';

const storedRecord = { backgroundCount: 3, reopenedAt: null, checkpoint: null };
const records = { readRecord: async () => storedRecord };

it.each([
  [
    "keeps the device's count while events are unsent",
    { backgroundCount: 1, reopenedAt: null },
    3,
  ],
  [
    "takes the server's higher count",
    { backgroundCount: 4, reopenedAt: null },
    4,
  ],
  [
    'resets the count after a reopening',
    { backgroundCount: 0, reopenedAt: '2027-01-17T06:00:00.000Z' },
    0,
  ],
])('%s', async (_name, attempt, expectedCount) => {
  const record = await loadProctoringRecord(records, {
    id: 'attempt-1',
    ...attempt,
  });

  expect(record.backgroundCount).toBe(expectedCount);
});
