import type { GoogleTokens, KeyValueStorage } from '@/lib/services/types';

const STORAGE_KEY = 'classroomLink';

/** Kept in secure storage and never synced. */
export type ClassroomLink = { ownerId: string; tokens: GoogleTokens; lastCourseId: string | null };

/** Returns null unless the stored link belongs to `ownerId`. */
export async function readClassroomLink(
  secureStorage: KeyValueStorage,
  ownerId: string,
): Promise<ClassroomLink | null> {
  const link: ClassroomLink | null = JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? 'null');
  return link?.ownerId === ownerId ? link : null;
}

export function writeClassroomLink(secureStorage: KeyValueStorage, link: ClassroomLink): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(link));
}

export function removeClassroomLink(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
