import { Client } from 'pg';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { PULL_PAGE_SIZE } from '../src/sync/pullChanges.js';
import { buildEveryEntity, buildGroup, buildPlayer, buildPointEntry, buildUpdate } from './support/builders.js';
import { startTestServer, type AccountClient } from './support/testServer.js';

const { signIn } = await startTestServer();

let account: AccountClient;
beforeEach(async () => {
  account = await signIn();
});

it('includes the user in a first pull', async () => {
  expect(await account.pullChanges()).toMatchObject({
    user: account.user,
    groups: [],
    hasMore: false,
    maxTimestamp: 0,
  });
});

it("includes the user in a first pull's first page even when a full page of rows is older", async () => {
  await account.pushChanges(Array.from({ length: PULL_PAGE_SIZE }, () => buildGroup()));
  await account.pushChanges([buildUpdate({ entity: 'user', id: account.user.id }, { defaultView: 'list' })]);

  expect((await account.pullChanges()).user).toMatchObject({ defaultView: 'list' });
});

it('returns only the rows changed after the cursor', async () => {
  const { group, player } = buildEveryEntity();
  await account.pushChanges([group, player]);
  const { cursor } = await account.pullChanges();

  await account.pushChanges([buildUpdate(player, { active: false })]);

  expect(await account.pullChanges(cursor)).toMatchObject({ user: null, groups: [], players: [{ id: player.id }] });
});

it('repeats the cursor and maxTimestamp in an idle poll', async () => {
  const group = buildGroup();
  await account.pushChanges([group]);
  const { cursor } = await account.pullChanges();

  expect(await account.pullChanges(cursor)).toMatchObject({ cursor, groups: [], maxTimestamp: group.timestamp });
});

it('answers an idle poll with one SELECT', async () => {
  const { cursor } = await account.pullChanges();
  const querySpy = vi.spyOn(Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await account.pullChanges(cursor);

  expect(querySpy.mock.calls.map(([query]) => query)).toMatchObject([{ text: expect.stringMatching(/^\s*SELECT/) }]);
});

it('pages across tables without losing or repeating a row', async () => {
  const { group, team } = buildEveryEntity();
  const players = Array.from({ length: PULL_PAGE_SIZE * 0.6 }, () => buildPlayer(group));
  const pointEntries = Array.from({ length: PULL_PAGE_SIZE * 0.6 }, () => buildPointEntry(team));
  await account.pushChanges([group, team, ...pointEntries]);
  await account.pushChanges(players);

  const firstPage = await account.pullChanges();
  const pages = [firstPage, await account.pullChanges(firstPage.cursor)];

  const pulledIds = pages.flatMap((page) => [...page.players, ...page.pointEntries]).map(({ id }) => id);
  expect(pages.map((page) => page.hasMore)).toEqual([true, false]);
  expect(pulledIds.sort()).toEqual([...players, ...pointEntries].map(({ id }) => id).sort());
});

it('misses no row that is pushed while it polls', async () => {
  const groups = Array.from({ length: 40 }, () => buildGroup());
  const pulledIds: string[] = [];
  let cursor: string | undefined;
  async function pullNextPage() {
    const page = await account.pullChanges(cursor);
    pulledIds.push(...page.groups.map(({ id }) => id));
    cursor = page.cursor;
  }

  const pushes = Promise.all(groups.map((group) => account.pushChanges([group])));
  for (let count = 0; count < 20; count++) await pullNextPage();
  await pushes;
  await pullNextPage();

  expect(pulledIds.sort()).toEqual(groups.map(({ id }) => id).sort());
});

it('starts again when the cursor is ahead of the server', async () => {
  await account.pushChanges([buildGroup()]);

  expect((await account.pullChanges('999999')).groups).toHaveLength(1);
});
