import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { Storage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/deviceServices';
import { createGoogleAuthorization } from '@/lib/services/googleAuthorization';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({ Storage: {} }));
jest.mock('@/lib/services/googleAuthorization');

function createServices() {
  return createDeviceServices('https://api.invalid');
}

describe('storage', () => {
  it('opens a database by its file name', async () => {
    await createServices().openDatabase('account-1.db');

    expect(openDatabaseAsync).toHaveBeenCalledWith('account-1.db');
  });

  it('keeps secrets in the secure store', async () => {
    const { secureStorage } = createServices();
    await secureStorage.setItem('session', 'token');
    await secureStorage.getItem('session');
    await secureStorage.removeItem('session');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'token');
    expect(getItemAsync).toHaveBeenCalledWith('session');
    expect(deleteItemAsync).toHaveBeenCalledWith('session');
  });

  it('keeps preferences in SQLite, which an uninstall removes', () => {
    expect(createServices().preferenceStorage).toBe(Storage);
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  });

  it('offers every file type and asks for a readable copy', async () => {
    await createServices().pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('resolves with null when the user cancels', async () => {
    expect(await createServices().pickFile()).toBeNull();
  });

  it('resolves with the original name, the size and the content', async () => {
    const bytes = Uint8Array.of(1, 2, 3);
    const copy = new File(Paths.cache, 'random-id.csv');
    copy.write(bytes);
    const assets = [{ name: 'roster.csv', uri: copy.uri, lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const file = await createServices().pickFile();

    expect(file).toMatchObject({ name: 'roster.csv', size: 3 });
    expect(await file?.readBytes()).toEqual(bytes);
  });
});

it.each(['DocumentPicker', 'exports'])('deletes the cached files in %s', (directoryName) => {
  const file = new File(Paths.cache, directoryName, 'roster.csv');
  file.create({ intermediates: true });
  createServices().deleteCachedFiles();

  expect(file.exists).toBe(false);
});

describe('googleAuthorization', () => {
  function setClientIds(iosClientId: string, androidClientId: string) {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = iosClientId;
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = androidClientId;
  }

  it('uses the client id of the platform', () => {
    setClientIds('ios-client', 'android-client');
    createServices();

    expect(createGoogleAuthorization).toHaveBeenCalledWith(`${Platform.OS}-client`);
  });

  it('is null without a client id', () => {
    setClientIds('', '');

    expect(createServices().googleAuthorization).toBeNull();
  });
});
