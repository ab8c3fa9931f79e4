import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { setPlayersActive } from '@/lib/db/players';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { showToast } from '@/store/useToastStore';

export function ActiveCountHeader(): ReactElement {
  const database = useDatabase();
  const { players } = useGroupContent();
  const inactiveIds = players.filter((player) => !player.active).map((player) => player.id);

  const activation = useAction(async () => {
    const undo = await setPlayersActive(database, inactiveIds, true);
    showToast({ message: translateMessage('players.activated', { count: inactiveIds.length }), undo });
  });

  return (
    <SectionHeader
      title={translateMessage('players.activeCount', {
        active: players.length - inactiveIds.length,
        total: players.length,
      })}
      action={inactiveIds.length > 0 && { label: translateMessage('players.activateAll'), onPress: activation.run }}
    />
  );
}
