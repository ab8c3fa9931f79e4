import type { ReactElement } from 'react';

import { translate } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState
      isError
      icon="warning-outline"
      title={translate('errors.title')}
      message={translate('errors.message')}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
