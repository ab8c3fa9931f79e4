import memoize from 'lodash/memoize';

import type { Problem } from '../applyCriteria';
import { BALANCED_GENDERS } from '../genders';
import { isRuleViolated } from '../rules';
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
  rules: SearchRule[];
  /** The sum of `sameTeamCost` over the rules with each partner. */
  costByPartner: Map<SearchPlayer, number>;
  /** The sum of `costByPartner` over the partners in each team. */
  ruleCosts: TeamTotals;
};

type SearchRule = {
  playerA: SearchPlayer;
  playerB: SearchPlayer;
  kind: GeneratorRule['kind'];
  /** What the pair adds to `ruleCost` by sharing a team: positive for apart, negative for together. */
  sameTeamCost: number;
};

/** An assignment with running totals, which `assignPlayer` keeps current. */
export type SearchState = {
  players: SearchPlayer[];
  movablePlayers: SearchPlayer[];
  movablePlayersByTeam: SearchPlayer[][];
  violatedRules: Set<SearchRule>;
  /** The number of violated rules, with a together rule counting `togetherWeight`. */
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
    rules: [],
    costByPartner: new Map(),
    ruleCosts: createTotals(),
  }));

  const playerById = Object.fromEntries(problem.players.map(({ id }, index) => [id, players[index]]));
  const rules = problem.rules.map<SearchRule>(({ playerAId, playerBId, kind }) => ({
    playerA: playerById[playerAId],
    playerB: playerById[playerBId],
    kind,
    sameTeamCost: kind === 'apart' ? 1 : -togetherWeight,
  }));
  rules.forEach(linkPartners);

  // No player has a team yet, so exactly the together rules are violated.
  const violatedRules = new Set(rules.filter((rule) => rule.kind === 'together'));
  const state: SearchState = {
    players,
    movablePlayers: players.slice(fixedPlayerCount),
    movablePlayersByTeam: zeroTotals.map(() => []),
    violatedRules,
    ruleCost: violatedRules.size * togetherWeight,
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

function linkPartners(rule: SearchRule): void {
  const { playerA, playerB } = rule;
  playerA.rules.push(rule);
  playerB.rules.push(rule);
  const cost = (playerA.costByPartner.get(playerB) ?? 0) + rule.sameTeamCost;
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
  player.rules.forEach((rule) => {
    const partner = rule.playerA === player ? rule.playerB : rule.playerA;
    partner.ruleCosts[teamIndex] += sign * rule.sameTeamCost;
    if (partner.teamIndex !== teamIndex) return;
    if (isRuleViolated(rule.kind, sign === 1)) state.violatedRules.add(rule);
    else state.violatedRules.delete(rule);
  });
  player.keyCounts.forEach((holderCounts) => {
    const otherHolderCount = sign === 1 ? holderCounts[teamIndex] : holderCounts[teamIndex] - 1;
    state.sharedKeyCount += sign * otherHolderCount;
    holderCounts[teamIndex] += sign;
  });
}
