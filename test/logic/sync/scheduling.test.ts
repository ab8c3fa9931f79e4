import initSqlJs from 'sql.js';

import { ApiError } from '@/lib/api/ApiError';
import { selectSingleRow } from '@/lib/db/connection';
import { createGroup } from '@/lib/db/groups';
import { countPendingChanges } from '@/lib/sync';

import { buildPage, createTestEngine } from './builders';

beforeAll(() => initSqlJs());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTestEngine() {
  const fixture = await createTestEngine();
  fixture.engine.start();
  await jest.advanceTimersByTimeAsync(0);
  fixture.api.pullChanges.mockClear();
  fixture.statuses.length = 0;
  return fixture;
}

function delayPage(delayMs: number, overrides = {}) {
  return async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return buildPage(overrides);
  };
}

it('polls every 5 s', async () => {
  const { api } = await startTestEngine();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(api.pullChanges).toHaveBeenCalledTimes(3);
});

it('causes no status, event or write in an idle poll', async () => {
  const { database, statuses } = await startTestEngine();
  const listener = jest.fn();
  database.subscribe(listener);
  const countWrites = () => database.runQuery((connection) => selectSingleRow(connection, 'SELECT total_changes()'));
  const expectedWriteCount = await countWrites();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(statuses).toEqual([]);
  expect(listener).not.toHaveBeenCalled();
  expect(await countWrites()).toEqual(expectedWriteCount);
});

it('syncs an edit without waiting for the poll', async () => {
  const { database, statuses } = await startTestEngine();

  await createGroup(database, 'Year 7 PE');
  await jest.advanceTimersByTimeAsync(0);

  expect(statuses).toMatchObject([
    { state: 'syncing', pendingCount: 1 },
    { state: 'synced', pendingCount: 0 },
  ]);
});

it('holds the edits made during a request for one later push', async () => {
  const { database, api, statuses } = await startTestEngine();
  api.pullChanges.mockImplementationOnce(delayPage(1000));
  await jest.advanceTimersByTimeAsync(5000);

  await createGroup(database, 'First');
  await createGroup(database, 'Second');
  await jest.advanceTimersByTimeAsync(999);
  expect(statuses.at(-1)).toMatchObject({ pendingCount: 2 });

  await jest.advanceTimersByTimeAsync(1);
  expect(api.pushChanges.mock.calls.map(([changes]) => changes.length)).toEqual([2]);
});

it('resolves syncNow only after a pull that began after the call', async () => {
  const { api, engine } = await startTestEngine();
  api.pullChanges.mockImplementation(delayPage(1000));
  await jest.advanceTimersByTimeAsync(5000);
  const onResolved = jest.fn();

  void engine.syncNow().then(onResolved);
  await jest.advanceTimersByTimeAsync(1999);
  expect(onResolved).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onResolved).toHaveBeenCalled();
});

it('waits for the request in flight on stop, and sends no other', async () => {
  const { database, api, engine } = await startTestEngine();
  api.pullChanges.mockImplementation(delayPage(1000, { hasMore: true }));
  await jest.advanceTimersByTimeAsync(5000);
  await createGroup(database, 'Year 7 PE');
  const onStopped = jest.fn();

  void engine.stop().then(onStopped);
  await jest.advanceTimersByTimeAsync(999);
  expect(onStopped).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(60_000);
  expect(onStopped).toHaveBeenCalled();
  expect(api.pullChanges).toHaveBeenCalledTimes(1);
  expect(api.pushChanges).not.toHaveBeenCalled();
});

it('keeps one poll timer when restarted during a request', async () => {
  const { api, engine } = await startTestEngine();
  api.pullChanges.mockImplementationOnce(delayPage(1000));
  await jest.advanceTimersByTimeAsync(5000);

  void engine.stop();
  engine.start();
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.pullChanges).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(1);
});

it.each([
  ['offline', new ApiError('network')],
  ['offline', new ApiError('timeout')],
  ['offline', new ApiError('invalidResponse', { status: 200 })],
  ['failed', new ApiError('invalidResponse', { status: 401 })],
  ['failed', new ApiError('databaseUnavailable', { status: 503 })],
])('stays %s through the retries after %s', async (state, error) => {
  const { api, statuses } = await startTestEngine();
  api.pullChanges.mockRejectedValue(error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(statuses).toMatchObject([{ state }]);
});

it('pushes within 4 s of the end of a long outage, with no reconnect event', async () => {
  const { database, api, statuses } = await startTestEngine();
  api.pushChanges.mockRejectedValue(new ApiError('network'));
  await createGroup(database, 'Year 7 PE');
  await jest.advanceTimersByTimeAsync(300_000);

  api.pushChanges.mockResolvedValue({ rejectedChanges: [], serverTime: Date.now() });
  await jest.advanceTimersByTimeAsync(4000);

  expect(statuses.at(-1)).toMatchObject({ state: 'synced', pendingCount: 0 });
});

it('leaves the offline state at the first reply of a long download', async () => {
  const { api, engine, statuses } = await createTestEngine();
  api.pullChanges.mockRejectedValueOnce(new ApiError('network')).mockImplementation(delayPage(1000, { hasMore: true }));

  engine.start();
  await jest.advanceTimersByTimeAsync(2000);

  expect(statuses.map((status) => status.state)).toEqual(['syncing', 'offline', 'syncing']);
});

it('resets the backoff on syncNow', async () => {
  const { api, engine } = await startTestEngine();
  api.pullChanges.mockRejectedValue(new ApiError('internalError', { status: 500 }));
  await jest.advanceTimersByTimeAsync(300_000);

  await engine.syncNow();
  api.pullChanges.mockClear();
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.pullChanges).toHaveBeenCalledTimes(1);
});

it('stops and keeps the outbox when the session is refused', async () => {
  const { database, api, onUnauthorized } = await startTestEngine();
  api.pushChanges.mockRejectedValue(new ApiError('unauthorized', { status: 401 }));

  await createGroup(database, 'Year 7 PE');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(api.pullChanges).not.toHaveBeenCalled();
  expect(await countPendingChanges(database)).toBe(1);
});
