import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useColumns } from '@/components/ui/GridList';
import { LIST_BOTTOM_PADDING, listDefaults } from '@/components/ui/listDefaults';
import type { Player } from '@/lib/api/types';
import { useAssignments } from '@/lib/hooks/useAssignments';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { SECTION_GAP, buildBoardLayout } from '@/lib/teams/boardLayout';

import { BoardRowView } from './BoardRowView';
import { LiftedChip, TargetHighlight } from './DragOverlays';
import { useChipDrag, type DropZoneState } from './useChipDrag';

const MIN_COLUMN_WIDTH = 130;
const MAX_COLUMN_COUNT = 6;

type Props = { dropZoneState: SharedValue<DropZoneState>; onPressPlayer: (player: Player) => void };

/** Columns of player chips, as one recycling list with one drag gesture on its container. */
export function TeamBoard({ dropZoneState, onPressPlayer }: Props): ReactElement {
  const { players, teams } = useGroupContent();
  const { movePlayer } = useAssignments();
  const { fontScale } = useWindowDimensions();
  const { columnCount, columnWidth } = useColumns(
    MIN_COLUMN_WIDTH,
    SECTION_GAP,
    Math.min(MAX_COLUMN_COUNT, Math.max(2, teams.length)),
  );
  const layout = buildBoardLayout(teams, players, { columnCount, columnWidth, fontScale });

  async function handleDrop(playerId: string, teamId: string | null): Promise<void> {
    const player = players.find(({ id }) => id === playerId);
    if (player) await movePlayer(player, teamId);
  }

  const { gesture, listRef, handleLayout, liftedChip, chipPosition, scrollOffset, targetFrameIndex } = useChipDrag({
    layout,
    dropZoneState,
    onDrop: handleDrop,
  });
  const liftedPlayer = liftedChip && players.find(({ id }) => id === liftedChip.playerId);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.board}>
        <View style={styles.viewport}>
          <FlashList
            ref={listRef}
            data={layout.rows}
            keyExtractor={(row) => row.id}
            getItemType={(row) => row.type}
            renderItem={({ item }) => (
              <BoardRowView row={item} liftedPlayerId={liftedChip?.playerId} onPressPlayer={onPressPlayer} />
            )}
            scrollEnabled={liftedChip === null}
            contentContainerStyle={styles.content}
            {...listDefaults}
          />
          {liftedChip && (
            <TargetHighlight frames={layout.frames} targetFrameIndex={targetFrameIndex} scrollOffset={scrollOffset} />
          )}
        </View>
        {liftedChip && liftedPlayer && (
          <LiftedChip chip={liftedChip} name={liftedPlayer.name} chipPosition={chipPosition} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
