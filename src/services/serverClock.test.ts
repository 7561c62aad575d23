import { createServerClock } from './serverClock';

function createClock(storedTick) {
  const device = { wallTime: 900_000, monotonicTime: 0 };
  const api = { get: jest.fn().mockRejectedValue(new Error('offline')) };
  const clock = createServerClock(
    api,
    {
      getWallTime: () => device.wallTime,
      getMonotonicTime: () => device.monotonicTime,
    },
    { readRecord: async () => storedTick, writeRecord: () => {} },
  );
  function receiveTime(serverTime, duringRequest = () => {}) {
    return clock.trackRequest(async () => {
      await duringRequest();
      return { serverTime: new Date(serverTime).toISOString() };
    });
  }
  return { clock, device, receiveTime };
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

it('adds monotonic time, and no wall time, to the last server time', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);

  device.monotonicTime += 3000;
  device.wallTime += 7_200_000;

  expect(clock.getTime()).toBe(53_000);
});

it('is not moved back by a slow reply', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);

  await receiveTime(51_000, () => (device.monotonicTime += 10_000));

  expect(clock.getTime()).toBe(60_000);
});

it.each([40_000, 70_000])(
  'is corrected by the server time %i',
  async serverTime => {
    const { clock, receiveTime } = createClock();
    await receiveTime(50_000);
    const listener = jest.fn(clock.getTime);
    clock.subscribeToCorrection(listener);

    await receiveTime(serverTime);

    expect(listener).toHaveReturnedWith(serverTime);
  },
);

it.each([
  [880_000, 70_000],
  [990_000, 50_000],
])('restores a tick with wall time %i as %i', async (wallTime, expected) => {
  const { clock } = createClock({ serverTime: 50_000, wallTime });

  await clock.restoreTime();

  expect(clock.getTime()).toBe(expected);
});

it('counts an offline sleep when a timer fires before the foreground event', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);
  clock.setForeground(false);
  device.wallTime += 300_000;

  clock.saveTick();
  clock.setForeground(true);
  await flushPromises();

  expect(clock.getTime()).toBe(350_000);
});

it('counts a sleep before the server has replied', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);
  clock.setForeground(false);
  device.wallTime += 300_000;

  clock.setForeground(true);

  expect(clock.getTime()).toBe(350_000);
});

it('ignores a reply that waited through a sleep', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);

  await receiveTime(50_000, () => {
    device.wallTime += 300_000;
    clock.setForeground(true);
    return flushPromises();
  });

  expect(clock.getTime()).toBe(350_000);
});

it('ignores the wall clock when a request fails in the foreground', async () => {
  const { clock, device, receiveTime } = createClock();
  await receiveTime(50_000);
  device.wallTime += 7_200_000;

  await clock.synchronizeTime();

  expect(clock.getTime()).toBe(50_000);
});
