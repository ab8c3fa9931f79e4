import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  withSpring,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LIST_BOTTOM_PADDING } from '@/components/ui/listDefaults';
import { playHaptic } from '@/lib/haptics';
import { runAction } from '@/lib/hooks/useAction';
import { calculateAutoScrollSpeed, findChip, findFrameIndex, type ChipHit } from '@/lib/teams/boardHitTest';
import type { BoardLayout, BoardRow } from '@/lib/teams/boardLayout';
import { durations } from '@/lib/theme/tokens';

const LONG_PRESS_MS = 250;
/** A chip lifted near an edge must be moved this far before the list scrolls. */
const AUTO_SCROLL_MIN_DISTANCE = 12;

export type DropZoneState = 'hidden' | 'visible' | 'targeted';

type Point = { x: number; y: number };

export type ChipDrag = {
  gesture: PanGesture;
  listRef: AnimatedRef<FlashListRef<BoardRow>>;
  handleLayout: (event: LayoutChangeEvent) => void;
  liftedChip: ChipHit | null;
  /** The lifted chip's top left corner, in viewport coordinates. */
  chipPosition: SharedValue<Point>;
  scrollOffset: SharedValue<number>;
  /** The index of the frame under the finger, or -1. */
  targetFrameIndex: DerivedValue<number>;
};

type Options = {
  layout: BoardLayout;
  dropZoneState: SharedValue<DropZoneState>;
  onDrop: (playerId: string, teamId: string | null) => unknown;
};

/** One long-press pan for the whole board. It runs on the UI thread, and reaches React only at the lift and the drop. */
export function useChipDrag({ layout: { frames, contentHeight }, dropZoneState, onDrop }: Options): ChipDrag {
  const [liftedChip, setLiftedChip] = useState<ChipHit | null>(null);
  const listRef = useAnimatedRef<FlashListRef<BoardRow>>();
  const scrollOffset = useScrollOffset(listRef);
  const viewport = useSharedValue({ width: 0, height: 0 });
  const drag = useSharedValue<{ chip: ChipHit; grabOffset: Point } | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0, hasMoved: false });
  const chipPosition = useSharedValue({ x: 0, y: 0 });

  function findTargetIndex({ x, y }: Point, offset: number): number {
    'worklet';
    return y < 0 || y > viewport.get().height ? -1 : findFrameIndex(frames, x, y + offset);
  }

  /** The drop zone covers the action bar, which lies below the list or, in landscape, to its right. */
  function isOverDropZone({ x, y }: Point): boolean {
    'worklet';
    return y > viewport.get().height || x > viewport.get().width;
  }

  const targetFrameIndex = useDerivedValue(() =>
    drag.get() ? findTargetIndex(pointer.get(), scrollOffset.get()) : -1,
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (dropZoneState.get() !== 'visible' || !pointer.get().hasMoved) return;
    const { height } = viewport.get();
    const distance = calculateAutoScrollSpeed(pointer.get().y, height) * (timeSincePreviousFrame ?? 0);
    const maxOffset = contentHeight + LIST_BOTTOM_PADDING - height;
    if (distance !== 0) scrollTo(listRef, 0, Math.max(0, Math.min(maxOffset, scrollOffset.get() + distance)), false);
  }, false);

  useEffect(() => autoScroll.setActive(liftedChip !== null), [autoScroll, liftedChip]);

  function liftChip(chip: ChipHit): void {
    playHaptic('lift');
    setLiftedChip(chip);
  }

  async function dropChip(playerId: string, teamId: string | null): Promise<void> {
    playHaptic('drop');
    setLiftedChip(null);
    await runAction(() => onDrop(playerId, teamId));
  }

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .maxPointers(1)
    .onTouchesDown(({ allTouches: [{ x, y }] }, stateManager) => {
      if (!findChip(frames, x, y + scrollOffset.get())) stateManager.fail();
    })
    .onStart(({ x, y }) => {
      const chip = findChip(frames, x, y + scrollOffset.get());
      if (!chip) return;
      const origin = { x: chip.x, y: chip.y - scrollOffset.get() };
      pointer.set({ x, y, hasMoved: false });
      drag.set({ chip, grabOffset: { x: x - origin.x, y: y - origin.y } });
      chipPosition.set(origin);
      dropZoneState.set('visible');
      scheduleOnRN(liftChip, chip);
    })
    .onUpdate(({ x, y, translationY }) => {
      const grabOffset = drag.get()?.grabOffset;
      if (!grabOffset) return;
      pointer.set({ x, y, hasMoved: pointer.get().hasMoved || Math.abs(translationY) > AUTO_SCROLL_MIN_DISTANCE });
      chipPosition.set({ x: x - grabOffset.x, y: y - grabOffset.y });
      dropZoneState.set(isOverDropZone({ x, y }) ? 'targeted' : 'visible');
    })
    .onEnd((event, isCompleted) => {
      const chip = drag.get()?.chip;
      if (!chip) return;
      const teamId = isOverDropZone(event) ? null : frames[findTargetIndex(event, scrollOffset.get())]?.teamId;
      drag.set(null);
      dropZoneState.set('hidden');
      if (isCompleted && teamId !== undefined && teamId !== chip.teamId) {
        scheduleOnRN(dropChip, chip.playerId, teamId);
        return;
      }
      chipPosition.set(
        withSpring(
          { x: chip.x, y: chip.y - scrollOffset.get() },
          { duration: durations.entrance, dampingRatio: 0.9 },
          (isFinished) => {
            if (isFinished) scheduleOnRN(setLiftedChip, null);
          },
        ),
      );
    });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewport.set({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  return { gesture, listRef, handleLayout, liftedChip, chipPosition, scrollOffset, targetFrameIndex };
}
