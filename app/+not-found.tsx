import type { ReactElement } from 'react';

import { buildGoToGroupsAction } from '@/components/groups/navigationActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { translateMessage } from '@/lib/i18n';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="flag-outline"
        title={translateMessage('errors.notFoundTitle')}
        message={translateMessage('errors.notFoundMessage')}
        action={buildGoToGroupsAction()}
      />
    </Screen>
  );
}
