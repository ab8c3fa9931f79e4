import * as fc from 'fast-check';
import intersection from 'lodash/intersection';

import { evaluateTeams } from '@/lib/generator/evaluateTeams';
import type { GeneratorPlayer } from '@/lib/generator/types';

import { buildRule, buildTeams } from './builders';

it('reports the applicable and the violated rules', () => {
  const rules = [buildRule('apart', 'a', 'b'), buildRule('apart', 'a', 'c'), buildRule('together', 'a', 'absent')];

  const evaluation = evaluateTeams({ teams: buildTeams('id', [['a', 'b'], ['c']]), rules });

  expect(evaluation).toMatchObject({ applicableRuleCount: 2, violatedRules: [rules[0]] });
});

it.each<[string, GeneratorPlayer['gender'][], GeneratorPlayer['gender'][], number, boolean]>([
  ['equal counts', ['female', 'male'], ['female', 'male'], 0, true],
  ['odd counts', ['female', 'male'], ['female', 'other'], 2, true],
  ['separated genders', ['female', 'female'], ['male', 'male'], 4, false],
  ['unset genders', ['unset', 'unset'], ['unset'], 0, true],
  ['uneven sizes', ['male', 'male', 'male'], ['male'], 2, true],
])('evaluates gender with %s', (_, firstTeam, secondTeam, genderSpread, isGenderBalanced) => {
  const teams = buildTeams('gender', [firstTeam, secondTeam]);

  expect(evaluateTeams({ teams, rules: [] })).toMatchObject({ genderSpread, isGenderBalanced });
});

// Each digit is one player's strength, and a space separates teams.
it.each([
  ['equal sums', '15 33', 0, true],
  ['an odd total', '15 34', 1, true],
  ['an avoidable difference', '13 35', 4, false],
  ['equal players and an extra player', '333 33', 3, true],
  ['one much stronger player', '51 11 11', 4, true],
  ['more strong players than teams', '55 51 51', 4, true],
  ['more weak players than teams', '11 15 15', 4, true],
  ['an empty team', '33 ', 6, true],
])('evaluates strength with %s', (_, strengths, strengthSpread, isStrengthBalanced) => {
  const strengthsByTeam = strengths.split(' ').map((digits) => [...digits].map(Number));
  const teams = buildTeams('strength', strengthsByTeam);

  expect(evaluateTeams({ teams, rules: [] })).toMatchObject({ strengthSpread, isStrengthBalanced });
});

it('counts each pair of team-mates that shares any key once', () => {
  const keysArbitrary = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e'), { maxLength: 3 });
  const property = fc.property(fc.array(keysArbitrary, { maxLength: 100, size: 'max' }), (keysByPlayer) => {
    const repeatedPairs = keysByPlayer.flatMap((keys, index) =>
      keysByPlayer.slice(0, index).filter((otherKeys) => intersection(keys, otherKeys).length > 0),
    );

    const evaluation = evaluateTeams({ teams: buildTeams('previousTeamKeys', [keysByPlayer]), rules: [] });

    expect(evaluation.repeatedPairCount).toBe(repeatedPairs.length);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('does not count previous team-mates who are now in different teams', () => {
  const teams = buildTeams('previousTeamKeys', [[['a']], [['a']]]);

  expect(evaluateTeams({ teams, rules: [] }).repeatedPairCount).toBe(0);
});

it('reports no imbalance without teams', () => {
  expect(evaluateTeams({ teams: [], rules: [] })).toMatchObject({ strengthSpread: 0, isStrengthBalanced: true });
});
