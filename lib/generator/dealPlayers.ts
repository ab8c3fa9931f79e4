import orderBy from 'lodash/orderBy';
import shuffle from 'lodash/shuffle';

import type { Problem } from './applyCriteria';
import { findTogetherUnits } from './rules';
import { calculateTeamSizes } from './teamCount';

/**
 * Returns a starting team index for each player: together units first, then each gender in turn from strongest to
 * weakest, in snake order. A unit that does not fit continues in the next team, unless `allowUnevenSizes` is set.
 */
export function dealPlayers(problem: Problem, teamCount: number, allowUnevenSizes: boolean): number[] {
  const teams = calculateTeamSizes(problem.players.length, teamCount)
    .flatMap((entry) => new Array<number>(entry.teamCount).fill(allowUnevenSizes ? Infinity : entry.size))
    .map((capacity, index) => ({ index, capacity, size: 0 }));

  const teamIndexes = new Array<number>(problem.players.length);
  for (const unit of listUnitsInDealOrder(problem)) {
    let team = findNextTeam(teams);
    for (const playerIndex of unit) {
      if (team.size === team.capacity) team = findNextTeam(teams);
      teamIndexes[playerIndex] = team.index;
      team.size++;
    }
  }
  return teamIndexes;
}

/** Returns the player indexes of each unit. A player without a together rule is a unit of one. */
function listUnitsInDealOrder({ players, rules }: Problem): number[][] {
  const indexById = Object.fromEntries(players.map((player, index) => [player.id, index]));
  const togetherUnits = findTogetherUnits(rules).map((unit) => unit.map((playerId) => indexById[playerId]));
  const joinedIndexes = new Set(togetherUnits.flat());
  const singleUnits = players.map((_, index) => [index]).filter(([index]) => !joinedIndexes.has(index));
  // The sort is stable, so the shuffle breaks its ties at random.
  return orderBy(
    shuffle([...togetherUnits, ...singleUnits]),
    [(unit) => unit.length, (unit) => players[unit[0]].gender, (unit) => players[unit[0]].strength],
    ['desc', 'asc', 'desc'],
  );
}

type DealTeam = { index: number; capacity: number; size: number };

/** Returns the smallest team with room. Ties go to the first team at even sizes and the last at odd: snake order. */
function findNextTeam(teams: DealTeam[]): DealTeam {
  return teams.reduce((nextTeam, team) => {
    if (team.size === team.capacity) return nextTeam;
    if (nextTeam.size === nextTeam.capacity || team.size < nextTeam.size) return team;
    return team.size === nextTeam.size && team.size % 2 === 1 ? team : nextTeam;
  });
}
