import differenceBy from 'lodash/differenceBy';

import type { Player } from '@/lib/api/types';
import type { UndoAction } from '@/lib/db/database';
import { listPlayers, updatePlayer } from '@/lib/db/players';
import { seedGroup } from '@/test/logic/db/builders';
import type { TemporaryServer } from '@/test/support/temporaryServer';

import { createAccount, syncAllDevices, type Device } from './device';
import { applyEdit, pickItem, type Edit } from './edits';
import { listVisibleEntries } from './snapshots';
import { DEVICE_COUNT, type Step } from './steps';

/** Runs the steps on a new account, then lets every device sync over a healthy network. */
export async function runScenario(server: TemporaryServer, steps: Step[]) {
  const { api, userId, devices } = await createAccount(server, DEVICE_COUNT);
  const { groupId, playerIds } = await seedGroup(devices[0].database, { playerNames: ['Ada', 'Ben', 'Cy', 'Di'] });
  await syncAllDevices(devices);

  // Each device is the only one to edit its own field of the shared player.
  const sharedPlayer: Partial<Player> & Pick<Player, 'id' | 'groupId'> = { id: playerIds[0], groupId };
  const addedEntries = new Map<string, Awaited<ReturnType<typeof listVisibleEntries>>[number]>();
  const deletedEntryIds = new Set<string>();
  const undoActions = new Map<Device, UndoAction>();
  let labelCount = 0;

  async function recordEntryChanges(device: Device, runAction: () => Promise<unknown>) {
    const entriesBefore = await listVisibleEntries(device.database);
    await runAction();
    const entriesAfter = await listVisibleEntries(device.database);
    differenceBy(entriesAfter, entriesBefore, 'id').forEach((entry) => addedEntries.set(entry.id, entry));
    differenceBy(entriesBefore, entriesAfter, 'id').forEach((entry) => deletedEntryIds.add(entry.id));
  }

  function runEdit(device: Device, edit: Edit) {
    return recordEntryChanges(device, async () => {
      const context = { userId, sharedPlayerId: sharedPlayer.id, label: `Edit ${labelCount++}` };
      const undo = await applyEdit(device.database, edit, context);
      if (undo) undoActions.set(device, undo);
    });
  }

  async function editOwnField(deviceIndex: number, value: number) {
    const { database } = devices[deviceIndex];
    if (!(await listPlayers(database, groupId)).some((player) => player.id === sharedPlayer.id)) return;
    const gender = pickItem(['female', 'male', 'other'] as const, value);
    const fields = [{ name: `Name ${value}` }, { strength: 1 + (value % 5) }, { gender }][deviceIndex];
    await updatePlayer(database, sharedPlayer.id, fields);
    Object.assign(sharedPlayer, fields);
  }

  async function runStep(step: Step) {
    const device = devices[step.deviceIndex];
    switch (step.type) {
      case 'edit':
        return runEdit(device, step.edit);
      case 'editOwnField':
        return editOwnField(step.deviceIndex, step.value);
      case 'undo':
        return recordEntryChanges(device, async () => undoActions.get(device)?.());
      case 'sync':
        return device.runSync({
          ...step,
          beforeReply: async () => step.concurrentEdit && runEdit(device, step.concurrentEdit),
        });
      case 'syncConcurrently':
        return Promise.all(devices.map(({ runSync }) => runSync()));
      case 'replayPush':
        // Also delivers, late, a push that was lost.
        return api.pushChanges(pickItem(device.attemptedPushes, step.value) ?? []);
      case 'restart':
        undoActions.delete(device);
        return device.restartApp();
      case 'setOnline':
        return Object.assign(device.environment, { isOnline: step.isOnline });
      case 'skewClock':
        return Object.assign(device.environment, { clockSkewMs: step.skewMs });
    }
  }

  for (const step of steps) await runStep(step);
  for (const device of devices) device.environment.isOnline = true;
  await syncAllDevices(devices);

  return { api, devices, sharedPlayer, addedEntries: [...addedEntries.values()], deletedEntryIds };
}
