import { addPreset, deletePreset, listPresets } from '@/lib/db/presets';

import { openTestDatabase } from './builders';

function buildPreset(seconds: number) {
  return { mode: 'countdown' as const, seconds, endSoundId: 'buzzer' };
}

it('lists presets shortest first', async () => {
  const database = await openTestDatabase();

  for (const seconds of [600, 90]) await addPreset(database, buildPreset(seconds));

  expect(await listPresets(database)).toMatchObject([buildPreset(90), buildPreset(600)]);
});

it('restores a deleted preset on undo', async () => {
  const database = await openTestDatabase();
  await addPreset(database, buildPreset(90));
  const [{ id }] = await listPresets(database);

  const undo = await deletePreset(database, id);
  expect(await listPresets(database)).toEqual([]);

  await undo();
  expect(await listPresets(database)).toMatchObject([{ id }]);
});

it.each([0, 5941])('refuses %i seconds', async (seconds) => {
  await expect(addPreset(await openTestDatabase(), buildPreset(seconds))).rejects.toThrow(RangeError);
});
