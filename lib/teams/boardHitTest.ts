import { CHIP_GAP, type Rectangle, type SectionFrame } from './boardLayout';

const AUTO_SCROLL_EDGE_HEIGHT = 64;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1.2;

export type ChipHit = Rectangle & { playerId: string; teamId: string | null };

/** Returns the index of the frame that contains the point, in content coordinates, or -1. */
export function findFrameIndex(frames: SectionFrame[], x: number, y: number): number {
  'worklet';
  return frames.findIndex(
    (frame) => x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height,
  );
}

/** Returns the chip at the point, in content coordinates. The gaps above and to the left of a chip count as the chip. */
export function findChip(frames: SectionFrame[], x: number, y: number): ChipHit | null {
  'worklet';
  const frame = frames[findFrameIndex(frames, x, y)];
  if (!frame) return null;

  const { chipWidth: width, chipHeight: height, chipsPerRow } = frame;
  const chipsTop = frame.y + height;
  const rowIndex = Math.floor((y - chipsTop) / (CHIP_GAP + height));
  const columnIndex = Math.min(chipsPerRow - 1, Math.floor((x - frame.x) / (CHIP_GAP + width)));
  const playerId = frame.memberIds[rowIndex * chipsPerRow + columnIndex];
  if (playerId === undefined) return null;

  return {
    playerId,
    teamId: frame.teamId,
    x: frame.x + columnIndex * (CHIP_GAP + width) + CHIP_GAP,
    y: chipsTop + rowIndex * (CHIP_GAP + height) + CHIP_GAP,
    width,
    height,
  };
}

/** Returns points a millisecond, negative upwards. It is 0 below the viewport, where the Unassigned drop zone lies. */
export function calculateAutoScrollSpeed(pointerY: number, viewportHeight: number): number {
  'worklet';
  if (pointerY > viewportHeight) return 0;
  const topDepth = Math.min(1, Math.max(0, 1 - pointerY / AUTO_SCROLL_EDGE_HEIGHT));
  const bottomDepth = Math.max(0, 1 - (viewportHeight - pointerY) / AUTO_SCROLL_EDGE_HEIGHT);
  return (bottomDepth ** 2 - topDepth ** 2) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
