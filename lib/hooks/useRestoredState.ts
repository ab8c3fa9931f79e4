import { useEffect, useState } from 'react';

import { persistStores, restoreStores } from '@/store/persistence';
import { restoreSession } from '@/store/useSessionStore';

import { useServices } from './useServices';

/** Loads the stored state, without the network. Returns true once they are loaded; throws a failure. */
export function useRestoredState(): boolean {
  const services = useServices();
  const [result, setResult] = useState<{ isRestored: boolean; error?: unknown }>({ isRestored: false });

  useEffect(() => {
    restoreStores(services.preferenceStorage)
      .then(() => restoreSession(services))
      .then(
        () => setResult({ isRestored: true }),
        (error: unknown) => setResult({ isRestored: false, error }),
      );
    return persistStores(services.preferenceStorage);
  }, [services]);

  if (result.error) throw result.error;
  return result.isRestored;
}
