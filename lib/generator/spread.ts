import { BALANCED_GENDERS } from './genders';
import type { GeneratorPlayer } from './types';

/** `lowest[k]` is the sum of the k lowest numbers of a list, and `highest[k]` the sum of the k highest. */
type ExtremeSums = { lowest: number[]; highest: number[] };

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

/** Finds a total that some team must reach and a total that some team cannot exceed. `values` are not negative. */
function calculateSpreadBound(values: number[], teamSizes: number[]): number {
  const occupiedSizes = teamSizes.filter((size) => size > 0);
  if (occupiedSizes.length === 0 || teamSizes.length === 1) return 0;
  const valueSums = calculateExtremeSums(values);
  const sizeSums = calculateExtremeSums(occupiedSizes);
  const largestTotal = calculateLargestTotalBound(valueSums, sizeSums);
  if (teamSizes.includes(0)) return largestTotal;
  const smallestTotal = calculateSmallestTotalBound(valueSums, sizeSums);

  // The other teams share what the extreme team leaves.
  const total = valueSums.lowest[values.length];
  const otherTeamCount = teamSizes.length - 1;
  return (
    Math.max(largestTotal, Math.ceil((total - smallestTotal) / otherTeamCount)) -
    Math.min(smallestTotal, Math.floor((total - largestTotal) / otherTeamCount))
  );
}

/** Some team reaches the mean total of any k teams, even if the lowest values fill their remaining slots. */
function calculateLargestTotalBound({ lowest, highest }: ExtremeSums, sizes: ExtremeSums): number {
  const teamCount = sizes.lowest.length - 1;
  let bound = 0;
  for (let k = 1; k <= teamCount; k++) {
    const largestTeamsTotal = lowest[sizes.highest[k]];
    const highestValueTeamsTotal = highest[k] + lowest[sizes.lowest[k] - k];
    bound = Math.max(bound, largestTeamsTotal / k, highestValueTeamsTotal / k);
  }
  // Pigeonhole principle: some team holds `count` of the `rank` highest values.
  for (let count = 2; count <= sizes.lowest[1]; count++) {
    const rank = (count - 1) * teamCount + 1;
    bound = Math.max(bound, highest[rank] - highest[rank - count] + lowest[sizes.lowest[1] - count]);
  }
  return Math.ceil(bound);
}

/** The converse of `calculateLargestTotalBound`: the highest values fill the remaining slots. */
function calculateSmallestTotalBound({ lowest, highest }: ExtremeSums, sizes: ExtremeSums): number {
  const teamCount = sizes.lowest.length - 1;
  let bound = Infinity;
  for (let k = 1; k <= teamCount; k++) {
    const smallestTeamsTotal = highest[sizes.lowest[k]];
    const lowestValueTeamsTotal = lowest[k] + highest[sizes.highest[k] - k];
    bound = Math.min(bound, smallestTeamsTotal / k, lowestValueTeamsTotal / k);
  }
  for (let count = 2; count <= sizes.lowest[1]; count++) {
    const rank = (count - 1) * teamCount + 1;
    bound = Math.min(bound, lowest[rank] - lowest[rank - count] + highest[sizes.highest[1] - count]);
  }
  return Math.floor(bound);
}

function calculateExtremeSums(values: number[]): ExtremeSums {
  const sortedValues = new Int32Array(values).sort();
  const lowest = [0];
  const highest = [0];
  for (let index = 0; index < values.length; index++) {
    lowest.push(lowest[index] + sortedValues[index]);
    highest.push(highest[index] + sortedValues[values.length - 1 - index]);
  }
  return { lowest, highest };
}
