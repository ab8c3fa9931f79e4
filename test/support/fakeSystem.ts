import { addEventListener as addNetworkListener, useNetInfo, type NetInfoState } from '@react-native-community/netinfo';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

/** Connects the mocks of AppState, NetInfo and the reduced-motion setting to state that a test can change. */
export function installFakeSystem() {
  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const useNetworkStore = create(() => ({ isConnected: true }) as NetInfoState);
  jest.mocked(useNetInfo).mockImplementation(function useNetworkState() {
    return useNetworkStore();
  });
  jest.mocked(addNetworkListener).mockImplementation((listener) => {
    listener(useNetworkStore.getState());
    return useNetworkStore.subscribe(listener);
  });

  jest.mocked(useReducedMotion).mockReturnValue(false);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  return {
    setAppState(state: AppStateStatus) {
      AppState.currentState = state;
      appStateListeners.forEach((listener) => listener(state));
    },
    setConnected: (isConnected: boolean) => useNetworkStore.setState({ isConnected } as NetInfoState),
    enableReducedMotion: () => jest.mocked(useReducedMotion).mockReturnValue(true),
  };
}
