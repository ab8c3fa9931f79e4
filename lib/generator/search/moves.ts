import { assignPlayer, type SearchPlayer, type SearchState, type TeamTotals } from './state';

/** `player` goes from team `sourceIndex` to team `targetIndex`. In a swap, `counterpart` goes the other way. */
export type Move = {
  player: SearchPlayer;
  counterpart: SearchPlayer | undefined;
  sourceIndex: number;
  targetIndex: number;
};

/** Returns the change in cost that `move` would cause. Negative is better. */
export type DeltaFunction = (move: Move, state: SearchState) => number;

export function applyMove({ player, counterpart, sourceIndex, targetIndex }: Move, state: SearchState): void {
  assignPlayer(state, player, targetIndex);
  if (counterpart) assignPlayer(state, counterpart, sourceIndex);
}

/** The change in the first of rules, gender and strength that `move` affects. */
export function calculateFairnessDelta(move: Move, state: SearchState): number {
  return calculateRuleDelta(move) || calculateGenderDelta(move) || calculateStrengthDelta(move, state);
}

/** As `calculateFairnessDelta`, with repeated pairs deciding between equally fair assignments. */
export function calculateOverallDelta(move: Move, state: SearchState): number {
  return calculateFairnessDelta(move, state) || calculateSharedKeyDelta(move);
}

export function calculateRuleDelta({ player, counterpart, sourceIndex, targetIndex }: Move): number {
  const playerDelta = player.ruleCosts[targetIndex] - player.ruleCosts[sourceIndex];
  if (!counterpart) return playerDelta;
  const counterpartDelta = counterpart.ruleCosts[sourceIndex] - counterpart.ruleCosts[targetIndex];
  // Each delta counts the other player as a new team-mate, but the two stay in different teams.
  return playerDelta + counterpartDelta - 2 * (player.costByPartner.get(counterpart) ?? 0);
}

function calculateGenderDelta(move: Move): number {
  const playerCounts = move.player.genderCounts;
  const counterpartCounts = move.counterpart?.genderCounts;
  if (playerCounts === counterpartCounts) return 0;
  return (
    (playerCounts ? calculateSquareSumDelta(playerCounts, 1, move) : 0) +
    (counterpartCounts ? calculateSquareSumDelta(counterpartCounts, -1, move) : 0)
  );
}

function calculateStrengthDelta(move: Move, state: SearchState): number {
  return calculateSquareSumDelta(state.strengthSums, move.player.strength - (move.counterpart?.strength ?? 0), move);
}

/**
 * The change in the sum of the squared `totals` when `amount` goes from the source team to the target team.
 * Unlike the spread, this sum falls whenever any two teams become more even.
 */
function calculateSquareSumDelta(totals: TeamTotals, amount: number, { sourceIndex, targetIndex }: Move): number {
  return 2 * amount * (totals[targetIndex] - totals[sourceIndex] + amount);
}

function calculateSharedKeyDelta({ player, counterpart, sourceIndex, targetIndex }: Move): number {
  const counterpartKeyCounts = counterpart?.keyCounts ?? [];
  let delta = 0;
  // A key that both players hold keeps its count in both teams.
  for (const counts of player.keyCounts) {
    if (!counterpartKeyCounts.includes(counts)) delta += counts[targetIndex] - (counts[sourceIndex] - 1);
  }
  for (const counts of counterpartKeyCounts) {
    if (!player.keyCounts.includes(counts)) delta += counts[sourceIndex] - (counts[targetIndex] - 1);
  }
  return delta;
}
