import { router } from 'expo-router';

import type { PlayerSource } from '@/lib/api/types';
import { addPlayers, type PlayerDraft } from '@/lib/db/players';
import type { PlayerIdentity, PlayerSelection } from '@/lib/import/selectNewPlayers';
import { DEFAULT_STRENGTH } from '@/lib/limits';
import { getGroupPath } from '@/lib/routes';
import { setImportReport } from '@/store/useImportStore';

import { useDatabase } from './useAccount';
import { useGroupContent } from './useGroupContent';

type ImportSelection = PlayerSelection<PlayerIdentity & Partial<Pick<PlayerDraft, 'gender' | 'strength'>>>;

/** Returns the step that ends every import: add the players, and return to the group with the counts. */
export function useImportPlayers(): (selection: ImportSelection, source: PlayerSource) => Promise<void> {
  const database = useDatabase();
  const groupId = useGroupContent().group.id;
  return async ({ players, skippedRows }, source) => {
    const drafts = players.map((player): PlayerDraft => ({
      gender: 'unset',
      strength: DEFAULT_STRENGTH,
      ...player,
      source,
    }));
    const undo = await addPlayers(database, groupId, drafts);
    setImportReport({ groupId, addedCount: players.length, skippedRows, undo });
    router.dismissTo(getGroupPath(groupId, 'players'));
  };
}
