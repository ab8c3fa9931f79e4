import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DownloadProgress } from '@/components/groups/DownloadProgress';
import { GroupCard } from '@/components/groups/GroupCard';
import { GroupsHeader } from '@/components/groups/GroupsHeader';
import { NoGroups } from '@/components/groups/NoGroups';
import { useGroupActions } from '@/components/groups/useGroupActions';
import { SyncButton } from '@/components/sync/SyncButton';
import { Button } from '@/components/ui/Button';
import { GridList } from '@/components/ui/GridList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useGroups } from '@/lib/hooks/useDatabaseQueries';
import { translateMessage } from '@/lib/i18n';
import { MINUTE_MS } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

export default function GroupsScreen(): ReactElement {
  const groupsQuery = useGroups();
  const currentTime = useCurrentTime(MINUTE_MS);
  const { openCreateSheet } = useGroupActions();
  const hasGroups = Boolean(groupsQuery.data?.length);

  return (
    <Screen>
      <GroupsHeader>
        <SyncButton />
        <IconButton
          icon="settings-outline"
          label={translateMessage('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </GroupsHeader>
      <ScreenBody
        floatingButton={
          hasGroups && (
            <Button variant="floating" icon="add" label={translateMessage('groups.create')} onPress={openCreateSheet} />
          )
        }
      >
        <QueryContent query={groupsQuery} hasTallRows>
          {(groups) =>
            groups.length === 0 ? (
              <NoGroups onCreate={openCreateSheet} />
            ) : (
              <GridList
                items={groups}
                minColumnWidth={320}
                gap={spacing.sm}
                header={<DownloadProgress />}
                renderItem={(group) => <GroupCard group={group} currentTime={currentTime} />}
              />
            )
          }
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
