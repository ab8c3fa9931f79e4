import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { deleteCachedFiles } from './cachedFiles';
import { contactsService } from './contactsService';
import { createGoogleAuthorization } from './googleAuthorization';
import { sharingService } from './sharingService';
import { createSoundService } from './soundService';
import type { PickedFile, Services } from './types';

async function pickFile(): Promise<PickedFile | null> {
  // File providers disagree on the MIME type of a CSV, so any file is offered and the importer validates its content.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
}

export function createDeviceServices(apiUrl: string): Services {
  const googleClientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  });
  return {
    apiUrl,
    openDatabase: openDatabaseAsync,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    preferenceStorage: Storage,
    pickFile,
    deleteCachedFiles,
    contacts: contactsService,
    sharing: sharingService,
    sound: createSoundService(),
    googleAuthorization: googleClientId ? createGoogleAuthorization(googleClientId) : null,
  };
}
