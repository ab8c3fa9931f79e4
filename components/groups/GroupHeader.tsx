import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SyncButton } from '@/components/sync/SyncButton';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { TabBar } from '@/components/ui/TabBar';
import { clearAssignments } from '@/lib/db/lineups';
import { resetPoints } from '@/lib/db/pointEntries';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

import { useGroupActions } from './useGroupActions';

type Props = { selectedTab: string; onSelectTab: (tab: string) => void };

export function GroupHeader({ selectedTab, onSelectTab }: Props): ReactElement {
  const database = useDatabase();
  const { group, players, teams } = useGroupContent();
  const { listMenuItems } = useGroupActions();

  function listTeamMenuItems(): MenuItem[] {
    if (teams.length === 0) return [];
    return [
      {
        icon: 'podium-outline',
        label: translateMessage('scoreboard.title'),
        onPress: () => router.navigate(getGroupPath(group.id, 'scoreboard')),
      },
      {
        icon: 'refresh-outline',
        label: translateMessage('points.reset'),
        onPress: async () =>
          showToast({ message: translateMessage('points.resetDone'), undo: await resetPoints(database, group.id) }),
      },
      {
        icon: 'person-remove-outline',
        label: translateMessage('teams.clear'),
        onPress: async () =>
          showToast({ message: translateMessage('teams.cleared'), undo: await clearAssignments(database, group.id) }),
      },
    ];
  }

  function openMenu(): void {
    const items = [...listTeamMenuItems(), ...listMenuItems(group, () => router.dismissTo('/'))];
    openSheet(<MenuSheet title={group.name} items={items} />);
  }

  return (
    <Header
      title={group.name}
      actions={
        <>
          <SyncButton />
          <IconButton
            icon="ellipsis-horizontal"
            label={translateMessage('common.optionsFor', { name: group.name })}
            onPress={openMenu}
          />
        </>
      }
      switcher={
        <TabBar
          tabs={[
            {
              id: 'players',
              icon: 'people-outline',
              selectedIcon: 'people',
              label: translateMessage('players.tab', { total: players.length }),
            },
            {
              id: 'teams',
              icon: 'shirt-outline',
              selectedIcon: 'shirt',
              label: translateMessage('teams.tab', { total: teams.length }),
            },
          ]}
          selectedId={selectedTab}
          onSelect={onSelectTab}
        />
      }
    />
  );
}
