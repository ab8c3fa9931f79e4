import shuffle from 'lodash/shuffle';

import { MAX_TEAM_COUNT } from '@/lib/limits';

import { applyCriteria } from './applyCriteria';
import { dealPlayers } from './dealPlayers';
import { improveAssignment } from './search/improveAssignment';
import { applyRandomMoves } from './search/neighbourhoods';
import { createSearchState, getTeamIndexes } from './search/state';
import { validateTeamCount } from './teamCount';
import type { Criteria, GeneratorPlayer, GeneratorRule } from './types';

/** Without these moves, a deal that is already optimal would give the same teams on every call. */
const INITIAL_RANDOM_MOVE_COUNT = 4;

type GeneratorInput<P extends GeneratorPlayer> = {
  /** The active players. */
  players: P[];
  /** A rule that names a player outside `players` is ignored. */
  rules: GeneratorRule[];
  teamCount: number;
  criteria: Criteria;
  /** Keeps every together unit whole, even if team sizes then differ by more than one. */
  allowUnevenSizes?: boolean;
};

/** Splits `players` into `teamCount` teams, at random among the fairest that it finds. See docs/generator.md. */
export function generateTeams<P extends GeneratorPlayer>(input: GeneratorInput<P>): P[][] {
  const { players, teamCount, criteria } = input;
  if (!Number.isInteger(teamCount) || validateTeamCount(teamCount, players.length) !== null) {
    throw new RangeError(
      `teamCount must be an integer between 1 and ${MAX_TEAM_COUNT} and at most players.length (${players.length}), ` +
        `received ${teamCount}`,
    );
  }

  const hasCriteria = Object.values(criteria).includes(true);
  const teamIndexes = hasCriteria ? findFairTeamIndexes(input) : shuffle(players.map((_, index) => index % teamCount));

  const teams = Array.from({ length: teamCount }, (): P[] => []);
  players.forEach((player, index) => teams[teamIndexes[index]].push(player));
  // Dealing gives the first teams the extra players and the strongest ones.
  return shuffle(teams);
}

function findFairTeamIndexes(input: GeneratorInput<GeneratorPlayer>): number[] {
  const { players, rules, teamCount, criteria, allowUnevenSizes = false } = input;
  const problem = applyCriteria(players, rules, criteria);
  const state = createSearchState(problem, {
    teamCount,
    teamIndexes: dealPlayers(problem, teamCount, allowUnevenSizes),
    // Units that were dealt whole stay whole if one together rule outweighs all the apart rules.
    togetherWeight: allowUnevenSizes ? problem.rules.length : 1,
  });
  applyRandomMoves(state, INITIAL_RANDOM_MOVE_COUNT, { maxRuleDelta: 0 });
  improveAssignment(state, problem);
  return getTeamIndexes(state);
}
