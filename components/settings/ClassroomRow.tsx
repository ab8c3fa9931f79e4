import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useIsClassroomConnected } from '@/lib/hooks/useClassroomQueries';
import { translate } from '@/lib/i18n';
import { showToast } from '@/store/useToastStore';

export function ClassroomRow(): ReactElement {
  const { classroom } = useAccount();
  const { data: isConnected, refetch } = useIsClassroomConnected();
  const disconnection = useAction(async () => {
    await classroom.disconnectAccount();
    await refetch();
    showToast({ message: translate('settings.classroomDisconnected') });
  });

  if (!isConnected) {
    return (
      <ListRow
        icon="school-outline"
        label={translate('import.classroom.source')}
        description={translate('settings.classroomNotConnected')}
      />
    );
  }
  return (
    <ListRow icon="school-outline" label={translate('settings.disconnectClassroom')} onPress={disconnection.run} />
  );
}
