import type { SoundId } from '@/lib/activity/sounds';
import type { SqlConnection } from '@/lib/db/connection';
import type { SpreadsheetFormat } from '@/lib/export/fileTypes';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** `size` is in bytes, and is known before the content is read. */
export type PickedFile = { name: string; size: number; readBytes(): Promise<Uint8Array> };

export type ContactsAccess = 'granted' | 'limited' | 'denied';

export type ContactsService = {
  /** Shows the system's prompt if it can still be shown. */
  requestAccess(): Promise<ContactsAccess>;
  getAccess(): Promise<ContactsAccess>;
  /** Lets the user add contacts to iOS's limited selection. */
  extendAccess(): Promise<void>;
  listContacts(): Promise<{ id: string; name: string }[]>;
  openSystemSettings(): Promise<void>;
};

export type SharingService = {
  printHtml(html: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  shareSpreadsheet(fileName: string, bytes: Uint8Array, format: SpreadsheetFormat): Promise<void>;
  shareText(text: string): Promise<void>;
};

export type SoundService = {
  /** Stops the current sound first. `onFinish` is called only if this one plays to its end. */
  playSound(soundId: SoundId, onFinish: () => void): Promise<void>;
  stopSound(): void;
};

export type GoogleTokens = { accessToken: string; refreshToken: string | null };

export type GoogleAuthorization = {
  requestTokens(): Promise<GoogleTokens | 'cancelled' | 'scopeMissing' | 'blocked'>;
  /** Resolves with null when the grant has been revoked or has expired. */
  refreshAccessToken(refreshToken: string): Promise<string | null>;
  revokeToken(token: string): Promise<void>;
};

/** Everything that cannot run everywhere. An entry point hands it to `AppRoot`. */
export type Services = {
  apiUrl: string;
  openDatabase(fileName: string): Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that picking and sharing files leave on the device. */
  deleteCachedFiles(): void;
  contacts: ContactsService;
  sharing: SharingService;
  sound: SoundService;
  /** Null in a build without a Google client id. */
  googleAuthorization: GoogleAuthorization | null;
};
