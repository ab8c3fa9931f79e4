import orderBy from 'lodash/orderBy';
import shuffle from 'lodash/shuffle';

import { applyCriteria } from './applyCriteria';
import { improveAssignment } from './search/improveAssignment';
import { assignPlayer, createSearchState, UNASSIGNED, type SearchPlayer, type SearchState } from './search/state';
import type { Criteria, GeneratorPlayer, GeneratorRule } from './types';

type LatecomerInput<P extends GeneratorPlayer> = {
  teams: P[][];
  latecomers: P[];
  rules: GeneratorRule[];
  criteria: Criteria;
};

/** Returns the index in `teams` for each of `latecomers`. The smallest teams fill first, and nobody else moves. */
export function assignLatecomers<P extends GeneratorPlayer>(input: LatecomerInput<P>): number[] {
  const { teams, latecomers, rules, criteria } = input;
  if (latecomers.length === 0) return [];
  if (teams.length === 0) {
    throw new RangeError(`teams must not be empty when latecomers.length is ${latecomers.length}`);
  }

  const members = teams.flat();
  const memberTeamIndexes = teams.flatMap((team, teamIndex) => team.map(() => teamIndex));
  const problem = applyCriteria([...members, ...latecomers], rules, criteria);
  const state = createSearchState(problem, {
    teamCount: teams.length,
    teamIndexes: [...memberTeamIndexes, ...latecomers.map(() => UNASSIGNED)],
    fixedPlayerCount: members.length,
  });

  const candidateIndexes = shuffle([...teams.keys()]);
  for (const player of orderBy(shuffle(state.movablePlayers), 'strength', 'desc')) {
    assignPlayer(state, player, findBestTeamIndex(state, player, candidateIndexes));
  }
  // An early latecomer may have taken the team that a later one needed.
  improveAssignment(state, problem);
  return state.movablePlayers.map((player) => player.teamIndex);
}

/** Compares teams by size, then rules, gender and strength. A tie goes to the earlier of `candidateIndexes`. */
function findBestTeamIndex(state: SearchState, player: SearchPlayer, candidateIndexes: number[]): number {
  const { teamSizes, strengthSums } = state;
  const { ruleCosts, genderCounts } = player;
  return candidateIndexes.reduce((bestIndex, index) => {
    const difference =
      teamSizes[index] - teamSizes[bestIndex] ||
      ruleCosts[index] - ruleCosts[bestIndex] ||
      (genderCounts ? genderCounts[index] - genderCounts[bestIndex] : 0) ||
      strengthSums[index] - strengthSums[bestIndex];
    return difference < 0 ? index : bestIndex;
  });
}
