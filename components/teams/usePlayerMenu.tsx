import { ListSheet } from '@/components/ui/ListSheet';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import type { Player } from '@/lib/api/types';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useTogglePlayerActive } from '@/lib/hooks/useOptimisticEdits';
import { translateMessage } from '@/lib/i18n';
import { attachMembers, formatPlayerName, getTeamName } from '@/lib/teams/members';
import { openSheet } from '@/store/useSheetStore';

/** Returns a function that offers "Move to" and "Swap with" for a player: dragging's equivalent in taps. */
export function usePlayerMenu(): (player: Player) => void {
  const { players, teams } = useGroupContent();
  const { movePlayer, swapPlayers } = useAssignments();
  const toggleActive = useTogglePlayerActive();

  function openMoveSheet(player: Player): void {
    const teamItems = attachMembers(teams, players).map(({ id, name, colour, members }) => ({
      id,
      teamId: id,
      name,
      icon: 'shirt' as const,
      iconFill: colour,
      value: translateMessage('common.playerCount', { count: members.length }),
    }));
    const unassignedItem = {
      id: 'unassigned',
      teamId: null,
      name: translateMessage('teams.unassigned'),
      icon: 'person-remove-outline' as const,
    };
    const items = [...teamItems, unassignedItem].filter((item) => item.teamId !== player.teamId);
    openSheet(
      <ListSheet
        title={translateMessage('teams.moveTitle', { name: player.name })}
        items={items}
        onSelect={(item) => movePlayer(player, item.teamId)}
      />,
    );
  }

  function openSwapSheet(player: Player, candidates: Player[]): void {
    const items = candidates.map((candidate) => ({
      id: candidate.id,
      name: formatPlayerName(candidate),
      value: getTeamName(teams, candidate.teamId),
      candidate,
    }));
    openSheet(
      <ListSheet
        title={translateMessage('teams.swapTitle', { name: player.name })}
        items={items}
        onSelect={(item) => swapPlayers(player, item.candidate)}
      />,
    );
  }

  return (player) => {
    const candidates = players.filter((candidate) => candidate.teamId !== player.teamId);
    const items: MenuItem[] = [
      { icon: 'arrow-forward', label: translateMessage('teams.moveTo'), onPress: () => openMoveSheet(player) },
    ];
    if (candidates.length > 0) {
      items.push({
        icon: 'swap-horizontal',
        label: translateMessage('teams.swapWith'),
        onPress: () => openSwapSheet(player, candidates),
      });
    }
    items.push({
      icon: player.active ? 'moon-outline' : 'checkmark-circle-outline',
      label: translateMessage(player.active ? 'attendance.markAway' : 'attendance.markHere'),
      onPress: () => toggleActive(player),
    });
    openSheet(<MenuSheet title={player.name} items={items} />);
  };
}
