import { applyMove, calculateRuleDelta, type Move } from './moves';
import type { SearchPlayer, SearchState } from './state';

/** The moves of one of `players` to team `targetIndex`, or to any other team if that is undefined. */
type Neighbourhood = { players: SearchPlayer[]; targetIndex?: number };

const RULE_FOCUS_PROBABILITY = 0.4;
const BALANCE_FOCUS_PROBABILITY = 0.3;

/** In a large group a uniformly random move seldom touches a defect, so some neighbourhoods focus on one. */
export function chooseNeighbourhood(state: SearchState): Neighbourhood {
  if (state.ruleCost > 0 && Math.random() < RULE_FOCUS_PROBABILITY) return focusOnViolation(state);
  if (Math.random() < BALANCE_FOCUS_PROBABILITY) return focusOnImbalance(state);
  return { players: state.movablePlayers };
}

/** Returns a random move that keeps the set of team sizes, or undefined if the draw gives none. */
export function proposeMove(neighbourhood: Neighbourhood, state: SearchState): Move | undefined {
  if (neighbourhood.players.length === 0) return undefined;
  const player = pickRandomItem(neighbourhood.players);
  const sourceIndex = player.teamIndex;
  const targetIndex = neighbourhood.targetIndex ?? pickOtherIndex(state.teamSizes.length, sourceIndex);
  if (targetIndex === sourceIndex) return undefined;

  // A team with one player fewer has a vacancy, which is drawn like a member and gives a move without a counterpart.
  const members = state.movablePlayersByTeam[targetIndex];
  const hasVacancy = state.teamSizes[targetIndex] === state.teamSizes[sourceIndex] - 1;
  const slotCount = hasVacancy ? members.length + 1 : members.length;
  if (slotCount === 0) return undefined;
  return { player, counterpart: members[pickRandomIndex(slotCount)], sourceIndex, targetIndex };
}

/** Draws `moveCount` random moves and applies those that raise the rule cost by at most `maxRuleDelta`. */
export function applyRandomMoves(state: SearchState, moveCount: number, { maxRuleDelta = Infinity } = {}): void {
  for (let index = 0; index < moveCount; index++) {
    const move = proposeMove({ players: state.movablePlayers }, state);
    if (move && calculateRuleDelta(move) <= maxRuleDelta) applyMove(move, state);
  }
}

/** Moves one player of a violated rule: to the partner's team for together, to any team for apart. */
function focusOnViolation(state: SearchState): Neighbourhood {
  const { playerA, playerB, kind } = pickRandomItem([...state.violatedRules]);
  const [player, partner] = Math.random() < 0.5 ? [playerA, playerB] : [playerB, playerA];
  return {
    players: player.isMovable ? [player] : [],
    targetIndex: kind === 'together' ? partner.teamIndex : undefined,
  };
}

/** Moves players between the teams with the highest and the lowest total of one gender or of strength. */
function focusOnImbalance(state: SearchState): Neighbourhood {
  const totals = pickRandomItem([...state.genderCounts, state.strengthSums]);
  return {
    players: state.movablePlayersByTeam[totals.indexOf(Math.max(...totals))],
    targetIndex: totals.indexOf(Math.min(...totals)),
  };
}

function pickRandomIndex(length: number): number {
  return Math.floor(Math.random() * length);
}

/** Returns `excludedIndex` only if `length` is 1. */
function pickOtherIndex(length: number, excludedIndex: number): number {
  return (excludedIndex + 1 + pickRandomIndex(length - 1)) % length;
}

function pickRandomItem<T>(items: T[]): T {
  return items[pickRandomIndex(items.length)];
}
