import { findContradictions, findViolatedRules } from '@/lib/generator/rules';

import { buildPlayers, buildRule, buildTogetherChain } from './builders';

describe('findViolatedRules', () => {
  const teamIdByPlayerId = new Map(Object.entries({ player: 0, teammate: 0, opponent: 1 }));

  it.each([
    ['apart', 'teammate', true],
    ['apart', 'opponent', false],
    ['apart', 'unassigned', false],
    ['together', 'teammate', false],
    ['together', 'opponent', true],
    ['together', 'unassigned', false],
  ] as const)('reports the %s rule with the %s player as violated: %s', (kind, partnerId, isViolated) => {
    const rule = buildRule(kind, 'player', partnerId);

    expect(findViolatedRules([rule], teamIdByPlayerId)).toEqual(isViolated ? [rule] : []);
  });

  it('does not treat two unassigned players as team-mates', () => {
    expect(findViolatedRules([buildRule('apart', 'a', 'b')], teamIdByPlayerId)).toEqual([]);
  });
});

describe('findContradictions', () => {
  it.each([2, 3, 5000])('finds an apart rule between the ends of a chain of %i players', (playerCount) => {
    const apartRule = buildRule('apart', 'p0', `p${playerCount - 1}`);

    expect(findContradictions([apartRule, ...buildTogetherChain(buildPlayers(playerCount))])).toEqual([apartRule]);
  });

  it('accepts an apart rule between two chains', () => {
    const rules = [buildRule('together', 'a', 'b'), buildRule('together', 'c', 'd'), buildRule('apart', 'b', 'c')];

    expect(findContradictions(rules)).toEqual([]);
  });

  it('accepts a cycle of apart rules', () => {
    const rules = [buildRule('apart', 'a', 'b'), buildRule('apart', 'b', 'c'), buildRule('apart', 'a', 'c')];

    expect(findContradictions(rules)).toEqual([]);
  });
});
