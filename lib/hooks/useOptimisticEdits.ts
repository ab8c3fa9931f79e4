import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Player } from '@/lib/api/types';
import { updatePlayer } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import type { TeamWithPoints } from '@/lib/db/teams';
import { playHaptic } from '@/lib/haptics';

import { useAccount } from './useAccount';

type OptimisticEdit<Row> = { queryKey: QueryKey; id: string; updateRow: (row: Row) => Row; commit: Promise<void> };

/** Shows an edit before `commit` finishes. Database calls run in order, so every later read includes the edit. */
async function applyOptimistically<Row extends { id: string }>(
  queryClient: QueryClient,
  { queryKey, id, updateRow, commit }: OptimisticEdit<Row>,
): Promise<void> {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Row[]>(queryKey, (rows) => rows?.map((row) => (row.id === id ? updateRow(row) : row)));
  try {
    await commit;
  } finally {
    // Undoes the edit if the commit failed or changed nothing. Otherwise it joins the read that the commit started.
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}

export function useAddPoints(): (team: TeamWithPoints, delta: number, reason?: string) => Promise<void> {
  const { database, queryClient } = useAccount();
  return ({ id, groupId }, delta, reason) => {
    playHaptic('point');
    return applyOptimistically<TeamWithPoints>(queryClient, {
      queryKey: ['teams', groupId],
      id,
      updateRow: (team) => ({ ...team, points: team.points + delta }),
      commit: addPoints(database, id, delta, reason ?? null),
    });
  };
}

export function useTogglePlayerActive(): (player: Player) => Promise<void> {
  const { database, queryClient } = useAccount();
  return ({ id, groupId, active }) =>
    applyOptimistically<Player>(queryClient, {
      queryKey: ['players', groupId],
      id,
      updateRow: (player) => ({ ...player, active: !active }),
      commit: updatePlayer(database, id, { active: !active }),
    });
}
