import { Stack, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FocusedGroupContent } from '@/components/groups/FocusedGroupContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGroup, usePlayers, useRules, useTeams } from '@/lib/hooks/useDatabaseQueries';
import { GroupContentContext } from '@/lib/hooks/useGroupContent';
import { translate } from '@/lib/i18n';

export default function GroupLayout(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const queries = [useGroup(groupId), usePlayers(groupId), useTeams(groupId), useRules(groupId)] as const;
  const [{ data: group }, { data: players }, { data: teams }, { data: rules }] = queries;
  const failedQuery = queries.find((query) => query.isError);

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
          title={translate('errors.groupMissingTitle')}
          message={translate('errors.groupMissingMessage')}
          action={{ label: translate('errors.goToGroups'), onPress: () => router.dismissTo('/') }}
        />
      )}
      {!failedQuery && group !== null && <Skeleton />}
    </Screen>
  );
}
