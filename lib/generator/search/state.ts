import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { Problem } from '../applyCriteria';
import { BALANCED_GENDERS } from '../genders';
import type { GeneratorRule } from '../types';

export const UNASSIGNED = -1;

/** One number for each team, by team index. */
export type TeamTotals = number[];

export type SearchPlayer = {
  teamIndex: number;
  isMovable: boolean;
  strength: number;
  /** The players of this player's gender in each team. Undefined if the gender is unset. */
  genderCounts: TeamTotals | undefined;
  /** For each of this player's previous team keys, its holders in each team. Holders share the array. */
  keyCounts: TeamTotals[];
  /** The cost of sharing a team with each rule partner: positive for apart, negative for together. */
  costByPartner: Map<SearchPlayer, number>;
  /** The sum of `costByPartner` over the partners in each team. */
  ruleCosts: TeamTotals;
};

export type SearchRule = { playerA: SearchPlayer; playerB: SearchPlayer; kind: GeneratorRule['kind']; weight: number };

/** An assignment with running totals, which `assignPlayer` keeps current. */
export type SearchState = {
  players: SearchPlayer[];
  movablePlayers: SearchPlayer[];
  movablePlayersByTeam: SearchPlayer[][];
  rules: SearchRule[];
  /** The sum of the weights of the violated rules. */
  ruleCost: number;
  teamSizes: TeamTotals;
  /** In the order of `BALANCED_GENDERS`. */
  genderCounts: TeamTotals[];
  strengthSums: TeamTotals;
  /** The keys that team-mates share, summed over all pairs of team-mates. */
  sharedKeyCount: number;
};

type SearchOptions = {
  teamCount: number;
  /** The starting team index of each player, or `UNASSIGNED`. */
  teamIndexes: number[];
  /** The first `fixedPlayerCount` players never move. */
  fixedPlayerCount?: number;
  /** The cost of violating a together rule. An apart rule costs 1. */
  togetherWeight?: number;
};

export function createSearchState(problem: Problem, options: SearchOptions): SearchState {
  const { teamCount, teamIndexes, fixedPlayerCount = 0, togetherWeight = 1 } = options;
  const zeroTotals = Array.from({ length: teamCount }, () => 0);
  const createTotals = (): TeamTotals => zeroTotals.slice();
  const getKeyCounts = memoize<(key: string) => TeamTotals>(createTotals);
  const countsByGender = new Map(BALANCED_GENDERS.map((gender) => [gender, createTotals()]));

  const players = problem.players.map<SearchPlayer>((player, index) => ({
    teamIndex: UNASSIGNED,
    isMovable: index >= fixedPlayerCount,
    strength: player.strength,
    genderCounts: countsByGender.get(player.gender),
    keyCounts: player.previousTeamKeys.map((key) => getKeyCounts(key)),
    costByPartner: new Map(),
    ruleCosts: createTotals(),
  }));

  const playerById = Object.fromEntries(problem.players.map(({ id }, index) => [id, players[index]]));
  const rules = problem.rules.map<SearchRule>(({ playerAId, playerBId, kind }) => ({
    playerA: playerById[playerAId],
    playerB: playerById[playerBId],
    kind,
    weight: kind === 'together' ? togetherWeight : 1,
  }));
  rules.forEach(linkPartners);

  const state: SearchState = {
    players,
    movablePlayers: players.slice(fixedPlayerCount),
    movablePlayersByTeam: zeroTotals.map(() => []),
    rules,
    // No player has a team yet, so no together rule is kept.
    ruleCost: sumBy(rules, (rule) => (rule.kind === 'together' ? rule.weight : 0)),
    teamSizes: createTotals(),
    genderCounts: [...countsByGender.values()],
    strengthSums: createTotals(),
    sharedKeyCount: 0,
  };
  setTeamIndexes(state, teamIndexes);
  return state;
}

export function getTeamIndexes(state: SearchState): number[] {
  return state.players.map((player) => player.teamIndex);
}

export function setTeamIndexes(state: SearchState, teamIndexes: number[]): void {
  state.players.forEach((player, index) => assignPlayer(state, player, teamIndexes[index]));
}

export function assignPlayer(state: SearchState, player: SearchPlayer, teamIndex: number): void {
  if (player.teamIndex === teamIndex) return;
  if (player.teamIndex !== UNASSIGNED) {
    const members = state.movablePlayersByTeam[player.teamIndex];
    members.splice(members.indexOf(player), 1);
    updateTotals(state, player, -1);
  }
  player.teamIndex = teamIndex;
  if (player.isMovable) state.movablePlayersByTeam[teamIndex].push(player);
  updateTotals(state, player, 1);
}

function linkPartners({ playerA, playerB, kind, weight }: SearchRule): void {
  const cost = (playerA.costByPartner.get(playerB) ?? 0) + (kind === 'apart' ? weight : -weight);
  playerA.costByPartner.set(playerB, cost);
  playerB.costByPartner.set(playerA, cost);
}

/** Adds `player` to the totals of their team (`sign` 1) or subtracts them (`sign` -1). */
function updateTotals(state: SearchState, player: SearchPlayer, sign: 1 | -1): void {
  const { teamIndex } = player;
  state.teamSizes[teamIndex] += sign;
  state.strengthSums[teamIndex] += sign * player.strength;
  if (player.genderCounts) player.genderCounts[teamIndex] += sign;
  state.ruleCost += sign * player.ruleCosts[teamIndex];
  player.costByPartner.forEach((cost, partner) => {
    partner.ruleCosts[teamIndex] += sign * cost;
  });
  player.keyCounts.forEach((holderCounts) => {
    const otherHolderCount = sign === 1 ? holderCounts[teamIndex] : holderCounts[teamIndex] - 1;
    state.sharedKeyCount += sign * otherHolderCount;
    holderCounts[teamIndex] += sign;
  });
}
