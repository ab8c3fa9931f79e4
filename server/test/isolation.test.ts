import { beforeEach, expect, it } from 'vitest';
import {
  buildDeletion,
  buildEveryEntity,
  buildPlayer,
  buildPointEntry,
  buildPurge,
  buildRule,
  buildTeam,
  buildUpdate,
} from './support/builders.js';
import { startTestServer, type AccountClient } from './support/testServer.js';

const { signIn } = await startTestServer();
const creates = buildEveryEntity();
const { group, team, player } = creates;

let owner: AccountClient;
let otherAccount: AccountClient;
let ownerData: object;
beforeEach(async () => {
  [owner, otherAccount] = await Promise.all([signIn(), signIn()]);
  await owner.pushChanges(Object.values(creates));
  ownerData = { ...(await owner.pullChanges()), serverTime: expect.any(Number) };
});

it("pulls none of another user's rows", async () => {
  expect(await otherAccount.pullChanges()).toMatchObject({
    user: otherAccount.user,
    groups: [],
    players: [],
    teams: [],
    rules: [],
    presets: [],
    pointEntries: [],
    maxTimestamp: 0,
  });
});

it.each(Object.values(creates))("neither changes nor reveals another user's $entity", async (create) => {
  const rejectedChanges = await otherAccount.pushChanges([
    buildDeletion(create),
    buildUpdate(create, { deletedAt: 1 }),
  ]);

  expect(rejectedChanges).toMatchObject([
    { code: 'rowNotFound', row: null },
    { code: 'invalidChange', row: null },
  ]);
  expect(await owner.pullChanges()).toEqual(ownerData);
});

it('rejects an update of another user', async () => {
  const update = buildUpdate({ entity: 'user', id: owner.user.id }, { defaultView: 'list' });

  expect(await otherAccount.pushChanges([update])).toMatchObject([{ code: 'rowNotFound', row: null }]);
  expect(await owner.pullChanges()).toEqual(ownerData);
});

it.each([buildPlayer(group), buildTeam(group), buildRule(group), buildPointEntry(team)])(
  "rejects a $entity whose parent is another user's",
  async (create) => {
    expect(await otherAccount.pushChanges([create])).toMatchObject([{ code: 'parentNotFound', row: null }]);
    expect(await owner.pullChanges()).toEqual(ownerData);
  },
);

it('keeps separate rows for two users with the same ids', async () => {
  const changes = Object.values(creates).flatMap((create) => [create, buildDeletion(create)]);

  expect(await otherAccount.pushChanges(changes)).toEqual([]);
  expect(await owner.pullChanges()).toEqual(ownerData);
});

it('confines a purge to its user when the ids are the same', async () => {
  await otherAccount.pushChanges([...Object.values(creates), buildDeletion(group), buildPurge(group)]);

  expect(await owner.pullChanges()).toEqual(ownerData);
});

it("drops no change because of another user's purge", async () => {
  await owner.pushChanges([buildDeletion(group), buildPurge(group)]);

  await otherAccount.pushChanges([group, player]);

  expect(await otherAccount.pullChanges()).toMatchObject({ players: [{ id: player.id }], purgedGroupIds: [] });
});

it('confines an account deletion to its user when the ids are the same', async () => {
  await otherAccount.pushChanges(Object.values(creates));

  await otherAccount.request.delete('/account').expect(204);

  expect(await owner.pullChanges()).toEqual(ownerData);
});
