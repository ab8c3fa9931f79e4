import type { ReactElement } from 'react';

import { buildGoToGroupsAction } from '@/components/groups/navigationActions';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/lib/i18n';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="flag-outline"
        title={translate('errors.notFoundTitle')}
        message={translate('errors.notFoundMessage')}
        action={buildGoToGroupsAction()}
      />
    </Screen>
  );
}
