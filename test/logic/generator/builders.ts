import times from 'lodash/times';
import uniqueId from 'lodash/uniqueId';

import type { Criteria, GeneratorPlayer, GeneratorRule } from '@/lib/generator/types';

export const NO_CRITERIA: Criteria = { balanceGender: false, respectCompatibility: false, balanceStrength: false };

export const ALL_CRITERIA: Criteria = {
  balanceGender: true,
  respectCompatibility: true,
  balanceStrength: true,
  avoidRepeatedPairs: true,
};

export function buildPlayer(id: string, overrides: Partial<GeneratorPlayer> = {}): GeneratorPlayer {
  return { id, gender: 'unset', strength: 3, ...overrides };
}

/** The ids are p0, p1 and so on. */
export function buildPlayers(
  count: number,
  getOverrides?: (index: number) => Partial<GeneratorPlayer>,
): GeneratorPlayer[] {
  return times(count, (index) => buildPlayer(`p${index}`, getOverrides?.(index)));
}

/** Builds one player for each value of `field` in `valuesByTeam`. */
export function buildTeams<F extends keyof GeneratorPlayer>(
  field: F,
  valuesByTeam: GeneratorPlayer[F][][],
): GeneratorPlayer[][] {
  return valuesByTeam.map((values) => values.map((value) => buildPlayer(uniqueId('member'), { [field]: value })));
}

export function buildRule(kind: GeneratorRule['kind'], playerAId: string, playerBId: string): GeneratorRule {
  return { playerAId, playerBId, kind };
}

export function buildTogetherChain(players: GeneratorPlayer[]): GeneratorRule[] {
  return players.slice(1).map((player, index) => buildRule('together', players[index].id, player.id));
}

/** Returns the players of `teams`, each with a new key that their team-mates share. */
export function appendTeamKeys(teams: GeneratorPlayer[][]): GeneratorPlayer[] {
  return teams.flatMap((team) => {
    const key = uniqueId('team');
    return team.map((player) => ({ ...player, previousTeamKeys: [...(player.previousTeamKeys ?? []), key] }));
  });
}
