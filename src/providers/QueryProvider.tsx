import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import type { CrashReporter } from '../services/crashReporter/crashReporter';
import { useServices } from './ServicesProvider';

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: unknown): void => crashReporter.reportError(error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // The data is local: it needs no network, and a cached copy could only be stale.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  const [client] = useState(() => createQueryClient(crashReporter));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
