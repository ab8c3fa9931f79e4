import type { CompatibilityRule, Player } from '@/lib/api/types';
import { findContradictions } from '@/lib/generator/rules';
import { translateMessage } from '@/lib/i18n';

export type DescribedRule = CompatibilityRule & {
  /** "Ann and Ben". */
  name: string;
  /** True for an apart rule whose players are joined by a chain of together rules. */
  isContradicted: boolean;
};

/** Each pair's names keep the order of `players`. A rule whose player is not among them is left out. */
export function describeRules(rules: CompatibilityRule[], players: Player[]): DescribedRule[] {
  const indexByPlayerId = new Map(players.map((player, index) => [player.id, index]));
  const contradictedRules = new Set(findContradictions(rules));
  return rules.flatMap((rule) => {
    const indexA = indexByPlayerId.get(rule.playerAId);
    const indexB = indexByPlayerId.get(rule.playerBId);
    if (indexA === undefined || indexB === undefined) return [];
    const name = translateMessage('rules.pairNames', {
      first: players[Math.min(indexA, indexB)].name,
      second: players[Math.max(indexA, indexB)].name,
    });
    return [{ ...rule, name, isContradicted: contradictedRules.has(rule) }];
  });
}
