import { useEffect, useState } from 'react';

import { persistPreferences, restorePreferences } from '@/store/usePreferencesStore';
import { restoreSession } from '@/store/useSessionStore';

import { useServices } from './useServices';

/** Loads the stored preferences and session, without the network. Returns true once they are loaded; throws a failure. */
export function useRestoredState(): boolean {
  const services = useServices();
  const [result, setResult] = useState<{ isRestored: boolean; error?: unknown }>({ isRestored: false });

  useEffect(() => {
    restorePreferences(services.preferenceStorage)
      .then(() => restoreSession(services))
      .then(
        () => setResult({ isRestored: true }),
        (error: unknown) => setResult({ isRestored: false, error }),
      );
    return persistPreferences(services.preferenceStorage);
  }, [services]);

  if (result.error) throw result.error;
  return result.isRestored;
}
