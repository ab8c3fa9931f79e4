import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportReportBanner } from '@/components/import/ImportReportBanner';
import { PlayerList } from '@/components/players/PlayerList';
import { PlayerSheet } from '@/components/players/PlayerSheet';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { openSheet } from '@/store/useSheetStore';

export default function PlayersTab(): ReactElement {
  const { group, players } = useGroupContent();
  return (
    <ScreenBody
      footer={
        <ActionBar>
          <Button
            variant="secondary"
            icon="download-outline"
            label={translateMessage('import.title')}
            onPress={() => router.navigate(getGroupPath(group.id, 'import'))}
          />
          <Button
            icon="add"
            label={translateMessage('players.add')}
            onPress={() => openSheet(<PlayerSheet groupId={group.id} />)}
          />
        </ActionBar>
      }
    >
      {players.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={translateMessage('players.emptyTitle')}
          message={translateMessage('players.emptyMessage')}
        />
      ) : (
        <>
          <ImportReportBanner groupId={group.id} />
          <PlayerList />
        </>
      )}
    </ScreenBody>
  );
}
