import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ListSheet } from '@/components/ui/ListSheet';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { formatPlayerName } from '@/lib/teams/members';
import { openSheet } from '@/store/useSheetStore';

import { PlayerChip } from './PlayerChip';
import { usePlayerMenu } from './usePlayerMenu';

const MAX_CHIP_COUNT = 12;

export function TeamMembers({ teamId }: { teamId: string }): ReactElement {
  const { group, players } = useGroupContent();
  const openPlayerMenu = usePlayerMenu();
  const members = players.filter((player) => player.teamId === teamId);
  const title = translateMessage('teams.memberCount', { count: members.length });

  function showAllMembers(): void {
    const items = members.map((player) => ({ id: player.id, name: formatPlayerName(player), player }));
    openSheet(<ListSheet title={title} items={items} onSelect={(item) => openPlayerMenu(item.player)} />);
  }

  return (
    <>
      <SectionHeader
        title={title}
        action={{
          icon: 'person-add-outline',
          label: translateMessage('teams.addMembers'),
          onPress: () => router.navigate(getGroupPath(group.id, `team/${teamId}/members`)),
        }}
      />
      {members.length === 0 && <Text color="textSecondary">{translateMessage('teams.noMembers')}</Text>}
      <Row wraps>
        {members.slice(0, MAX_CHIP_COUNT).map((player) => (
          <PlayerChip key={player.id} player={player} onPress={openPlayerMenu} />
        ))}
        {members.length > MAX_CHIP_COUNT && (
          <Chip
            icon="add"
            isMuted
            label={translateMessage('teams.moreMembers', { remaining: members.length - MAX_CHIP_COUNT })}
            onPress={showAllMembers}
          />
        )}
      </Row>
    </>
  );
}
