import sumBy from 'lodash/sumBy';

import type { Problem } from '../applyCriteria';
import { findContradictions, findTogetherUnits } from '../rules';
import { calculateGenderSpreadBound, calculateSpread, calculateStrengthSpreadBound } from '../spread';
import type { GeneratorRule } from '../types';
import type { SearchState } from './state';

/** The objective, compared field by field in this order. Lower is better. */
export type Quality = { ruleCost: number; genderSpread: number; strengthSpread: number; sharedKeyCount: number };

/** Negative if `first` is better than `second`, and 0 if they are equal. */
export function compareQuality(first: Quality, second: Quality): number {
  return (
    first.ruleCost - second.ruleCost ||
    first.genderSpread - second.genderSpread ||
    first.strengthSpread - second.strengthSpread ||
    first.sharedKeyCount - second.sharedKeyCount
  );
}

export function measureQuality(state: SearchState): Quality {
  return {
    ruleCost: state.ruleCost,
    genderSpread: sumBy(state.genderCounts, calculateSpread),
    strengthSpread: calculateSpread(state.strengthSums),
    sharedKeyCount: state.sharedKeyCount,
  };
}

/** Returns a quality that no assignment with `teamSizes` can beat. It is not always reachable. */
export function calculateQualityBound({ players, rules }: Problem, teamSizes: number[]): Quality {
  return {
    ruleCost: calculateViolationBound(rules, Math.max(...teamSizes)),
    genderSpread: calculateGenderSpreadBound(players, teamSizes),
    strengthSpread: calculateStrengthSpreadBound(players, teamSizes),
    sharedKeyCount: 0,
  };
}

/** A together unit violates a rule for each extra team that it needs, and at least one if it holds an apart pair. */
function calculateViolationBound(rules: GeneratorRule[], largestTeamSize: number): number {
  const contradictedIds = new Set(findContradictions(rules).map((rule) => rule.playerAId));
  return sumBy(findTogetherUnits(rules), (unit) => {
    const extraTeamCount = Math.ceil(unit.length / largestTeamSize) - 1;
    return Math.max(extraTeamCount, unit.some((playerId) => contradictedIds.has(playerId)) ? 1 : 0);
  });
}
