import { useState, type ReactElement } from 'react';

import { HistoryRow } from '@/components/teams/HistoryRow';
import { TeamHeader } from '@/components/teams/TeamHeader';
import { TeamMembers } from '@/components/teams/TeamMembers';
import { TeamRoute } from '@/components/teams/TeamRoute';
import { TeamScoreCard } from '@/components/teams/TeamScoreCard';
import { CardSegment } from '@/components/ui/CardSegment';
import { GridList } from '@/components/ui/GridList';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { undoLastEntry } from '@/lib/db/pointEntries';
import type { TeamWithPoints } from '@/lib/db/teams';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { usePointEntries } from '@/lib/hooks/useDatabaseQueries';
import { translateMessage } from '@/lib/i18n';
import { MINUTE_MS } from '@/lib/i18n/dates';
import { showToast } from '@/store/useToastStore';

const HISTORY_PAGE_SIZE = 100;

export default function TeamScreen(): ReactElement {
  return <TeamRoute>{(team) => <TeamDetail team={team} />}</TeamRoute>;
}

function TeamDetail({ team }: { team: TeamWithPoints }): ReactElement {
  const database = useDatabase();
  const [entryLimit, setEntryLimit] = useState(HISTORY_PAGE_SIZE);
  const entriesQuery = usePointEntries(team.id, entryLimit);
  const entries = entriesQuery.data ?? [];
  const currentTime = useCurrentTime(MINUTE_MS);

  async function removeLastEntry(): Promise<void> {
    showToast({ message: translateMessage('points.entryRemoved'), undo: await undoLastEntry(database, team.id) });
  }

  return (
    <>
      <TeamHeader team={team} />
      <ScreenBody isNarrow>
        <GridList
          isKeyboardAware
          items={entries}
          gap={0}
          header={
            <>
              <TeamScoreCard team={team} />
              <TeamMembers teamId={team.id} />
              <SectionHeader
                title={translateMessage('points.history')}
                action={
                  entries.length > 0 && {
                    icon: 'arrow-undo-outline',
                    label: translateMessage('points.undoLast'),
                    onPress: removeLastEntry,
                  }
                }
              />
            </>
          }
          emptyState={
            <QueryContent query={entriesQuery}>
              {() => <Text color="textSecondary">{translateMessage('points.noHistory')}</Text>}
            </QueryContent>
          }
          onEndReached={() => setEntryLimit(Math.max(entryLimit, 2 * entries.length))}
          renderItem={(entry, index) => (
            <CardSegment index={index} itemCount={entries.length}>
              <HistoryRow {...entry} currentTime={currentTime} />
            </CardSegment>
          )}
        />
      </ScreenBody>
    </>
  );
}
