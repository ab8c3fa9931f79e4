import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/types';
import type { ClassroomClient } from '@/lib/classroom/classroomClient';
import type { LocalDatabase } from '@/lib/db/database';
import type { SyncEngine } from '@/lib/sync';

import { useRequiredContext } from './useRequiredContext';

/** What exists for as long as one user is signed in. */
export type Account = {
  user: User;
  api: ApiClient;
  database: LocalDatabase;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  classroom: ClassroomClient;
};

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useDatabase(): LocalDatabase {
  return useAccount().database;
}
