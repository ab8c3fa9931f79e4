import { BALANCED_GENDERS } from './genders';
import type { GeneratorPlayer } from './types';

/** Returns the largest of `teamTotals` minus the smallest, or 0 without teams. */
export function calculateSpread(teamTotals: number[]): number {
  return teamTotals.length === 0 ? 0 : Math.max(...teamTotals) - Math.min(...teamTotals);
}

/** No split of `players` into teams of `teamSizes` has a smaller gender spread. */
export function calculateGenderSpreadBound(players: GeneratorPlayer[], teamSizes: number[]): number {
  return BALANCED_GENDERS.reduce((bound, gender) => {
    const values = players.map((player) => (player.gender === gender ? 1 : 0));
    return bound + calculateSpreadBound(values, teamSizes);
  }, 0);
}

/** No split of `players` into teams of `teamSizes` has a smaller strength spread. */
export function calculateStrengthSpreadBound(players: GeneratorPlayer[], teamSizes: number[]): number {
  const values = players.map((player) => player.strength);
  return calculateSpreadBound(values, teamSizes);
}

/**
 * The largest team total is at least the mean of any k teams, and the smallest is at most that mean. For each k, this
 * takes the k teams that are hardest to balance and gives them the players that suit them best.
 */
function calculateSpreadBound(values: number[], teamSizes: number[]): number {
  const occupiedSizes = teamSizes.filter((size) => size > 0);
  if (occupiedSizes.length === 0) return 0;
  const valueSums = calculateExtremeSums(values);
  const sizeSums = calculateExtremeSums(occupiedSizes);

  let largestTotal = 0;
  let smallestTotal = teamSizes.includes(0) ? 0 : Infinity;
  for (let k = 1; k <= occupiedSizes.length; k++) {
    const largestTeamsMinimum = valueSums.lowest[sizeSums.highest[k]];
    const smallestTeamsMaximum = valueSums.highest[sizeSums.lowest[k]];
    // The teams that hold the k highest values, and those that hold the k lowest.
    const highValueTeamsMinimum = valueSums.highest[k] + valueSums.lowest[sizeSums.lowest[k] - k];
    const lowValueTeamsMaximum = valueSums.lowest[k] + valueSums.highest[sizeSums.highest[k] - k];
    largestTotal = Math.max(largestTotal, largestTeamsMinimum / k, highValueTeamsMinimum / k);
    smallestTotal = Math.min(smallestTotal, smallestTeamsMaximum / k, lowValueTeamsMaximum / k);
  }
  return Math.ceil(largestTotal) - Math.floor(smallestTotal);
}

/** `lowest[k]` is the sum of the k lowest `values`, and `highest[k]` the sum of the k highest. */
function calculateExtremeSums(values: number[]): { lowest: number[]; highest: number[] } {
  const sortedValues = new Int32Array(values).sort();
  const lowest = [0];
  const highest = [0];
  for (let index = 0; index < values.length; index++) {
    lowest.push(lowest[index] + sortedValues[index]);
    highest.push(highest[index] + sortedValues[values.length - 1 - index]);
  }
  return { lowest, highest };
}
