import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Backend } from '../contract/describeContract';

export const FAULT_TYPES = [
  'lostRequest',
  'lostReply',
  'slowRequest',
  'slowReply',
  'repeatedRequest',
  'overload',
] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  delayMs: number;
}

export interface FaultyNetwork {
  adapter: AxiosAdapter;
  /** Each request takes the next fault; with none left, it is delivered normally. */
  faults: Fault[];
  isServerDown: boolean;
  /** Waits for the real requests in progress, and for those that their replies cause. */
  waitUntilIdle(): Promise<void>;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

function failRequest(): never {
  throw new AxiosError('Simulated network failure', AxiosError.ERR_NETWORK);
}

/** Delays run on Jest's fake timers. Requests reach the server one at a time, so a seed replays exactly. */
export function createFaultyNetwork(backend: Backend): FaultyNetwork {
  let lastDelivery: Promise<unknown> = Promise.resolve();
  const arrivals = new Set<{ timeMs: number; resolve(): void }>();

  /** Not a timer: the device's timers stop while it sleeps, and the network does not. */
  function waitInTransit(delayMs: number): Promise<void> {
    return new Promise(resolve =>
      arrivals.add({ timeMs: Date.now() + delayMs, resolve }),
    );
  }

  function deliverRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const response = lastDelivery.then(async () => {
      await backend.setTime(new Date().toISOString());
      return backend.adapter(config);
    });
    lastDelivery = Promise.allSettled([response]);
    return response;
  }

  async function applyFault(
    config: InternalAxiosRequestConfig,
    { type, delayMs }: Fault,
  ): Promise<AxiosResponse> {
    switch (type) {
      case 'lostRequest':
        return waitForDelay(delayMs).then(failRequest);
      case 'lostReply':
        return deliverRequest(config).finally(() =>
          waitForDelay(delayMs).then(failRequest),
        );
      case 'slowRequest':
        // Past the timeout, this request arrives after its own retry and later requests.
        return waitInTransit(delayMs).then(() => deliverRequest(config));
      case 'slowReply':
        return deliverRequest(config).finally(() => waitForDelay(delayMs));
      case 'repeatedRequest':
        waitInTransit(delayMs)
          .then(() => deliverRequest(config))
          .catch(() => {});
        return deliverRequest(config);
      case 'overload':
        throw new AxiosError(
          'Simulated overload',
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          {
            config,
            status: 503,
            statusText: '',
            headers: { 'retry-after': String(Math.ceil(delayMs / 1000)) },
            data: '',
          },
        );
    }
  }

  const network: FaultyNetwork = {
    faults: [],
    isServerDown: false,
    async adapter(config) {
      if (network.isServerDown) {
        failRequest();
      }
      const fault = network.faults.shift();
      return fault
        ? Promise.race([
            applyFault(config, fault),
            waitForDelay(config.timeout ?? 0).then(failRequest),
          ])
        : deliverRequest(config);
    },
    async waitUntilIdle() {
      for (const arrival of arrivals) {
        if (arrival.timeMs <= Date.now()) {
          arrivals.delete(arrival);
          arrival.resolve();
        }
      }
      let awaitedDelivery;
      while (awaitedDelivery !== lastDelivery) {
        awaitedDelivery = lastDelivery;
        await awaitedDelivery;
        await flushMicrotasks();
      }
    },
  };
  return network;
}
