import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/AppRoot';
import { createDeviceServices } from '@/lib/services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the server address when the app is bundled');

const deviceServices = createDeviceServices(apiUrl);

registerRootComponent(() => <AppRoot services={deviceServices} />);
