import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../platform/Services';
import type { ApiClient } from '../services/api';
import type { ServerClock } from '../services/serverClock';
import type { Runtime } from '../store/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeProvider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useServerClock(): ServerClock {
  return useRuntime().clock;
}

/** Returns a client for the active Student. Switching Students re-renders the caller. */
export function useApi(): ApiClient {
  const { accountStore, authSession } = useRuntime();
  const studentId = useStore(accountStore, state => state.activeStudent?.id);
  return useMemo(
    () => authSession.createApi(studentId),
    [authSession, studentId],
  );
}
