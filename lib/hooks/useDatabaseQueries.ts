import { keepPreviousData, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { CompatibilityRule, EntityName, Group, Player, TeamView, TimerPreset } from '@/lib/api/types';
import { getGroup, listDeletedGroups, listGroups, type GroupSummary } from '@/lib/db/groups';
import { listPlayers } from '@/lib/db/players';
import { listPointEntries, type HistoryEntry } from '@/lib/db/pointEntries';
import { listPresets } from '@/lib/db/presets';
import { listRules } from '@/lib/db/rules';
import { listTeams, type TeamWithPoints } from '@/lib/db/teams';
import { getDefaultView } from '@/lib/db/user';

import { useAccount, useDatabase } from './useAccount';

/** The entities that each query reads, by the first element of its key. */
const entitiesByQueryName: Record<string, EntityName[]> = {
  groupSummaries: ['group', 'player', 'team', 'rule', 'pointEntry'],
  group: ['group'],
  players: ['player', 'team'],
  teams: ['team', 'pointEntry'],
  rules: ['rule', 'player'],
  pointEntries: ['pointEntry'],
  presets: ['preset'],
  defaultView: ['user'],
};

export function invalidateDatabaseQueries(queryClient: QueryClient, changedEntities: Set<EntityName>): void {
  for (const [queryName, entities] of Object.entries(entitiesByQueryName)) {
    if (!entities.some((entity) => changedEntities.has(entity))) continue;
    // Invalidation alone lets a query's first fetch finish, with rows from before the change.
    void queryClient.cancelQueries({ queryKey: [queryName] });
    void queryClient.invalidateQueries({ queryKey: [queryName] });
  }
}

/** Almost every edit changes this list, so it is not refreshed while another screen covers it. */
export function useGroups(): UseQueryResult<GroupSummary[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['groupSummaries', 'live'],
    queryFn: () => listGroups(database),
    subscribed: useIsFocused(),
  });
}

export function useDeletedGroups(): UseQueryResult<GroupSummary[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['groupSummaries', 'deleted'], queryFn: () => listDeletedGroups(database) });
}

export function useGroup(groupId: string): UseQueryResult<Group | null> {
  const database = useDatabase();
  return useQuery({ queryKey: ['group', groupId], queryFn: () => getGroup(database, groupId) });
}

export function usePlayers(groupId: string): UseQueryResult<Player[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['players', groupId], queryFn: () => listPlayers(database, groupId) });
}

export function useTeams(groupId: string): UseQueryResult<TeamWithPoints[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['teams', groupId], queryFn: () => listTeams(database, groupId) });
}

export function useRules(groupId: string): UseQueryResult<CompatibilityRule[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['rules', groupId], queryFn: () => listRules(database, groupId) });
}

export function usePointEntries(teamId: string, limit: number): UseQueryResult<HistoryEntry[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['pointEntries', teamId, limit],
    queryFn: () => listPointEntries(database, teamId, limit),
    placeholderData: keepPreviousData,
  });
}

export function usePresets(): UseQueryResult<TimerPreset[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['presets'], queryFn: () => listPresets(database) });
}

/** Until the stored value has loaded, returns the one that the account had at sign-in. */
export function useDefaultView(): TeamView {
  const { database, user } = useAccount();
  return useQuery({ queryKey: ['defaultView'], queryFn: () => getDefaultView(database) }).data ?? user.defaultView;
}
