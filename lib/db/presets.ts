import type { TimerPreset } from '@/lib/api/types';
import { MAX_TIMER_SECONDS } from '@/lib/limits';

import { buildDeletion } from './changes';
import { selectJsonRows } from './connection';
import type { LocalDatabase, UndoAction } from './database';
import { MAX_SOUND_ID_LENGTH, parseInteger, parseText } from './validation';

/** Lists the presets, shortest first. */
export function listPresets(database: LocalDatabase): Promise<TimerPreset[]> {
  return database.runQuery((connection) =>
    selectJsonRows(connection, `SELECT data FROM presets WHERE deletedAt IS NULL ORDER BY data ->> 'seconds', id`),
  );
}

export async function addPreset(
  database: LocalDatabase,
  { mode, seconds, endSoundId }: Pick<TimerPreset, 'mode' | 'seconds' | 'endSoundId'>,
): Promise<void> {
  const fields = {
    mode,
    seconds: parseInteger('seconds', seconds, 1, MAX_TIMER_SECONDS),
    endSoundId: parseText('endSoundId', endSoundId, MAX_SOUND_ID_LENGTH),
    deletedAt: null,
  };
  await database.commitChanges(() => [{ entity: 'preset', operation: 'create', id: database.createId(), fields }]);
}

export function deletePreset(database: LocalDatabase, id: string): Promise<UndoAction> {
  return database.commitChanges(({ now }) => [buildDeletion('preset', id, now)]);
}
