import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildEveryEntity,
  buildGroup,
  buildPlayer,
  buildPointEntry,
  buildPurge,
  buildTeam,
  buildUpdate,
} from './support/builders.js';
import { startTestServer } from './support/testServer.js';

const { signIn } = await startTestServer();
const account = await signIn();
const creates = buildEveryEntity();
const { group, player, rule } = creates;
await account.pushChanges(Object.values(creates));

describe('an invalid change', () => {
  it.each([
    ['group', { name: '' }],
    ['group', { name: 'a'.repeat(61) }],
    ['group', { name: 'a\0b' }],
    ['group', { name: 'a\ud83d' }],
    ['group', { name: null }],
    ['group', { name: undefined }],
    ['group', { createdAt: '0000-01-01T00:00:00.000Z' }],
    ['group', { createdAt: '2027-02-29T00:00:00.000Z' }],
    ['group', { deletedAt: '+275760-09-13T00:00:00.000Z' }],
    ['player', { strength: 6 }],
    ['player', { strength: 2.5 }],
    ['player', { order: 2 ** 31 }],
    ['player', { teamId: 'red' }],
    ['player', { externalId: '\0' }],
    ['player', { previousTeamKeys: Array(9).fill('key') }],
    ['player', { previousTeamKeys: ['\udc00'] }],
    ['team', { colour: '#F85454\n' }],
    ['team', { order: 100 }],
    ['pointEntry', { delta: 1000 }],
    ['rule', { playerBId: String(rule.fields.playerAId).toUpperCase() }],
    ['preset', { seconds: 5941 }],
  ] as const)('is a %s with %j', async (entity, fields) => {
    const change = { ...creates[entity], id: randomUUID(), fields: { ...creates[entity].fields, ...fields } };

    expect(await account.pushChanges([change])).toEqual([
      { changeId: change.changeId, code: 'invalidChange', row: null },
    ]);
  });

  it.each([
    { entity: 'constructor' },
    { entity: 'user', fields: { defaultView: 'list' } },
    { entity: 'player', operation: 'purge' },
    { operation: 'delete' },
    { id: 'not-a-uuid' },
    { fields: null },
    { fields: [] },
    { timestamp: -1 },
    { timestamp: 1.5 },
    { timestamp: 1e300 },
    { timestamp: Number.MAX_SAFE_INTEGER },
    { deviceId: '' },
    { deviceId: '\0' },
    { deviceId: '\ud800' },
  ])('is any change with %j', async (overrides) => {
    const change = { ...buildGroup(), ...overrides };

    expect(await account.pushChanges([change])).toEqual([
      { changeId: change.changeId, code: 'invalidChange', row: null },
    ]);
  });

  it.each([[null], [7], [[]], [{}]])('is the value %j, reported with an empty changeId', async (value) => {
    expect(await account.pushChanges([value])).toEqual([{ changeId: '', code: 'invalidChange', row: null }]);
  });

  it("is rejected alone, with the server's row after the rest of the push", async () => {
    const invalidUpdate = buildUpdate(player, { strength: 9, active: false });

    const rejectedChanges = await account.pushChanges([invalidUpdate, buildUpdate(player, { name: 'Ben' })]);

    expect(rejectedChanges).toMatchObject([
      { changeId: invalidUpdate.changeId, row: { name: 'Ben', strength: 3, active: true } },
    ]);
  });

  it.each(Object.values(creates))('to a $entity carries the row that the next pull repeats', async (create) => {
    const { cursor } = await account.pullChanges();

    const [rejectedChange] = await account.pushChanges([buildUpdate(create, { deletedAt: 'yesterday' })]);

    expect(Object.values(await account.pullChanges(cursor))).toContainEqual([rejectedChange?.row]);
  });
});

describe('a valid change that cannot apply', () => {
  it.each([
    ['an update of an unknown row', 'rowNotFound', buildUpdate(buildPlayer(group), { name: 'Ben' })],
    ['a purge of an unknown group', 'rowNotFound', buildPurge(buildGroup())],
    ['a player of an unknown group', 'parentNotFound', buildPlayer(buildGroup())],
    ['a point entry of an unknown team', 'parentNotFound', buildPointEntry(buildTeam(group))],
    ['a new delta for a point entry', 'immutableField', buildUpdate(creates.pointEntry, { delta: 9 })],
    ['a new group for a player', 'immutableField', buildUpdate(player, { groupId: randomUUID() })],
  ])('such as %s gives %s', async (_description, code, change) => {
    expect(await account.pushChanges([change])).toMatchObject([{ changeId: change.changeId, code }]);
  });

  it('includes the child of a parent rejected in the same push', async () => {
    const invalidGroup = buildGroup({ name: '' });

    expect(await account.pushChanges([invalidGroup, buildPlayer(invalidGroup)])).toMatchObject([
      { code: 'invalidChange' },
      { code: 'parentNotFound' },
    ]);
  });
});

describe.each(['/sync', '/auth/request-code', '/auth/verify'])('POST %s', (path) => {
  it.each([
    ['truncated JSON', '{"changes":[', {}],
    ['null', 'null', {}],
    ['no body', '', {}],
    ['another content type', '{"changes":[]}', { 'Content-Type': 'text/plain' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=utf-9' }],
    ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ])('refuses %s with a 400', async (_description, body, headers) => {
    const response = await account.request.post(path).type('json').set(headers).send(body).expect(400);

    expect(response.body.error.code).toBe('invalidRequest');
  });

  it('refuses a body over 2 MB', async () => {
    const response = await account.request
      .post(path)
      .send({ changes: ['a'.repeat(2 ** 21)] })
      .expect(413);

    expect(response.body.error.code).toBe('bodyTooLarge');
  });
});

describe('a request', () => {
  it('with 1,001 changes is refused, naming the limit', async () => {
    const response = await account.request
      .post('/sync')
      .send({ changes: Array(1001).fill(group) })
      .expect(413);

    expect(response.body.error).toEqual({
      code: 'tooManyChanges',
      message: 'changes must have at most 1000 items, received 1001',
    });
  });

  it.each([
    '/sync?since=',
    '/sync?since=abc',
    '/sync?since=-1',
    '/sync?since=%00',
    '/sync?since=1&since=2',
    '/sync?since=99999999999999999999',
    '/classroom/courses/%E0%A4/students',
  ])('for %s gives a 400', async (url) => {
    const response = await account.request.get(url).expect(400);

    expect(response.body.error.code).toBe('invalidRequest');
  });

  it('for an unknown route gives a JSON 404', async () => {
    const response = await account.request.get('/groups').expect(404);

    expect(response.body.error.code).toBe('notFound');
  });
});
