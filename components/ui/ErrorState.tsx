import type { ReactElement } from 'react';

import { translateMessage } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <EmptyState
      isError
      icon="warning-outline"
      title={translateMessage('errors.title')}
      message={translateMessage('errors.message')}
      action={{ label: translateMessage('common.retry'), onPress: onRetry }}
    />
  );
}
