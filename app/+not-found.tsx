import { router } from 'expo-router';
import type { ReactElement } from 'react';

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
        action={{ label: translate('errors.goToGroups'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
