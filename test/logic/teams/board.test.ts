import { calculateAutoScrollSpeed, findChip, findFrameIndex } from '@/lib/teams/boardHitTest';
import { buildBoardLayout } from '@/lib/teams/boardLayout';

const VIEWPORT_HEIGHT = 500;

function buildLayout(memberCounts, unassignedCount = 0, fontScale = 1) {
  const teams = memberCounts.map((_count, index) => ({ id: `team${index}` }));
  const buildPlayers = (teamId, length) =>
    Array.from({ length }, (_item, index) => ({ id: `${teamId}-${index}`, teamId }));
  const players = [
    ...teams.flatMap(({ id }, index) => buildPlayers(id, memberCounts[index])),
    ...buildPlayers(null, unassignedCount),
  ];
  return buildBoardLayout(teams, players, { columnCount: 2, columnWidth: 169, fontScale });
}

it.each([1, 2])('starts each band where the rows above it end, at font scale %d', (fontScale) => {
  const { rows, frames } = buildLayout([3, 1, 0], 5, fontScale);
  const lastHeaderIndex = rows.findLastIndex((row) => row.type === 'header');

  expect(frames.at(-1).y).toBe(rows.slice(0, lastHeaderIndex).reduce((sum, row) => sum + row.height, 0));
});

it.each([
  ['the first chip', 100, 70, 'team0-0'],
  ['the third chip', 100, 170, 'team0-2'],
  ['the second column', 280, 70, 'team1-0'],
  ['a header', 100, 20, undefined],
  ['the space below a shorter team', 280, 170, undefined],
  ['the screen margin', 5, 70, undefined],
])('finds the player at %s', (_description, x, y, expectedPlayerId) => {
  expect(findChip(buildLayout([3, 1]).frames, x, y)?.playerId).toBe(expectedPlayerId);
});

it('finds the last of 5,000 unassigned players', () => {
  const { frames } = buildLayout([1, 1], 5000);
  const { y, height } = frames.at(-1);

  expect(findChip(frames, 280, y + height - 20).playerId).toBe('null-4999');
});

it('accepts a drop on the space below a shorter team', () => {
  expect(findFrameIndex(buildLayout([3, 1]).frames, 280, 170)).toBe(1);
});

it.each([
  ['upwards at the top edge', 5, -1],
  ['not at all in the middle', 250, 0],
  ['downwards at the bottom edge', 495, 1],
  ['not at all over the drop zone', 540, 0],
])('scrolls %s', (_description, pointerY, expectedSign) => {
  expect(Math.sign(calculateAutoScrollSpeed(pointerY, VIEWPORT_HEIGHT))).toBe(expectedSign);
});
