import type { Problem } from '../applyCriteria';
import {
  applyMove,
  calculateFairnessDelta,
  calculateOverallDelta,
  calculateRuleDelta,
  type DeltaFunction,
  type Move,
} from './moves';
import { applyRandomMoves, chooseNeighbourhood, proposeMove } from './neighbourhoods';
import { calculateQualityBound, compareQuality, measureQuality, type Quality } from './quality';
import { getTeamIndexes, setTeamIndexes, type SearchState } from './state';

// The limits count steps, not time, so a slow phone gets teams as fair as a fast one.
const MAX_RULE_STEPS = 1500;
const MAX_FAIRNESS_STEPS = 6000;
const MAX_REPEATED_PAIR_STEPS = 2500;
/** Shortens each phase when only a few players can move. */
const MAX_STEPS_PER_PLAYER = 300;

const PROPOSALS_PER_STEP = 16;
const PERTURBATION_MOVE_COUNT = 2;

type Phase = { calculateDelta: DeltaFunction; targetQuality: Quality; maxSteps: number };

/**
 * Leaves `state` at the best assignment that a bounded local search finds. Every player must have a team.
 * No phase ends worse than it starts, so a later criterion never costs an earlier one.
 */
export function improveAssignment(state: SearchState, problem: Problem): void {
  const bound = calculateQualityBound(problem, state.teamSizes);
  // Rules come first on their own, because balancing rejects the rule-neutral moves that dense rules need.
  runPhase(state, {
    calculateDelta: calculateRuleDelta,
    targetQuality: { ...bound, genderSpread: Infinity },
    maxSteps: MAX_RULE_STEPS,
  });
  runPhase(state, {
    calculateDelta: calculateFairnessDelta,
    targetQuality: { ...bound, sharedKeyCount: Infinity },
    maxSteps: MAX_FAIRNESS_STEPS,
  });
  runPhase(state, {
    calculateDelta: calculateOverallDelta,
    targetQuality: { ...measureQuality(state), sharedKeyCount: 0 },
    maxSteps: MAX_REPEATED_PAIR_STEPS,
  });
}

function runPhase(state: SearchState, { calculateDelta, targetQuality, maxSteps }: Phase): void {
  const playerCount = state.movablePlayers.length;
  const stepLimit = Math.min(maxSteps, MAX_STEPS_PER_PLAYER * playerCount);
  let best = { quality: measureQuality(state), teamIndexes: getTeamIndexes(state) };
  let stalledStepCount = 0;

  for (let step = 0; step < stepLimit && compareQuality(best.quality, targetQuality) > 0; step++) {
    const { move, delta } = selectMove(state, calculateDelta);
    if (move && delta <= 0) {
      applyMove(move, state);
      const quality = measureQuality(state);
      if (compareQuality(quality, best.quality) < 0) best = { quality, teamIndexes: getTeamIndexes(state) };
    }

    // One step a player without an improvement indicates a local minimum.
    stalledStepCount = delta < 0 ? 0 : stalledStepCount + 1;
    if (stalledStepCount > playerCount) {
      applyRandomMoves(state, PERTURBATION_MOVE_COUNT);
      stalledStepCount = 0;
    }
  }
  setTeamIndexes(state, best.teamIndexes);
}

/** Samples one neighbourhood and returns its first improving move, or else the best that was sampled. */
function selectMove(state: SearchState, calculateDelta: DeltaFunction): { move?: Move; delta: number } {
  const neighbourhood = chooseNeighbourhood(state);
  let best: { move?: Move; delta: number } = { delta: Infinity };
  for (let index = 0; index < PROPOSALS_PER_STEP && best.delta >= 0; index++) {
    const move = proposeMove(neighbourhood, state);
    const delta = move ? calculateDelta(move, state) : Infinity;
    if (delta < best.delta) best = { move, delta };
  }
  return best;
}
