import { Stack, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { FocusedGroupContent } from '@/components/groups/FocusedGroupContent';
import { buildGoToGroupsAction } from '@/components/groups/navigationActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGroup, usePlayers, useRules, useTeams } from '@/lib/hooks/useDatabaseQueries';
import { GroupContentContext } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { closeSheet } from '@/store/useSheetStore';

export default function GroupLayout(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const queries = [useGroup(groupId), usePlayers(groupId), useTeams(groupId), useRules(groupId)] as const;
  const [{ data: group }, { data: players }, { data: teams }, { data: rules }] = queries;
  const failedQuery = queries.find((query) => query.isError);

  useEffect(() => {
    // A form that was open when another device deleted the group has nowhere to save.
    if (group === null) closeSheet();
  }, [group]);

  if (group && players && teams && rules) {
    return (
      <GroupContentContext value={{ group, players, teams, rules }}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <FocusedGroupContent>{children}</FocusedGroupContent>}
        />
      </GroupContentContext>
    );
  }

  return (
    <Screen>
      <Header title={group?.name ?? ''} />
      {failedQuery && <ErrorState onRetry={failedQuery.refetch} />}
      {group === null && (
        <EmptyState
          icon="people-outline"
          title={translateMessage('errors.groupMissingTitle')}
          message={translateMessage('errors.groupMissingMessage')}
          action={buildGoToGroupsAction()}
        />
      )}
      {!failedQuery && group !== null && <Skeleton />}
    </Screen>
  );
}
