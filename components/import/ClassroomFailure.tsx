import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { getClassroomErrorCode } from '@/lib/classroom/ClassroomError';
import { translateMessage } from '@/lib/i18n';

type Props = { error: unknown; onConnect: () => unknown; onRetry: () => unknown };

/** The connect prompt, or what went wrong with the one action that can help. */
export function ClassroomFailure({ error, onConnect, onRetry }: Props): ReactElement {
  const code = getClassroomErrorCode(error);
  const connectAction = { label: translateMessage('import.classroom.connect'), onPress: onConnect };
  if (code === 'notConnected') {
    return (
      <EmptyState
        icon="school-outline"
        title={translateMessage('import.classroom.connectTitle')}
        message={translateMessage('import.classroom.connectMessage')}
        action={connectAction}
      />
    );
  }

  const retryAction = { label: translateMessage('common.retry'), onPress: onRetry };
  const presentations = {
    scopeMissing: { icon: 'key-outline', action: connectAction },
    blocked: {
      icon: 'lock-closed-outline',
      action: { label: translateMessage('import.classroom.switchAccount'), onPress: onConnect },
    },
    rateLimited: { icon: 'hourglass-outline', action: retryAction },
    offline: { icon: 'cloud-offline-outline', action: retryAction },
    unavailable: { icon: 'warning-outline', action: retryAction },
  } as const;
  return (
    <EmptyState
      isError
      title={translateMessage(`import.classroom.errorTitles.${code}`)}
      message={translateMessage(`import.classroom.errorMessages.${code}`)}
      {...presentations[code]}
    />
  );
}
