import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { RuntimeContext } from '../hooks/useRuntime';
import type { Services } from '../platform/Services';
import { startRuntime, type Runtime } from '../store/runtime';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders its children once local state is restored. A failure goes to the error boundary. */
export function RuntimeProvider({
  services,
  children,
}: RuntimeProviderProps): ReactElement | null {
  const [result, setResult] = useState<{ runtime?: Runtime; error?: unknown }>(
    {},
  );

  useEffect(() => {
    const started = startRuntime(services).then(
      runtime => {
        setResult({ runtime });
        return runtime;
      },
      error => setResult({ error }),
    );
    started.then(services.hideSplashScreen);
    return () => {
      started.then(runtime => runtime?.dispose());
    };
  }, [services]);

  if (result.error) {
    throw result.error;
  }
  if (!result.runtime) {
    return null;
  }
  return (
    <RuntimeContext value={result.runtime}>
      <QueryClientProvider client={result.runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
