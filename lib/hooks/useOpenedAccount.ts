import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { createApiClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/types';
import { createClassroomClient } from '@/lib/classroom/classroomClient';
import { openLocalDatabase } from '@/lib/db/database';
import type { Services } from '@/lib/services/types';
import { createSyncEngine } from '@/lib/sync';
import { resetAccountStores } from '@/store/resetAccountStores';
import { expireSession, useSessionStore } from '@/store/useSessionStore';
import { addSyncNotice, setSyncStatus } from '@/store/useSyncStore';

import type { Account } from './useAccount';
import { invalidateDatabaseQueries } from './useDatabaseQueries';
import { useServices } from './useServices';

async function openAccount(services: Services, { user, token }: Session): Promise<Account> {
  const { apiUrl, secureStorage, googleAuthorization } = services;
  const api = createApiClient({ baseUrl: apiUrl, token });
  const connection = await services.openDatabase(`account-${user.id}.db`);
  const database = await openLocalDatabase({ connection, createId: randomUUID });

  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
  database.subscribe(({ entities }) => invalidateDatabaseQueries(queryClient, entities));

  const syncEngine = createSyncEngine({
    database,
    api,
    onStatusChange: setSyncStatus,
    onNotice: addSyncNotice,
    onUnauthorized: () => void expireSession(secureStorage, user.email),
  });
  const classroom = createClassroomClient({ api, ownerId: user.id, secureStorage, googleAuthorization });
  return { user, api, database, queryClient, syncEngine, classroom };
}

async function closeAccount({ syncEngine, queryClient, database }: Account): Promise<void> {
  await syncEngine.stop();
  queryClient.clear();
  await database.close();
}

/** Opens the session's database and clients, and closes them on unmount. Returns null meanwhile; throws a failure. */
export function useOpenedAccount(session: Session | null): Account | null {
  const services = useServices();
  const [result, setResult] = useState<{ account?: Account; error?: unknown }>({});

  useEffect(() => {
    if (!session) return;
    const opening = openAccount(services, session).then(
      (account) => ({ account }),
      (error: unknown) => ({ account: undefined, error }),
    );
    void opening.then(setResult);
    return () => {
      // Android also remounts the app when its text size changes, and a running timer must survive that.
      if (useSessionStore.getState().session === null) resetAccountStores();
      void opening.then(({ account }) => account && closeAccount(account));
    };
  }, [services, session]);

  if (result.error) throw result.error;
  return result.account ?? null;
}
