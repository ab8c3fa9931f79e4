import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';
import initSqlJs from 'sql.js';

import { openLocalDatabase, type LocalDatabase } from '@/lib/db/database';
import { ServicesContext } from '@/lib/hooks/useServices';
import type { Services } from '@/lib/services/types';
import { resetAccountStores } from '@/store/resetAccountStores';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import { restoreSession, startSession, useSessionStore } from '@/store/useSessionStore';
import { useSoundStore } from '@/store/useSoundStore';

import { createFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { installFakeSystem } from './fakeSystem';

export const EMAIL = 'coach@example.com';
/** Longer than an animation frame, and shorter than the app's shortest interval. */
const IDLE_THRESHOLD_MS = 20;

// Importing this module gives each test a fresh device and server, through these bindings.
export let backend: ReturnType<typeof createFakeBackend>;
export let services: ReturnType<typeof createFakeServices>;
export let system: ReturnType<typeof installFakeSystem>;
/** The number of times that React has committed an update anywhere in the app. */
export let commitCount = 0;

beforeAll(async () => {
  await initSqlJs();
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9, 12) });
  jest.clearAllMocks();
  backend = createFakeBackend();
  services = createFakeServices();
  system = installFakeSystem();
  axios.defaults.adapter = backend.handleRequest;
});

/** Runs pending promises and short timers until the app stops rendering. */
export async function waitUntilIdle() {
  let previousCommitCount;
  do {
    previousCommitCount = commitCount;
    await act(() => jest.advanceTimersByTimeAsync(IDLE_THRESHOLD_MS));
  } while (commitCount !== previousCommitCount);
}

/** Starts the app as a new process would: storage is kept, and in-memory state is not. */
export async function launchApp(initialUrl = '/', serviceOverrides: Partial<Services> = {}) {
  resetAccountStores();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSoundStore.setState(useSoundStore.getInitialState());

  const appServices = { ...services, ...serviceOverrides };
  function Providers({ children }: { children: ReactNode }) {
    return (
      <Profiler id="app" onRender={countCommit}>
        <ServicesContext value={appServices}>{children}</ServicesContext>
      </Profiler>
    );
  }
  renderRouter('./app', { initialUrl, wrapper: Providers });
  await waitUntilIdle();
}

function countCommit() {
  commitCount++;
}

export async function restartApp(initialUrl = '/') {
  await screen.unmountAsync();
  await launchApp(initialUrl);
}

/** Leaves the device as an earlier sign-in would have, and returns the account's database. */
export async function storeSession(): Promise<LocalDatabase> {
  const session = backend.createSession(EMAIL);
  await restoreSession(services);
  await startSession(services.secureStorage, session);
  const connection = await services.openDatabase(`account-${session.user.id}.db`);
  return openLocalDatabase({ connection, createId: randomUUID });
}

export async function launchSignedIn(initialUrl = '/') {
  await storeSession();
  await launchApp(initialUrl);
}
