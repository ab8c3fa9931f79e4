import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useIsClassroomConnected } from '@/lib/hooks/useClassroomQueries';
import { translateMessage } from '@/lib/i18n';
import { showToast } from '@/store/useToastStore';

export function ClassroomRow(): ReactElement {
  const { classroom } = useAccount();
  const { data: isConnected, refetch } = useIsClassroomConnected();
  const disconnection = useAction(async () => {
    await classroom.disconnectAccount();
    await refetch();
    showToast({ message: translateMessage('settings.classroomDisconnected') });
  });

  if (!isConnected) {
    return (
      <ListRow
        icon="school-outline"
        label={translateMessage('import.classroom.source')}
        description={translateMessage('settings.classroomNotConnected')}
      />
    );
  }
  return (
    <ListRow
      icon="school-outline"
      label={translateMessage('settings.disconnectClassroom')}
      onPress={disconnection.run}
    />
  );
}
