import sortBy from 'lodash/sortBy';

import type { GeneratorRule } from './types';

/** Returns the rules whose two players are both keys of `valueByPlayerId`. */
export function findApplicableRules<R extends GeneratorRule>(rules: R[], valueByPlayerId: Map<string, unknown>): R[] {
  return rules.filter(
    ({ playerAId, playerBId }) =>
      playerAId !== playerBId && valueByPlayerId.has(playerAId) && valueByPlayerId.has(playerBId),
  );
}

export function isRuleViolated(kind: GeneratorRule['kind'], isSameTeam: boolean): boolean {
  return kind === 'apart' ? isSameTeam : !isSameTeam;
}

/** A rule with a player who is not in `teamIdByPlayerId` is not violated. */
export function findViolatedRules<R extends GeneratorRule>(
  rules: R[],
  teamIdByPlayerId: Map<string, string | number>,
): R[] {
  return findApplicableRules(rules, teamIdByPlayerId).filter((rule) =>
    isRuleViolated(rule.kind, teamIdByPlayerId.get(rule.playerAId) === teamIdByPlayerId.get(rule.playerBId)),
  );
}

/** Returns the apart rules whose players are joined by a chain of together rules. */
export function findContradictions<R extends GeneratorRule>(rules: R[]): R[] {
  const unitIndexByPlayerId = new Map(
    findTogetherUnits(rules).flatMap((unit, unitIndex) => unit.map((playerId) => [playerId, unitIndex] as const)),
  );
  // With each unit as a team of its own, only the apart rules inside a unit are violated.
  return findViolatedRules(rules, unitIndexByPlayerId);
}

/**
 * Returns the player ids of each unit: two or more players joined by a chain of together rules.
 * The ids are in depth-first order, so cutting a unit into consecutive slices violates few rules.
 */
export function findTogetherUnits(rules: GeneratorRule[]): string[][] {
  const partnerIdsByPlayerId = new Map<string, Set<string>>();
  for (const { playerAId, playerBId, kind } of rules) {
    if (kind !== 'together') continue;
    partnerIdsByPlayerId.set(playerAId, (partnerIdsByPlayerId.get(playerAId) ?? new Set<string>()).add(playerBId));
    partnerIdsByPlayerId.set(playerBId, (partnerIdsByPlayerId.get(playerBId) ?? new Set<string>()).add(playerAId));
  }

  const units: string[][] = [];
  const visitedIds = new Set<string>();
  // Fewest partners first, so that a chain is traversed from one end.
  for (const [firstId] of sortBy([...partnerIdsByPlayerId], ([, partnerIds]) => partnerIds.size)) {
    const unit: string[] = [];
    const stack = [firstId];
    for (let playerId = stack.pop(); playerId !== undefined; playerId = stack.pop()) {
      if (visitedIds.has(playerId)) continue;
      visitedIds.add(playerId);
      unit.push(playerId);
      stack.push(...(partnerIdsByPlayerId.get(playerId) ?? []));
    }
    if (unit.length > 0) units.push(unit);
  }
  return units;
}
