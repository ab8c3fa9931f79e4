import './seedRandom';

import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { assignLatecomers } from '@/lib/generator/assignLatecomers';
import { evaluateTeams } from '@/lib/generator/evaluateTeams';
import { generateTeams } from '@/lib/generator/generateTeams';
import { calculateGenderSpreadBound, calculateSpread, calculateStrengthSpreadBound } from '@/lib/generator/spread';
import type { GeneratorPlayer, GeneratorRule } from '@/lib/generator/types';

import { ALL_CRITERIA, buildPlayers } from './builders';
import { measureFairness } from './referenceCases';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const playerFieldsArbitrary = fc.record({
  gender: fc.constantFrom('female', 'male', 'other', 'unset'),
  strength: fc.integer({ min: 1, max: 5 }),
  previousTeamKeys: fc.subarray(['a', 'b', 'c', 'd']),
});
const playerIdArbitrary = fc.nat(6).map((index) => `p${index}`);
const problemArbitrary = fc.record({
  players: fc
    .array(playerFieldsArbitrary, { minLength: 3, maxLength: 7 })
    .map((fields) => buildPlayers(fields.length, (index) => fields[index])),
  // These include duplicate and contradictory rules, and rules that name absent players.
  rules: fc.array(
    fc.record({
      playerAId: playerIdArbitrary,
      playerBId: playerIdArbitrary,
      kind: fc.constantFrom('apart', 'together'),
    }),
  ),
  emptyTeams: fc.array(fc.constant<GeneratorPlayer[]>([]), { minLength: 2, maxLength: 3 }),
});

/** Lists every way to add `players` to `teams`. */
function listAssignments(teams: GeneratorPlayer[][], players: GeneratorPlayer[]): GeneratorPlayer[][][] {
  if (players.length === 0) return [teams];
  const [player, ...otherPlayers] = players;
  return teams.flatMap((_, targetIndex) =>
    listAssignments(
      teams.map((team, index) => (index === targetIndex ? [...team, player] : team)),
      otherPlayers,
    ),
  );
}

function findOptimum(assignments: GeneratorPlayer[][][], rules: GeneratorRule[]) {
  const candidates = assignments
    .filter((teams) => calculateSpread(teams.map((team) => team.length)) <= 1)
    .map((teams) => measureFairness(teams, rules, ALL_CRITERIA));
  return sortBy(candidates, ['ruleViolationCount', 'genderSpread', 'strengthSpread'])[0];
}

it('generates the fairest of all assignments, whatever the history', () => {
  const property = fc.property(problemArbitrary, ({ players, rules, emptyTeams }) => {
    const teams = generateTeams({ players, rules, teamCount: emptyTeams.length, criteria: ALL_CRITERIA });

    expect(measureFairness(teams, rules, ALL_CRITERIA)).toEqual(
      findOptimum(listAssignments(emptyTeams, players), rules),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives latecomers the fairest of all assignments', () => {
  const property = fc.property(problemArbitrary, ({ players, rules, emptyTeams }) => {
    const teams = emptyTeams.map((_, index) => [players[index]]);
    const latecomers = players.slice(teams.length);

    const teamIndexes = assignLatecomers({ teams, latecomers, rules, criteria: ALL_CRITERIA });

    const fullTeams = teams.map((team, teamIndex) => [
      ...team,
      ...latecomers.filter((_, index) => teamIndexes[index] === teamIndex),
    ]);
    expect(measureFairness(fullTeams, rules, ALL_CRITERIA)).toEqual(
      findOptimum(listAssignments(teams, latecomers), rules),
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('has lower bounds that no assignment beats, with any team sizes', () => {
  const property = fc.property(problemArbitrary, ({ players, emptyTeams }) => {
    const counterexample = listAssignments(emptyTeams, players).find((teams) => {
      const teamSizes = teams.map((team) => team.length);
      const { genderSpread, strengthSpread } = evaluateTeams({ teams, rules: [] });
      return (
        genderSpread < calculateGenderSpreadBound(players, teamSizes) ||
        strengthSpread < calculateStrengthSpreadBound(players, teamSizes)
      );
    });

    expect(counterexample).toBeUndefined();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
