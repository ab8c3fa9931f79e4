import {
  deleteGroup,
  getGroup,
  listDeletedGroups,
  listGroups,
  purgeGroup,
  renameGroup,
  restoreGroup,
} from '@/lib/db/groups';
import { applyLineup } from '@/lib/db/lineups';
import { addPlayers, listPlayers, setPlayersActive, updatePlayer } from '@/lib/db/players';
import { addPoints, listPointEntries } from '@/lib/db/pointEntries';
import { listRules, setRules } from '@/lib/db/rules';
import { deleteTeam, listTeams } from '@/lib/db/teams';
import { buildPlayerDraft, seedGroup } from '@/test/logic/db/builders';
import { startTemporaryServer, type TemporaryServer } from '@/test/support/temporaryServer';

import { createSyncedDevices, syncAllDevices, type Device } from './device';

const MINUTE_MS = 60_000;

let server: TemporaryServer;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.stop());

type Fixture = Awaited<ReturnType<typeof createSyncedDevices>>;

async function deleteGroupForever(device: Device, groupId: string) {
  await deleteGroup(device.database, groupId);
  await purgeGroup(device.database, groupId);
  await device.runSync();
}

it.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['a renamed player', ({ phone, playerIds }) => updatePlayer(phone.database, playerIds[0], { name: 'Adaeze' })],
  ['a new player', ({ phone, groupId }) => addPlayers(phone.database, groupId, [buildPlayerDraft('Di')])],
  ['points', ({ phone, teamIds }) => addPoints(phone.database, teamIds[0], 5, null)],
])('names a group purged elsewhere with %s unsynced, across a restart between push and pull', async (_name, edit) => {
  const fixture = await createSyncedDevices(server);
  const { phone, tablet, groupId } = fixture;
  await edit(fixture);
  await deleteGroupForever(tablet, groupId);

  await phone.runSync({ pullFault: 'lostReply' });
  await phone.restartApp();
  await phone.runSync();

  expect(phone.notices).toEqual([{ kind: 'groupPurged', groupName: 'Year 7 PE' }]);
  expect(await listGroups(phone.database)).toEqual([]);
});

it('purges a fully synced group from every device without a notice', async () => {
  const { devices, phone, tablet, groupId } = await createSyncedDevices(server);

  await deleteGroupForever(tablet, groupId);
  await phone.runSync();

  for (const device of devices) {
    expect(await listPlayers(device.database, groupId)).toEqual([]);
    expect(device.notices).toEqual([]);
  }
});

it('brings a group back with its content when a purge arrives after a restore', async () => {
  const { devices, phone, tablet, groupId } = await createSyncedDevices(server);
  await deleteGroup(phone.database, groupId);
  await syncAllDevices(devices);
  await purgeGroup(phone.database, groupId);
  await restoreGroup(tablet.database, groupId);

  await tablet.runSync();
  await phone.runSync();

  expect(await listGroups(phone.database)).toMatchObject([{ playerCount: 3, teamCount: 2 }]);
  expect(phone.notices).toEqual([{ kind: 'changesRejected', changeCount: 1, names: ['Year 7 PE'] }]);
});

it("learns a deleted group's purge date from the server", async () => {
  const { phone, groupId } = await createSyncedDevices(server);
  await deleteGroup(phone.database, groupId);

  await phone.runSync();

  expect(await listDeletedGroups(phone.database)).toMatchObject([{ purgeAt: expect.any(String) }]);
});

it('lets the later of two concurrent line-ups decide every assignment, with one Red team', async () => {
  const { phone, tablet, groupId, playerIds } = await createSyncedDevices(server, { teamCount: 0 });
  const [ada, ben, cy] = playerIds;
  await applyLineup(phone.database, groupId, { playerIdsByTeam: [[ada], [ben], [cy]], teamNameStyle: 'colours' });
  tablet.environment.clockSkewMs = MINUTE_MS;
  await applyLineup(tablet.database, groupId, { playerIdsByTeam: [[ben], [ada]], teamNameStyle: 'colours' });

  await tablet.runSync();
  await phone.runSync();

  const teams = await listTeams(phone.database, groupId);
  const players = await listPlayers(phone.database, groupId);
  expect(teams.map((team) => team.name)).toEqual(['Red', 'Blue', 'Green']);
  expect(players.map((player) => player.teamId)).toEqual([teams[1].id, teams[0].id, null]);
});

it('keeps a team deleted elsewhere visible with the points given to it offline', async () => {
  const { devices, phone, tablet, groupId, teamIds } = await createSyncedDevices(server, { teamCount: 1 });
  await addPoints(tablet.database, teamIds[0], 100, null);
  await deleteTeam(tablet.database, teamIds[0]);
  await addPoints(phone.database, teamIds[0], 5, null);

  await syncAllDevices(devices);

  expect(await listTeams(tablet.database, groupId)).toMatchObject([{ name: 'Red', points: 5 }]);
});

it('counts an entry once when its push is repeated after a lost reply', async () => {
  const { devices, phone, tablet, teamIds } = await createSyncedDevices(server);
  await addPoints(phone.database, teamIds[0], 5, null);

  await phone.runSync({ pushFault: 'lostReply' });
  await syncAllDevices(devices);

  expect(await listPointEntries(tablet.database, teamIds[0], 10)).toMatchObject([{ delta: 5, runningTotal: 5 }]);
});

it('keeps one rule for a pair that two devices created concurrently', async () => {
  const { devices, phone, tablet, groupId, playerIds } = await createSyncedDevices(server);
  await setRules(phone.database, groupId, [playerIds[0], playerIds[1]], 'apart');
  await setRules(tablet.database, groupId, [playerIds[1], playerIds[0]], 'together');

  await syncAllDevices(devices);

  expect(await listRules(phone.database, groupId)).toHaveLength(1);
});

it('lets an edit overwrite a value that it has seen, even one stamped by a clock that is ahead', async () => {
  const { devices, phone, tablet, groupId } = await createSyncedDevices(server);
  phone.environment.clockSkewMs = 60 * MINUTE_MS;
  await renameGroup(phone.database, groupId, 'Earlier');
  await syncAllDevices(devices);
  await tablet.restartApp();

  await renameGroup(tablet.database, groupId, 'Later');
  await syncAllDevices(devices);

  expect(await getGroup(phone.database, groupId)).toMatchObject({ name: 'Later' });
});

it('delivers the longest names across several pushes and pages, with the group on the last page', async () => {
  const { devices, phone, tablet } = await createSyncedDevices(server);
  const { groupId } = await seedGroup(phone.database, { playerNames: Array(2500).fill('😀'.repeat(80)) });
  await renameGroup(phone.database, groupId, '😀'.repeat(60));

  await syncAllDevices(devices);

  expect(await listGroups(tablet.database)).toContainEqual(
    expect.objectContaining({ id: groupId, name: '😀'.repeat(60), playerCount: 2500 }),
  );
});

it('keeps the edits made during a pull of several pages, beside the pulled fields', async () => {
  const playerNames = Array.from({ length: 1500 }, (_, index) => `Player ${index}`);
  const { devices, phone, tablet, groupId, playerIds, teamIds } = await createSyncedDevices(server, { playerNames });
  await applyLineup(tablet.database, groupId, { playerIdsByTeam: [playerIds], teamNameStyle: 'colours' });
  await tablet.runSync();

  await phone.runSync({ beforeReply: () => setPlayersActive(phone.database, playerIds, false) });
  await syncAllDevices(devices);

  for (const { database } of devices) {
    expect(await listPlayers(database, groupId)).toMatchObject(
      playerIds.map(() => ({ active: false, teamId: teamIds[0] })),
    );
  }
});
