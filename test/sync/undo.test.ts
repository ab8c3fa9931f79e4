import { deleteGroup, purgeGroup } from '@/lib/db/groups';
import { applyLineup } from '@/lib/db/lineups';
import { deletePlayer, listPlayers, updatePlayer } from '@/lib/db/players';
import { addPoints, resetPoints } from '@/lib/db/pointEntries';
import { listTeams } from '@/lib/db/teams';
import { startTemporaryServer, type TemporaryServer } from '@/test/support/temporaryServer';

import { createSyncedDevices, syncAllDevices } from './device';

let server: TemporaryServer;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.stop());

it("restores the whole earlier line-up when Apply is undone after another device's Apply", async () => {
  const { devices, phone, tablet, groupId, playerIds, teamIds } = await createSyncedDevices(server);
  const [ada, ben, cy] = playerIds;
  const teamNameStyle = 'colours';
  await applyLineup(phone.database, groupId, { playerIdsByTeam: [playerIds, []], teamNameStyle });
  const undo = await applyLineup(phone.database, groupId, { playerIdsByTeam: [[ada], [ben, cy]], teamNameStyle });
  await syncAllDevices(devices);
  await applyLineup(tablet.database, groupId, { playerIdsByTeam: [[ben], [ada, cy]], teamNameStyle });
  await syncAllDevices(devices);

  await undo();
  await syncAllDevices(devices);

  expect(await listPlayers(tablet.database, groupId)).toMatchObject(playerIds.map(() => ({ teamId: teamIds[0] })));
});

it('adds the points that another device gave since when a reset is undone', async () => {
  const { devices, phone, tablet, groupId, teamIds } = await createSyncedDevices(server, { teamCount: 1 });
  await addPoints(phone.database, teamIds[0], 5, null);
  const undo = await resetPoints(phone.database, groupId);
  await addPoints(tablet.database, teamIds[0], 2, null);
  await syncAllDevices(devices);

  await undo();
  await syncAllDevices(devices);

  expect(await listTeams(tablet.database, groupId)).toMatchObject([{ points: 7 }]);
});

it("keeps another device's edit of a player whose deletion is undone", async () => {
  const { devices, phone, tablet, groupId, playerIds } = await createSyncedDevices(server, { playerNames: ['Ada'] });
  const undo = await deletePlayer(phone.database, playerIds[0]);
  await updatePlayer(tablet.database, playerIds[0], { name: 'Adaeze' });
  await syncAllDevices(devices);

  await undo();
  await syncAllDevices(devices);

  expect(await listPlayers(tablet.database, groupId)).toMatchObject([{ name: 'Adaeze' }]);
});

it('names a group whose deletion is undone after another device purged it', async () => {
  const { devices, phone, tablet, groupId } = await createSyncedDevices(server);
  const undo = await deleteGroup(phone.database, groupId);
  await syncAllDevices(devices);
  await purgeGroup(tablet.database, groupId);
  await tablet.runSync();

  await undo();
  await phone.runSync();

  expect(phone.notices).toEqual([{ kind: 'groupPurged', groupName: 'Year 7 PE' }]);
});
