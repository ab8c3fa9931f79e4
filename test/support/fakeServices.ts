import memoize from 'lodash/memoize';

import type { SqlConnection } from '@/lib/db/connection';
import type { ContactsAccess, GoogleAuthorization, Services } from '@/lib/services/types';

import { GOOGLE_ACCESS_TOKEN } from './fakeBackend';
import { createSqlJsConnection } from './sqlJsConnection';

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

/** Like a file, the database keeps its content after it is closed. */
async function createDatabaseFile(_fileName: string): Promise<SqlConnection> {
  return { ...(await createSqlJsConnection()), closeAsync: async () => undefined };
}

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

export function createFakeServices() {
  return {
    apiUrl: 'https://api.invalid',
    openDatabase: jest.fn(memoize(createDatabaseFile)),
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    pickFile: jest.fn(async (): ReturnType<Services['pickFile']> => null),
    deleteCachedFiles: jest.fn(),
    contacts: {
      requestAccess: jest.fn(async (): Promise<ContactsAccess> => 'granted'),
      getAccess: jest.fn(async (): Promise<ContactsAccess> => 'granted'),
      extendAccess: createAsyncMock(),
      listContacts: jest.fn(async () => [
        { id: 'contact-1', name: 'Olga' },
        { id: 'contact-2', name: 'Pablo' },
      ]),
      openSystemSettings: createAsyncMock(),
    },
    sharing: {
      printHtml: createAsyncMock(),
      sharePdf: createAsyncMock(),
      shareSpreadsheet: createAsyncMock(),
      shareText: createAsyncMock(),
    },
    sound: { playSound: createAsyncMock(), stopSound: jest.fn() },
    googleAuthorization: {
      requestTokens: jest.fn(async (): ReturnType<GoogleAuthorization['requestTokens']> => ({
        accessToken: GOOGLE_ACCESS_TOKEN,
        refreshToken: 'google-refresh-token',
      })),
      refreshAccessToken: jest.fn(async (): Promise<string | null> => GOOGLE_ACCESS_TOKEN),
      revokeToken: createAsyncMock(),
    },
  } satisfies Services;
}
