import { calculateScoreboardGrid } from '@/lib/activity/scoreboardGrid';

it.each([
  ['side by side in landscape', 1140, 740, 2],
  ['one above the other in portrait', 350, 700, 1],
])('puts two teams %s', (_description, width, height, expectedColumnCount) => {
  expect(calculateScoreboardGrid(2, width, height).columnCount).toBe(expectedColumnCount);
});

it.each([
  [1140, 740],
  [780, 1100],
])('fits 40 teams in %d × %d without scrolling', (width, height) => {
  expect(calculateScoreboardGrid(40, width, height).contentHeight).toBeCloseTo(height);
});

it('scrolls rather than shrink 100 teams onto a phone', () => {
  expect(calculateScoreboardGrid(100, 350, 700).contentHeight).toBeGreaterThan(700);
});
