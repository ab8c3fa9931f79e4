import sumBy from 'lodash/sumBy';

import { BALANCED_GENDERS } from './genders';
import { countRepeatedPairs } from './repeatedPairs';
import { findApplicableRules, findViolatedRules } from './rules';
import { calculateGenderSpreadBound, calculateSpread, calculateStrengthSpreadBound } from './spread';
import type { GeneratorPlayer, GeneratorRule } from './types';

export type TeamEvaluation<R extends GeneratorRule> = {
  /** The number of rules whose two players are both in a team. */
  applicableRuleCount: number;
  violatedRules: R[];
  /** The largest minus the smallest count in a team, summed over female, male and other. */
  genderSpread: number;
  /** The largest minus the smallest sum of a team's strengths. */
  strengthSpread: number;
  /** The pairs of team-mates who share a previous team key. A pair counts once. */
  repeatedPairCount: number;
  /** Whether `genderSpread` is at its arithmetic lower bound for these players and team sizes. */
  isGenderBalanced: boolean;
  /** Whether `strengthSpread` is at its arithmetic lower bound for these players and team sizes. */
  isStrengthBalanced: boolean;
};

/** Measures `teams` against every criterion. Their sizes may be uneven. */
export function evaluateTeams<P extends GeneratorPlayer, R extends GeneratorRule>(input: {
  teams: P[][];
  rules: R[];
}): TeamEvaluation<R> {
  const { teams, rules } = input;
  const players = teams.flat();
  const teamSizes = teams.map((team) => team.length);
  const teamIndexByPlayerId = new Map(
    teams.flatMap((team, teamIndex) => team.map((player) => [player.id, teamIndex] as const)),
  );
  const genderSpread = sumBy(BALANCED_GENDERS, (gender) =>
    calculateSpread(teams.map((team) => team.filter((player) => player.gender === gender).length)),
  );
  const strengthSpread = calculateSpread(teams.map((team) => sumBy(team, (player) => player.strength)));

  return {
    applicableRuleCount: findApplicableRules(rules, teamIndexByPlayerId).length,
    violatedRules: findViolatedRules(rules, teamIndexByPlayerId),
    genderSpread,
    strengthSpread,
    repeatedPairCount: sumBy(teams, countRepeatedPairs),
    isGenderBalanced: genderSpread <= calculateGenderSpreadBound(players, teamSizes),
    isStrengthBalanced: strengthSpread <= calculateStrengthSpreadBound(players, teamSizes),
  };
}
