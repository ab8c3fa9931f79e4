import { randomUUID } from 'node:crypto';

import {
  addPlayers,
  assignPlayers,
  buildAssignment,
  deletePlayer,
  listPlayers,
  setPlayersActive,
  updatePlayer,
} from '@/lib/db/players';
import { listRules, setRules } from '@/lib/db/rules';

import { buildPlayerDraft, captureChanges, openSeededDatabase, seedGroup } from './builders';

it('lists players alphabetically, ignoring case and diacritics and comparing numbers by value', async () => {
  const expectedNames = ['adam', 'Ben', 'Émile', 'Eva', 'Łukasz', 'Player 2', 'Player 10', 'Zoë'];
  const { database, groupId } = await openSeededDatabase({ playerNames: [...expectedNames].reverse() });

  expect((await listPlayers(database, groupId)).map((player) => player.name)).toEqual(expectedNames);
});

it('sorts a renamed player by the new name', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();

  await updatePlayer(database, playerIds[0], { name: 'Zed' });

  expect(await listPlayers(database, groupId)).toMatchObject([{ name: 'Ben' }, { name: 'Cy' }, { name: 'Zed' }]);
});

it('numbers added players after the existing ones', async () => {
  const { database, groupId } = await openSeededDatabase();

  await addPlayers(database, groupId, [buildPlayerDraft('Di'), buildPlayerDraft('Ed')]);

  expect((await listPlayers(database, groupId)).map((player) => player.order)).toEqual([0, 1, 2, 3, 4]);
});

it.each([{ name: 'x'.repeat(81) }, { strength: 6 }, { strength: 2.5 }, { externalId: 'x'.repeat(256) }])(
  'adds no player when one draft is invalid (case %#)',
  async (overrides) => {
    const { database, groupId } = await openSeededDatabase({ playerNames: [] });
    const drafts = [buildPlayerDraft('Di'), buildPlayerDraft('Ed', overrides)];

    await expect(addPlayers(database, groupId, drafts)).rejects.toThrow(RangeError);

    expect(await listPlayers(database, groupId)).toEqual([]);
  },
);

it('sends only the fields that differ', async () => {
  const { database, playerIds } = await openSeededDatabase();

  const changes = await captureChanges(database, () =>
    updatePlayer(database, playerIds[0], { name: ' Ada ', gender: 'unset', strength: 5 }),
  );

  expect(changes.map((change) => change.fields)).toEqual([{ strength: 5 }]);
});

it('sends nothing when no field differs', async () => {
  const { database, playerIds } = await openSeededDatabase();

  expect(await captureChanges(database, () => updatePlayer(database, playerIds[0], { name: 'Ada' }))).toEqual([]);
});

it('returns each player to their own active flag on undo', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setPlayersActive(database, [playerIds[1]], false);

  const undo = await setPlayersActive(database, playerIds, true);
  await undo();

  expect((await listPlayers(database, groupId)).map((player) => player.active)).toEqual([true, false, true]);
});

it('deletes the rules of a deleted player', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setRules(database, groupId, playerIds, 'apart');

  const changes = await captureChanges(database, () => deletePlayer(database, playerIds[0]));

  expect(changes.map((change) => change.entity)).toEqual(['player', 'rule', 'rule']);
});

it('restores a deleted player and their rules on undo', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase();
  await setRules(database, groupId, playerIds, 'apart');

  const undo = await deletePlayer(database, playerIds[0]);
  await undo();

  expect(await listPlayers(database, groupId)).toHaveLength(3);
  expect(await listRules(database, groupId)).toHaveLength(3);
});

it('keeps a later edit to another field when an assignment is undone', async () => {
  const { database, groupId, playerIds, teamIds } = await openSeededDatabase({ playerNames: ['Ada'] });
  await assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[0] }]);
  const undo = await assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[1] }]);
  await updatePlayer(database, playerIds[0], { strength: 5 });

  await undo();

  expect(await listPlayers(database, groupId)).toMatchObject([{ teamId: teamIds[0], strength: 5 }]);
});

it("refuses to assign a player to another group's team", async () => {
  const { database, playerIds } = await openSeededDatabase();
  const { teamIds } = await seedGroup(database, { name: 'Quiz night' });

  await expect(assignPlayers(database, [{ playerId: playerIds[0], teamId: teamIds[0] }])).rejects.toThrow('teamId');
});

it('reads a player whose team is absent as unassigned', async () => {
  const { database, groupId, playerIds } = await openSeededDatabase({ playerNames: ['Ada'] });

  await database.commitChanges(() => [buildAssignment(playerIds[0], randomUUID())]);

  expect(await listPlayers(database, groupId)).toMatchObject([{ teamId: null }]);
});
