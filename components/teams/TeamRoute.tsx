import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildGoToTabAction } from '@/components/groups/navigationActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { TeamWithPoints } from '@/lib/db/teams';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';

/** The screen of a route with a `teamId` parameter. It renders `children` for as long as that team exists. */
export function TeamRoute({ children }: { children: (team: TeamWithPoints) => ReactElement }): ReactElement {
  const { teamId } = useLocalSearchParams<{ teamId: string }>();
  const { group, teams } = useGroupContent();
  const team = teams.find(({ id }) => id === teamId);
  return (
    <Screen>
      {team ? (
        children(team)
      ) : (
        <EmptyState
          icon="shirt-outline"
          title={translateMessage('errors.teamMissingTitle')}
          message={translateMessage('errors.teamMissingMessage')}
          action={buildGoToTabAction(group.id, 'teams')}
        />
      )}
    </Screen>
  );
}
