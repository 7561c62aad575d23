import { createBrowserNotifier } from './createBrowserNotifier';

const showNotification = jest.fn();
let notifier;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-24T03:15:00Z') });
  showNotification.mockClear();
  Object.defineProperty(globalThis, 'location', {
    configurable: true,
    value: { href: 'https://padak.example/' },
  });
  Object.defineProperty(globalThis, 'navigator', {
    configurable: true,
    value: {
      locks: { query: async () => ({ held: [] }) },
      serviceWorker: { ready: Promise.resolve({ showNotification }) },
    },
  });
  notifier = createBrowserNotifier();
  await notifier.replaceReminders([
    { title: 'Exam at 10:00 am', showAtMs: Date.parse('2027-01-24T04:15:00Z') },
  ]);
});

function listShownTitles() {
  return showNotification.mock.calls.map(([title]) => title);
}

/** The wall clock advances during sleep, and timers do not. */
async function wakeDevice(instant) {
  jest.setSystemTime(new Date(instant));
  await jest.advanceTimersByTimeAsync(15_000);
}

it('shows no reminder before its time', async () => {
  await jest.advanceTimersByTimeAsync(59 * 60_000);

  expect(listShownTitles()).toEqual([]);
});

it('shows a reminder once', async () => {
  await jest.runAllTimersAsync();

  expect(listShownTitles()).toEqual(['Exam at 10:00 am']);
});

it('shows a reminder on time after the device has slept', async () => {
  await wakeDevice('2027-01-24T04:15:00Z');

  expect(listShownTitles()).toEqual(['Exam at 10:00 am']);
});

it('drops a reminder whose exam started while the device slept', async () => {
  await wakeDevice('2027-01-24T04:30:00Z');
  await jest.runAllTimersAsync();

  expect(listShownTitles()).toEqual([]);
});

it('shows no reminder after clearNotifications', async () => {
  await notifier.clearNotifications();
  await jest.runAllTimersAsync();

  expect(listShownTitles()).toEqual([]);
});
