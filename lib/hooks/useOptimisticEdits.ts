import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Player } from '@/lib/api/types';
import type { UndoAction } from '@/lib/db/database';
import { assignPlayers, updatePlayer, type PlayerAssignment } from '@/lib/db/players';
import { addPoints, type HistoryEntry } from '@/lib/db/pointEntries';
import type { TeamWithPoints } from '@/lib/db/teams';
import { playHaptic } from '@/lib/haptics';
import { applyAssignments } from '@/lib/teams/members';
import { hideToast } from '@/store/useToastStore';

import { useAccount } from './useAccount';

type OptimisticEdit<Row, Result> = { queryKey: QueryKey; updateRows: (rows: Row[]) => Row[]; commit: Promise<Result> };

/** Shows an edit before `commit` finishes. Database calls run in order, so every later read includes the edit. */
function applyOptimistically<Row, Result>(
  queryClient: QueryClient,
  { queryKey, updateRows, commit }: OptimisticEdit<Row, Result>,
): Promise<Result> {
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueriesData<Row[]>({ queryKey }, (rows) => rows && updateRows(rows));
  // Undoes the edit if the commit failed or changed nothing. Otherwise it joins the read that the commit started.
  return commit.finally(() => void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }));
}

export function useAddPoints(): (team: TeamWithPoints, delta: number, reason?: string) => Promise<void> {
  const { database, queryClient } = useAccount();
  return async ({ id, groupId }, delta, reasonText) => {
    playHaptic('point');
    // An earlier action's Undo would cover the score buttons, and could remove the team that is scoring.
    hideToast();
    const reason = reasonText || null;
    const entry = { id: database.createId(), delta, reason, createdAt: new Date().toISOString() };
    const commit = addPoints(database, id, delta, reason);
    await Promise.all([
      applyOptimistically(queryClient, {
        queryKey: ['teams', groupId],
        updateRows: (teams: TeamWithPoints[]) =>
          teams.map((team) => (team.id === id ? { ...team, points: team.points + delta } : team)),
        commit,
      }),
      applyOptimistically(queryClient, {
        queryKey: ['pointEntries', id],
        updateRows: (entries: HistoryEntry[]) => [
          { ...entry, runningTotal: (entries.at(0)?.runningTotal ?? 0) + delta },
          ...entries,
        ],
        commit,
      }),
    ]);
  };
}

export function useTogglePlayerActive(): (player: Player) => Promise<void> {
  const { database, queryClient } = useAccount();
  return ({ id, groupId, active }) =>
    applyOptimistically(queryClient, {
      queryKey: ['players', groupId],
      updateRows: (players: Player[]) =>
        players.map((player) => (player.id === id ? { ...player, active: !active } : player)),
      commit: updatePlayer(database, id, { active: !active }),
    });
}

export function useAssignPlayers(groupId: string): (assignments: PlayerAssignment[]) => Promise<UndoAction> {
  const { database, queryClient } = useAccount();
  return (assignments) =>
    applyOptimistically(queryClient, {
      queryKey: ['players', groupId],
      updateRows: (players: Player[]) => applyAssignments(players, assignments),
      commit: assignPlayers(database, assignments),
    });
}
