import type { ReactElement } from 'react';

import { buildGoToGroupsAction } from '@/components/groups/navigationActions';
import { DeletedGroupCard } from '@/components/settings/DeletedGroupCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { GridList } from '@/components/ui/GridList';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useDeletedGroups } from '@/lib/hooks/useDatabaseQueries';
import { translateMessage } from '@/lib/i18n';
import { MINUTE_MS } from '@/lib/i18n/dates';
import { spacing } from '@/lib/theme/tokens';

export default function RecycleBinScreen(): ReactElement {
  const groupsQuery = useDeletedGroups();
  const currentTime = useCurrentTime(MINUTE_MS);
  return (
    <Screen>
      <Header title={translateMessage('recycleBin.title')} />
      <ScreenBody>
        <QueryContent query={groupsQuery} hasTallRows>
          {(groups) =>
            groups.length === 0 ? (
              <EmptyState
                icon="trash-outline"
                title={translateMessage('recycleBin.emptyTitle')}
                message={translateMessage('recycleBin.emptyMessage')}
                action={buildGoToGroupsAction()}
              />
            ) : (
              <GridList
                items={groups}
                minColumnWidth={320}
                gap={spacing.sm}
                renderItem={(group) => <DeletedGroupCard group={group} currentTime={currentTime} />}
              />
            )
          }
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
