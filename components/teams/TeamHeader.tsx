import type { ReactElement } from 'react';

import { SyncButton } from '@/components/sync/SyncButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { Team } from '@/lib/api/types';
import { deleteTeam } from '@/lib/db/teams';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { translateMessage } from '@/lib/i18n';
import { closeSheet, openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

import { TeamSheet } from './TeamSheet';

export function TeamHeader({ team }: { team: Team }): ReactElement {
  const database = useDatabase();
  const goBack = useGoBack();

  async function handleDelete(): Promise<void> {
    closeSheet();
    goBack();
    const undo = await deleteTeam(database, team.id);
    showToast({ message: translateMessage('teams.deleted', { name: team.name }), undo });
  }

  return (
    <Header
      title={team.name}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon="create-outline"
            label={translateMessage('teams.edit')}
            onPress={() => openSheet(<TeamSheet team={team} onDelete={handleDelete} />)}
          />
        </>
      }
    />
  );
}
