import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { startTemporaryServer, type TemporaryServer } from '@/test/support/temporaryServer';

import { createDevice } from './device';
import { runScenario } from './scenario';
import { listVisibleEntries, mergeChanges, readAllRows } from './snapshots';
import { scenarioArbitrary } from './steps';

const SCENARIO_COUNT = Number(process.env.SYNC_SCENARIO_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const SCENARIO_TIMEOUT_MS = 10_000;

type Outcome = Awaited<ReturnType<typeof runScenario>>;

let server: TemporaryServer;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.stop());

function listChanges({ devices }: Outcome) {
  return devices.flatMap((device) => device.attemptedPushes.flat());
}

/** A group may be missing only if a device asked to purge it. */
async function listPurgedGroupIds(outcome: Outcome) {
  const rows = await readAllRows(outcome.devices[0].database);
  return listChanges(outcome).flatMap(({ id, operation }) => (operation === 'purge' && !rows[id] ? id : []));
}

async function expectConvergence({ api, devices }: Outcome) {
  const newDevice = await createDevice(api, devices.length);
  await newDevice.runSync();
  const serverRows = await readAllRows(newDevice.database);
  await newDevice.database.close();

  for (const device of devices) {
    expect(device.statuses.at(-1)).toMatchObject({ state: 'synced', pendingCount: 0 });
    expect(await readAllRows(device.database)).toEqual(serverRows);
  }
}

async function expectLastWritesToWin(outcome: Outcome, purgedGroupIds: string[]) {
  const rows = await readAllRows(outcome.devices[0].database);
  expect(rows).toMatchObject(mergeChanges(listChanges(outcome), purgedGroupIds));
}

async function expectDifferentFieldsToSurvive({ devices, sharedPlayer }: Outcome, purgedGroupIds: string[]) {
  if (purgedGroupIds.includes(sharedPlayer.groupId)) return;
  expect((await readAllRows(devices[0].database))[sharedPlayer.id]).toMatchObject(sharedPlayer);
}

/** Every entry that no device deleted is shown exactly once. */
async function expectEntriesToSurvive({ devices, addedEntries, deletedEntryIds }: Outcome, purgedGroupIds: string[]) {
  const entries = (await listVisibleEntries(devices[0].database)).filter(({ id }) => !deletedEntryIds.has(id));
  const expectedEntries = addedEntries.filter(
    ({ id, groupId }) => !deletedEntryIds.has(id) && !purgedGroupIds.includes(groupId),
  );
  expect(sortBy(entries, 'id')).toEqual(sortBy(expectedEntries, 'id'));
}

/** Only a purge, which loses to a restore, is ever rejected. */
function expectNoOtherRejections({ devices }: Outcome) {
  for (const { attemptedPushes, notices } of devices) {
    if (attemptedPushes.flat().some((change) => change.operation === 'purge')) continue;
    expect(notices.filter((notice) => notice.kind === 'changesRejected')).toEqual([]);
  }
}

it(
  `converges without losing an edit in ${SCENARIO_COUNT} random three-device scenarios`,
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
      const outcome = await runScenario(server, steps);
      const purgedGroupIds = await listPurgedGroupIds(outcome);

      await expectConvergence(outcome);
      await expectLastWritesToWin(outcome, purgedGroupIds);
      await expectDifferentFieldsToSurvive(outcome, purgedGroupIds);
      await expectEntriesToSurvive(outcome, purgedGroupIds);
      expectNoOtherRejections(outcome);

      await Promise.all(outcome.devices.map((device) => device.database.close()));
    });

    await fc.assert(property, { numRuns: SCENARIO_COUNT, seed: SEED });
  },
  SCENARIO_COUNT * SCENARIO_TIMEOUT_MS,
);
