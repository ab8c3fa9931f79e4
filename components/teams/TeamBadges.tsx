import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';

import { GridList, useColumns } from '@/components/ui/GridList';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { attachMembers, formatPlayerName } from '@/lib/teams/members';
import { getStanding } from '@/lib/teams/ranking';
import { spacing } from '@/lib/theme/tokens';

import { TeamBadge } from './TeamBadge';

const MIN_BADGE_WIDTH = 130;
const MAX_COLUMN_COUNT = 4;
/** More than any badge can show. */
const MAX_LISTED_NAMES = 40;

export function TeamBadges(): ReactElement {
  const { players, teams } = useGroupContent();
  // A few teams fill a tablet best in two rows, and a phone in landscape in one.
  const rowCount = useIsShortWindow() ? 1 : 2;
  const maxColumnCount = clamp(Math.ceil(teams.length / rowCount), 2, MAX_COLUMN_COUNT);
  const { columnWidth } = useColumns(MIN_BADGE_WIDTH, spacing.sm, maxColumnCount);
  return (
    <GridList
      items={attachMembers(teams, players)}
      minColumnWidth={MIN_BADGE_WIDTH}
      maxColumnCount={maxColumnCount}
      gap={spacing.sm}
      renderItem={({ members }, index) => (
        <TeamBadge
          team={teams[index]}
          memberCount={members.length}
          memberNames={members.slice(0, MAX_LISTED_NAMES).map(formatPlayerName).join(', ')}
          isLeader={getStanding(teams[index], teams).isLeader}
          width={columnWidth}
        />
      )}
    />
  );
}
