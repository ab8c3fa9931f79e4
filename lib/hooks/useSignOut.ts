import { countPendingChanges } from '@/lib/sync';
import { endSession } from '@/store/useSessionStore';

import { useAccount } from './useAccount';
import { useServices } from './useServices';

type SignOutActions = {
  /** Syncs, and resolves with the number of changes that are still pending. */
  flushChanges: () => Promise<number>;
  /** Erases the account's data from the device, unless it holds changes that the server lacks. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
};

export function useSignOut(): SignOutActions {
  const { api, database, syncEngine } = useAccount();
  const { secureStorage, deleteCachedFiles } = useServices();

  async function eraseLocalData(): Promise<void> {
    await database.eraseDatabase();
    deleteCachedFiles();
  }

  async function flushChanges(): Promise<number> {
    if ((await countPendingChanges(database)) > 0) await syncEngine.syncNow();
    return countPendingChanges(database);
  }

  async function signOut(): Promise<void> {
    await syncEngine.stop();
    if ((await countPendingChanges(database)) === 0) await eraseLocalData();
    // Signing out must work offline too. The token is discarded below, and expires on the server.
    api.signOut().catch(() => undefined);
    await endSession(secureStorage);
  }

  async function deleteAccount(): Promise<void> {
    // Otherwise a poll could meet the deleted session first and return to Sign-in with the data still on the device.
    await syncEngine.stop();
    await api.deleteAccount().catch((error: unknown) => {
      syncEngine.start();
      throw error;
    });
    await eraseLocalData();
    await endSession(secureStorage);
  }

  return { flushChanges, signOut, deleteAccount };
}
