import { fork } from 'node:child_process';
import path from 'node:path';
import axios, { type AxiosAdapter } from 'axios';
import { API_PATH_PREFIX } from '../../src/platform/httpClient';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const READY_CALL_ID = 0;

interface CallReply {
  callId: number;
  result?: unknown;
  error?: string;
}

export interface RealServer {
  adapter: AxiosAdapter;
  /** Calls a procedure of server/test/support/serverProcess.ts. Instants travel as ISO strings. */
  callProcedure<Result>(name: string, ...values: unknown[]): Promise<Result>;
  close(): Promise<void>;
}

/** Starts the real server in a child process, with a database of its own and a stopped clock. */
export async function startRealServer(): Promise<RealServer> {
  const child = fork('test/support/serverProcess.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
  });
  const pendingCalls = new Map<number, (reply: CallReply) => void>();
  let lastCallId = READY_CALL_ID;

  child.on('message', (reply: CallReply) =>
    pendingCalls.get(reply.callId)?.(reply),
  );
  const exited = new Promise<void>(resolve =>
    child.on('exit', exitCode => {
      const error = `The server process exited with code ${exitCode}`;
      pendingCalls.forEach((settleCall, callId) =>
        settleCall({ callId, error }),
      );
      resolve();
    }),
  );

  function waitForReply<Result>(callId: number): Promise<Result> {
    return new Promise((resolve, reject) =>
      pendingCalls.set(callId, ({ result, error }) => {
        pendingCalls.delete(callId);
        return error ? reject(new Error(error)) : resolve(result as Result);
      }),
    );
  }

  const baseURL = (await waitForReply<string>(READY_CALL_ID)) + API_PATH_PREFIX;
  const sendWithFetch = axios.getAdapter('fetch');

  return {
    // No timeout: its timer would be a fake one in tests that simulate time.
    adapter: config => sendWithFetch({ ...config, baseURL, timeout: 0 }),
    callProcedure(name, ...values) {
      lastCallId += 1;
      child.send({
        callId: lastCallId,
        name,
        argumentsJson: JSON.stringify(values),
      });
      return waitForReply(lastCallId);
    },
    close() {
      if (child.connected) {
        child.disconnect();
      }
      return exited;
    },
  };
}
