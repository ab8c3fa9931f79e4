import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runMaintenance } from '../src/maintenance.js';
import {
  buildDeletion,
  buildEveryEntity,
  buildPlayer,
  buildPointEntry,
  buildPurge,
  buildTeam,
  buildUpdate,
} from './support/builders.js';
import { startTestServer, type AccountClient } from './support/testServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const { pool, signIn, dumpDatabase } = await startTestServer();
const { group, team, rule } = buildEveryEntity();
const player = buildPlayer(group, { externalId: '108462' });
const pointEntry = buildPointEntry(team, { reason: 'Amara was late' });
const creates = [group, team, rule, player, pointEntry];
const purgedState = { groups: [], players: [], teams: [], rules: [], pointEntries: [], purgedGroupIds: [group.id] };

let account: AccountClient;
beforeEach(async () => {
  account = await signIn();
  await account.pushChanges(creates);
});

async function backdateDeletions(dayCount: number) {
  for (const table of ['groups', 'players', 'point_entries']) {
    await pool.query(
      `UPDATE ${table} SET retention_ends_at = retention_ends_at - $2 * interval '24 hours' WHERE user_id = $1`,
      [account.user.id, dayCount],
    );
  }
}

async function runMaintenanceAfterDays(dayCount: number) {
  await backdateDeletions(dayCount);
  await runMaintenance(pool);
}

describe('a purge', () => {
  it('removes a group deleted in the same push, with its content', async () => {
    expect(await account.pushChanges([buildDeletion(group), buildPurge(group)])).toEqual([]);
    expect(await account.pullChanges()).toMatchObject(purgedState);
  });

  it('leaves no name in any table', async () => {
    const name = randomUUID();
    await account.pushChanges([group, team, player].map((row) => buildUpdate(row, { name })));

    await account.pushChanges([buildDeletion(group), buildPurge(group)]);

    expect(await dumpDatabase()).not.toContain(name);
  });

  it('is rejected when another device has restored the group', async () => {
    const [deletion, restoration] = [buildDeletion(group), buildUpdate(group, { deletedAt: null })];
    await account.pushChanges([restoration]);

    expect(await account.pushChanges([deletion, buildPurge(group)])).toMatchObject([
      { code: 'groupNotDeleted', row: { id: group.id, deletedAt: null } },
    ]);
  });

  it('drops the changes that follow it in the same push', async () => {
    const changes = [
      buildDeletion(group),
      buildPurge(group),
      buildUpdate(group, { deletedAt: null }),
      buildPlayer(group),
    ];

    expect(await account.pushChanges(changes)).toEqual([]);
    expect(await account.pullChanges()).toMatchObject(purgedState);
  });
});

describe('a purged group', () => {
  beforeEach(async () => {
    await account.pushChanges([buildDeletion(group), buildPurge(group)]);
  });

  it.each([
    ['a repeated purge', [buildPurge(group)]],
    ['a replay of its creation', creates],
    ['updates of its former rows', creates.map((row) => buildUpdate(row, { deletedAt: null }))],
    ['a new player', [buildPlayer(group)]],
    ['points for a former team', [buildPointEntry(team)]],
  ])('acknowledges and drops %s', async (_description, changes) => {
    expect(await account.pushChanges(changes)).toEqual([]);
    expect(await account.pullChanges()).toMatchObject(purgedState);
  });

  it('drops changes that depend on a team dropped by an earlier push', async () => {
    const offlineTeam = buildTeam(group);
    await account.pushChanges([offlineTeam]);

    expect(
      await account.pushChanges([buildUpdate(offlineTeam, { name: 'Lions' }), buildPointEntry(offlineTeam)]),
    ).toEqual([]);
  });

  it('is announced again after a dropped change', async () => {
    const { cursor } = await account.pullChanges();

    await account.pushChanges([buildUpdate(player, { name: 'Ben' })]);

    expect((await account.pullChanges(cursor)).purgedGroupIds).toEqual([group.id]);
  });
});

describe('the recycle bin', () => {
  it('sets purgeAt 30 days after the server received the deletion, whatever deletedAt says', async () => {
    await account.pushChanges([buildUpdate(group, { deletedAt: '2001-01-01T00:00:00.000Z' })]);

    const { groups, serverTime } = await account.pullChanges();
    expect((Date.parse(groups[0]!.purgeAt!) - serverTime) / DAY_MS).toBeCloseTo(30);
  });

  it('keeps a group for 29 days', async () => {
    await account.pushChanges([buildDeletion(group)]);

    await runMaintenanceAfterDays(29);

    expect(await account.pullChanges()).toMatchObject({ players: [{ id: player.id }], purgedGroupIds: [] });
  });

  it('purges a group after 30 days, with several instances running at once', async () => {
    await account.pushChanges([buildDeletion(group)]);
    await backdateDeletions(30.01);

    await Promise.all([runMaintenance(pool), runMaintenance(pool), runMaintenance(pool)]);

    expect(await account.pullChanges()).toMatchObject(purgedState);
  });

  it('never purges a restored group', async () => {
    await account.pushChanges([buildDeletion(group)]);
    await account.pushChanges([buildUpdate(group, { deletedAt: null })]);

    await runMaintenanceAfterDays(31);

    expect(await account.pullChanges()).toMatchObject({ groups: [{ purgeAt: null }], players: [player.fields] });
  });

  it('counts from the newest deletion', async () => {
    await account.pushChanges([buildDeletion(group)]);
    await backdateDeletions(20);
    await account.pushChanges([buildDeletion(group)]);

    await runMaintenanceAfterDays(20);

    expect((await account.pullChanges()).purgedGroupIds).toEqual([]);
  });
});

describe('scrubbing a deleted player and point entry', () => {
  const scrubbedState = { players: [{ name: '—', externalId: null }], pointEntries: [{ reason: null }] };

  beforeEach(async () => {
    await account.pushChanges([buildDeletion(player), buildDeletion(pointEntry)]);
  });

  it('does not happen within 29 days', async () => {
    await runMaintenanceAfterDays(29);

    expect(await account.pullChanges()).toMatchObject({ players: [player.fields], pointEntries: [pointEntry.fields] });
  });

  it('reaches every device after 30 days', async () => {
    const { cursor } = await account.pullChanges();

    await runMaintenanceAfterDays(30.01);

    expect(await account.pullChanges(cursor)).toMatchObject(scrubbedState);
  });

  it('happens once', async () => {
    await runMaintenanceAfterDays(31);
    const { cursor } = await account.pullChanges();

    await runMaintenanceAfterDays(31);

    expect((await account.pullChanges(cursor)).cursor).toBe(cursor);
  });

  it('is not undone by a replay', async () => {
    await runMaintenanceAfterDays(31);

    await account.pushChanges(creates);

    expect(await account.pullChanges()).toMatchObject(scrubbedState);
  });

  it('happens again after a late rename', async () => {
    await runMaintenanceAfterDays(31);
    await account.pushChanges([buildUpdate(player, { name: 'Ben' })]);

    await runMaintenanceAfterDays(31);

    expect(await account.pullChanges()).toMatchObject(scrubbedState);
  });
});
