import type { Problem } from '../applyCriteria';
import { applyMove, calculateFairnessDelta, calculateOverallDelta, type DeltaFunction } from './moves';
import { chooseNeighbourhood, proposeMove } from './neighbourhoods';
import { calculateQualityBound, compareQuality, measureQuality, type Quality } from './quality';
import { getTeamIndexes, setTeamIndexes, type SearchState } from './state';

const MAX_STEP_COUNT = 6000;
const PROPOSALS_PER_STEP = 12;
const STALL_STEPS_PER_PLAYER = 1;
const PERTURBATION_MOVE_COUNT = 3;

/** Leaves `state` at the best assignment that a bounded local search finds. Every player must have a team. */
export function improveAssignment(state: SearchState, problem: Problem): void {
  const bound = calculateQualityBound(problem, state.teamSizes);
  runSearch(state, calculateFairnessDelta, { ...bound, sharedKeyCount: Infinity });
  // A search never ends worse than it starts, so avoiding repeated pairs cannot cost fairness.
  if (state.sharedKeyCount > 0) {
    runSearch(state, calculateOverallDelta, { ...measureQuality(state), sharedKeyCount: 0 });
  }
}

function runSearch(state: SearchState, calculateDelta: DeltaFunction, targetQuality: Quality): void {
  const stallLimit = STALL_STEPS_PER_PLAYER * state.movablePlayers.length;
  let best = { quality: measureQuality(state), teamIndexes: getTeamIndexes(state) };
  let stallCount = 0;

  for (let step = 0; step < MAX_STEP_COUNT && compareQuality(best.quality, targetQuality) > 0; step++) {
    const neighbourhood = chooseNeighbourhood(state);
    let bestMove;
    let bestDelta = Infinity;
    for (let index = 0; index < PROPOSALS_PER_STEP && bestDelta >= 0; index++) {
      const move = proposeMove(neighbourhood, state);
      const delta = move ? calculateDelta(move, state) : Infinity;
      if (delta < bestDelta) {
        bestMove = move;
        bestDelta = delta;
      }
    }
    if (bestMove && bestDelta <= 0) {
      applyMove(bestMove, state);
      const quality = measureQuality(state);
      if (compareQuality(quality, best.quality) < 0) best = { quality, teamIndexes: getTeamIndexes(state) };
    }
    stallCount = bestDelta < 0 ? 0 : stallCount + 1;
    if (stallCount >= stallLimit) {
      perturbAssignment(state);
      stallCount = 0;
    }
  }
  setTeamIndexes(state, best.teamIndexes);
}

function perturbAssignment(state: SearchState): void {
  for (let index = 0; index < PERTURBATION_MOVE_COUNT; index++) {
    const move = proposeMove({ players: state.movablePlayers }, state);
    if (move) applyMove(move, state);
  }
}
