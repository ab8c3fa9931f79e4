import { randomUUID } from 'node:crypto';

import { openLocalDatabase } from '@/lib/db/database';
import { createGroup, listGroups, renameGroup } from '@/lib/db/groups';
import { applyLineup } from '@/lib/db/lineups';
import { addPlayers, listPlayers } from '@/lib/db/players';
import { selectSyncState, updateSyncState } from '@/lib/db/syncState';
import { createSqlJsConnection } from '@/test/support/sqlJsConnection';

import { buildPlayerDraft, captureChanges, listOutbox, openSeededDatabase, openTestDatabase } from './builders';

it('gives every change of a commit the same timestamp and its own changeId', async () => {
  const { database, groupId } = await openSeededDatabase();

  const [first, second] = await captureChanges(database, () =>
    addPlayers(database, groupId, [buildPlayerDraft('Di'), buildPlayerDraft('Ed')]),
  );

  expect(first.timestamp).toBe(second.timestamp);
  expect(first.changeId).not.toBe(second.changeId);
});

it('keeps its device id and increasing timestamps when reopened with the clock set back', async () => {
  const connection = await createSqlJsConnection();
  await createGroup(await openLocalDatabase({ connection, createId: randomUUID, getTime: () => 5000 }), 'First');
  const reopened = await openLocalDatabase({ connection, createId: randomUUID, getTime: () => 1000 });

  await createGroup(reopened, 'Second');

  const [first, second] = await listOutbox(reopened);
  expect(second).toMatchObject({ timestamp: 5001, deviceId: first.deviceId });
});

it('writes no row when the outbox entry cannot be written', async () => {
  const database = await openTestDatabase();
  await database.runQuery((connection) =>
    connection.execAsync(
      `CREATE TRIGGER failInsert BEFORE INSERT ON outbox BEGIN SELECT raise(FAIL, 'disk full'); END`,
    ),
  );

  await expect(createGroup(database, 'Year 7 PE')).rejects.toThrow('disk full');

  expect(await listGroups(database)).toEqual([]);
});

it('shows a read that starts during a commit the whole commit', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase({ teamCount: 0 });

  void applyLineup(database, groupId, { playerIdsByTeam: [playerIds], teamNameStyle: 'colours' });
  const players = await listPlayers(database, groupId);

  expect(players.filter((player) => player.teamId !== null)).toHaveLength(3);
});

it('notifies a listener of each commit until it unsubscribes', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  const unsubscribe = database.subscribe(listener);

  await createGroup(database, 'First');
  unsubscribe();
  await createGroup(database, 'Second');

  expect(listener.mock.calls).toEqual([[{ entities: new Set(['group']), origin: 'local' }]]);
});

it('queues no change for a row that does not exist', async () => {
  const database = await openTestDatabase();

  await renameGroup(database, randomUUID(), 'Absent');

  expect(await listOutbox(database)).toEqual([]);
});

it('erases rows, pending changes and the cursor', async () => {
  const { database } = await openSeededDatabase();
  await database.runQuery(async (connection) =>
    updateSyncState(connection, { ...(await selectSyncState(connection)), cursor: '7', hasCompletedFirstPull: 1 }),
  );

  await database.eraseDatabase();

  expect(await listGroups(database)).toEqual([]);
  expect(await listOutbox(database)).toEqual([]);
  expect(await database.runQuery(selectSyncState)).toMatchObject({ cursor: null, hasCompletedFirstPull: 0 });
});
