import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '@/core/session';
import { KEEP_MS, persister, queryClient } from './query-client';

/** The stored cache is tied to one sign-in, so a second person on this device never sees the first one's. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const buster = useSession((state) => state.session?.id ?? '');
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        buster,
        maxAge: KEEP_MS,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
          // Years of a list would fill the storage that the log queue shares, so only its first page is kept.
          serializeData: (data) =>
            data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
          shouldDehydrateMutation: () => false,
        },
      }}
      key={buster}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
