import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import type { Services } from '../services';
import { restoreSession } from '../session/restoreSession';
import { getRuntime, type Runtime } from '../session/runtime';
import { NetworkProvider } from './NetworkContext';
import { createQueryClient } from './queryClient';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the settings are loaded, so that they start in the right theme and language. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
  const runtime = getRuntime(services);
  const [queryClient] = useState(() => createQueryClient(runtime.logger));
  const [canRender, setCanRender] = useState(false);

  useEffect(() => {
    const allowRendering = (): void => setCanRender(true);
    // The callback is skipped if the settings fail to load, or a background task has loaded them.
    void restoreSession(runtime, allowRendering).then(allowRendering);
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <NetworkProvider network={services.network}>
        <QueryClientProvider client={queryClient}>{canRender && children}</QueryClientProvider>
      </NetworkProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeProvider above it.');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
