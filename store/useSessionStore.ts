import { create } from 'zustand';

import type { Session } from '@/lib/api/types';
import { removeClassroomLink } from '@/lib/classroom/classroomLink';
import type { KeyValueStorage, Services } from '@/lib/services/types';

const SESSION_KEY = 'session';
const HAS_LAUNCHED_KEY = 'hasLaunched';

type SessionState = {
  session: Session | null;
  /** The address of a session that the server ended, for the sign-in form. */
  expiredEmail: string | null;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, expiredEmail: null }));

async function saveSessionState(secureStorage: KeyValueStorage, state: SessionState): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(state));
  useSessionStore.setState(state);
}

export function startSession(secureStorage: KeyValueStorage, session: Session): Promise<void> {
  return saveSessionState(secureStorage, { session, expiredEmail: null });
}

export function expireSession(secureStorage: KeyValueStorage, email: string): Promise<void> {
  return saveSessionState(secureStorage, { session: null, expiredEmail: email });
}

/** Removes every secret from the device. */
export async function endSession(secureStorage: KeyValueStorage): Promise<void> {
  await removeClassroomLink(secureStorage);
  await secureStorage.removeItem(SESSION_KEY);
  useSessionStore.setState(useSessionStore.getInitialState());
}

export async function restoreSession({ secureStorage, preferenceStorage }: Services): Promise<void> {
  // The iOS keychain outlives an uninstall, and a new installation must not inherit its secrets.
  if ((await preferenceStorage.getItem(HAS_LAUNCHED_KEY)) === null) {
    await endSession(secureStorage);
    await preferenceStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  useSessionStore.setState(JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? '{}'));
}
