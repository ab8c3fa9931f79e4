import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useAccount } from './useAccount';
import { useIsAppInForeground } from './useIsAppInForeground';

/** Runs the sync engine while the app is in the foreground, and syncs at once when the network returns. */
export function useAutomaticSync(): void {
  const { syncEngine } = useAccount();
  const isInForeground = useIsAppInForeground();

  useEffect(() => {
    if (!isInForeground) return;
    syncEngine.start();

    let wasDisconnected = false;
    const removeNetworkListener = addNetworkListener(({ isConnected }) => {
      if (isConnected && wasDisconnected) void syncEngine.syncNow();
      wasDisconnected = isConnected === false;
    });
    return () => {
      removeNetworkListener();
      void syncEngine.stop();
    };
  }, [syncEngine, isInForeground]);
}
