import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

export const TILE_GAP = 10;
const MIN_TILE_WIDTH = 86;
const MIN_TILE_HEIGHT = 76;
const PREFERRED_ASPECT_RATIO = 1.3;

export type ScoreboardGrid = { columnCount: number; tileWidth: number; tileHeight: number; contentHeight: number };

/** Chooses the columns that make the scores largest. Tiles keep a readable size, so the content may exceed `height`. */
export function calculateScoreboardGrid(teamCount: number, width: number, height: number): ScoreboardGrid {
  const maxColumnCount = Math.max(1, Math.min(teamCount, Math.floor((width + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP))));
  const getTileWidth = (columnCount: number): number => (width + TILE_GAP) / columnCount - TILE_GAP;
  const getTileHeight = (columnCount: number): number =>
    (height + TILE_GAP) / Math.ceil(teamCount / columnCount) - TILE_GAP;

  const columnCount =
    maxBy(range(1, maxColumnCount + 1), (count) =>
      Math.min(getTileWidth(count) / PREFERRED_ASPECT_RATIO, getTileHeight(count)),
    ) ?? 1;
  const tileHeight = Math.max(MIN_TILE_HEIGHT, getTileHeight(columnCount));
  const contentHeight = Math.ceil(teamCount / columnCount) * (tileHeight + TILE_GAP) - TILE_GAP;
  return { columnCount, tileWidth: getTileWidth(columnCount), tileHeight, contentHeight };
}
