import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildDeletion,
  buildEveryEntity,
  buildGroup,
  buildPlayer,
  buildUpdate,
  DATE_TIME,
} from './support/builders.js';
import { startTestServer, type AccountClient } from './support/testServer.js';

const { signIn } = await startTestServer();

let account: AccountClient;
beforeEach(async () => {
  account = await signIn();
});

const creates = buildEveryEntity();
const { group, player, team, pointEntry } = creates;

describe.each([
  ['group', 'groups', { name: 'Year 8', teamNameStyle: 'numbers' }],
  [
    'player',
    'players',
    {
      name: 'Ben',
      gender: 'male',
      strength: 5,
      active: false,
      source: 'classroom',
      externalId: '17',
      teamId: team.id,
      order: 2 ** 31 - 1,
      previousTeamKeys: ['a', 'NULL', '{"b",\\}'],
    },
  ],
  ['team', 'teams', { name: 'Lions', colour: '#60a5fa' }],
  ['rule', 'rules', { kind: 'together' }],
  ['preset', 'presets', { mode: 'stopwatch', seconds: 5940, endSoundId: 'gong' }],
  ['pointEntry', 'pointEntries', {}],
] as const)('a %s', (entity, listName, mutableFields) => {
  const create = creates[entity];

  it('is pulled as it was created', async () => {
    await account.pushChanges(Object.values(creates));

    expect((await account.pullChanges())[listName]).toMatchObject([{ id: create.id, ...create.fields }]);
  });

  it('takes an update of every mutable field', async () => {
    const update = buildUpdate(create, { ...mutableFields, deletedAt: DATE_TIME });
    await account.pushChanges(Object.values(creates));

    await account.pushChanges([update]);

    const updatedAt = new Date(update.timestamp).toISOString();
    expect((await account.pullChanges())[listName]).toMatchObject([{ ...create.fields, ...update.fields, updatedAt }]);
  });
});

describe('a create', () => {
  it('fills in the fields that may be omitted', async () => {
    await account.pushChanges([group, player]);

    expect((await account.pullChanges()).players).toMatchObject([
      { externalId: null, teamId: null, previousTeamKeys: [], deletedAt: null },
    ]);
  });

  it('ignores read-only fields', async () => {
    const create = buildGroup({ id: randomUUID(), ownerId: randomUUID(), updatedAt: 'now', points: 9 });

    await account.pushChanges([create]);

    expect((await account.pullChanges()).groups).toMatchObject([{ id: create.id, ownerId: account.user.id }]);
  });

  it('merges like an update when the row exists', async () => {
    const secondCreate = { ...buildPlayer(group, { name: 'Ben', strength: 1 }), id: player.id };
    await account.pushChanges([group, player, buildUpdate(player, { strength: 5 })]);

    await account.pushChanges([secondCreate]);

    expect((await account.pullChanges()).players).toMatchObject([{ name: 'Ben', strength: 5 }]);
  });

  it('may precede its parent in a push', async () => {
    expect(await account.pushChanges([pointEntry, team, group])).toEqual([]);
  });

  it('may put a player in a team that does not exist', async () => {
    expect(await account.pushChanges([group, buildPlayer(group, { teamId: randomUUID() })])).toEqual([]);
  });

  it.each([
    { name: '😀'.repeat(60) },
    { name: `O'Brien "\\u0000" $1; <b>` },
    { createdAt: '0001-01-01T00:00:00.000Z' },
    { createdAt: '9999-12-31T23:59:59.999Z' },
  ])('stores %j unchanged', async (fields) => {
    await account.pushChanges([buildGroup(fields)]);

    expect((await account.pullChanges()).groups).toMatchObject([fields]);
  });
});

describe('merging', () => {
  beforeEach(async () => {
    await account.pushChanges(Object.values(creates));
  });

  it('keeps edits to different fields, whatever their order of arrival', async () => {
    const [older, newer] = [buildUpdate(player, { name: 'Ben' }), buildUpdate(player, { strength: 5 })];

    await account.pushChanges([newer]);
    await account.pushChanges([older]);

    expect((await account.pullChanges()).players).toMatchObject([{ name: 'Ben', strength: 5 }]);
  });

  it('sends the winning value again to a device whose change lost', async () => {
    const [older, newer] = [buildUpdate(player, { name: 'Older' }), buildUpdate(player, { name: 'Newer' })];
    await account.pushChanges([newer]);
    const { cursor } = await account.pullChanges();

    await account.pushChanges([older]);

    expect((await account.pullChanges(cursor)).players).toMatchObject([{ name: 'Newer' }]);
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('breaks a tie by the greater deviceId when %s arrives before %s', async (...deviceIds) => {
    for (const deviceId of deviceIds) {
      await account.pushChanges([
        buildUpdate(player, { name: deviceId }, { deviceId, timestamp: player.timestamp + 1 }),
      ]);
    }

    expect((await account.pullChanges()).players).toMatchObject([{ name: 'b' }]);
  });

  it('applies several changes to one row in one push by timestamp', async () => {
    const [first, second, third] = ['First', 'Second', 'Third'].map((name) => buildUpdate(player, { name }));

    await account.pushChanges([first, third, second]);

    expect((await account.pullChanges()).players).toMatchObject([{ name: 'Third' }]);
  });

  it('changes no value on a replay', async () => {
    const edits = [buildUpdate(player, { name: 'Ben' }), buildDeletion(pointEntry), buildDeletion(group)];
    await account.pushChanges(edits);
    const { groups, players, pointEntries } = await account.pullChanges();

    await account.pushChanges([...Object.values(creates), ...edits]);

    expect(await account.pullChanges()).toMatchObject({ groups, players, pointEntries });
  });

  it('does not clamp a timestamp far in the future', async () => {
    const timestamp = Date.parse('9000-01-01T00:00:00.000Z');

    await account.pushChanges([buildUpdate(player, { name: 'Future' }, { timestamp })]);
    await account.pushChanges([buildUpdate(player, { name: 'Earlier' }, { timestamp: timestamp - 1 })]);

    expect(await account.pullChanges()).toMatchObject({ players: [{ name: 'Future' }], maxTimestamp: timestamp });
  });

  it('treats upper-case UUIDs as the same ids', async () => {
    const create = {
      ...buildPlayer(group, { groupId: group.id.toUpperCase(), name: 'Ben' }),
      id: player.id.toUpperCase(),
    };

    await account.pushChanges([player, create]);

    expect((await account.pullChanges()).players).toMatchObject([{ id: player.id, name: 'Ben' }]);
  });

  it("keeps a point entry's first values against a newer create", async () => {
    await account.pushChanges([
      buildUpdate(pointEntry, { ...pointEntry.fields, delta: 9, reason: 'New' }, { operation: 'create' }),
    ]);

    expect((await account.pullChanges()).pointEntries).toMatchObject([{ delta: 5, reason: null }]);
  });

  it('accepts an update that repeats the immutable fields unchanged', async () => {
    expect(await account.pushChanges([buildUpdate(team, team.fields)])).toEqual([]);
  });

  it("syncs the user's default view and ignores a new e-mail address", async () => {
    await account.pushChanges([
      buildUpdate({ entity: 'user', id: account.user.id }, { defaultView: 'list', email: 'other@example.com' }),
    ]);

    expect((await account.pullChanges()).user).toMatchObject({ defaultView: 'list', email: account.user.email });
  });

  it('loses no field to concurrent pushes', async () => {
    const fields = { name: 'Ben', gender: 'male', strength: 1, active: false, order: 7 };

    await Promise.all(
      Object.entries(fields).map(([field, value]) => account.pushChanges([buildUpdate(player, { [field]: value })])),
    );

    expect((await account.pullChanges()).players).toMatchObject([fields]);
  });
});
