import { useNetInfo } from '@react-native-community/netinfo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceCard } from '@/components/import/SourceCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useFilePicker } from '@/lib/hooks/useRosterFile';
import { useServices } from '@/lib/hooks/useServices';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { teamColours } from '@/lib/theme/teamColours';

export default function ImportScreen(): ReactElement {
  const groupId = useGroupContent().group.id;
  const { googleAuthorization } = useServices();
  const isOffline = useNetInfo().isConnected === false;
  const pickFile = useFilePicker(() => router.navigate(getGroupPath(groupId, 'import/file')));

  function getClassroomDisabledReason(): string | undefined {
    if (!googleAuthorization) return translateMessage('import.classroom.notConfigured');
    return isOffline ? translateMessage('import.classroom.offline') : undefined;
  }

  return (
    <Screen>
      <Header title={translateMessage('import.sourcesTitle')} />
      <ScreenBody isNarrow>
        <ScrollContent gap="sm">
          <SourceCard source="file" icon="document-text-outline" colour={teamColours.yellow} onPress={pickFile} />
          <SourceCard
            source="classroom"
            icon="school-outline"
            colour={teamColours.green}
            disabledReason={getClassroomDisabledReason()}
            onPress={() => router.navigate(getGroupPath(groupId, 'import/classroom'))}
          />
          <SourceCard
            source="contacts"
            icon="people-outline"
            colour={teamColours.blue}
            onPress={() => router.navigate(getGroupPath(groupId, 'import/contacts'))}
          />
          <SourceCard
            source="paste"
            icon="clipboard-outline"
            colour={teamColours.red}
            onPress={() => router.navigate(getGroupPath(groupId, 'import/paste'))}
          />
        </ScrollContent>
      </ScreenBody>
    </Screen>
  );
}
