import '@expo/metro-runtime';
import { AppRoot } from '@/components/AppRoot';
import { createDeviceServices } from '@/lib/services/deviceServices';
import type { Services } from '@/lib/services/types';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserServices } from './browserServices';
import { createFakeGoogleAuthorization } from './fakeGoogleAuthorization';

const DEV_SERVER_PORT = 4000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that serves this bundle. */
function getDevServerUrl(): string {
  // Each browser test names its own temporary server.
  if (isBrowser) return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

const deviceServices = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl());

const services: Services = {
  ...deviceServices,
  googleAuthorization: deviceServices.googleAuthorization ?? createFakeGoogleAuthorization(),
  ...(isBrowser && browserServices),
};

registerRootComponent(() => <AppRoot services={services} />);
