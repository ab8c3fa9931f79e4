import './seedRandom';

import countBy from 'lodash/countBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { generateTeams } from '@/lib/generator/generateTeams';
import type { Criteria, GeneratorPlayer } from '@/lib/generator/types';

import { ALL_CRITERIA, buildPlayers, NO_CRITERIA } from './builders';
import { measureFairness } from './referenceCases';

/** Critical values at p = 0.001, by the number of outcomes. */
const CHI_SQUARE_LIMITS: Record<number, number> = { 3: 13.82, 15: 36.12 };

function generateSamples(sampleCount: number, players: GeneratorPlayer[], teamCount: number, criteria: Criteria) {
  return times(sampleCount, () => generateTeams({ players, rules: [], teamCount, criteria }));
}

/** The same string for the same team-mates, in any order. */
function formatPartition(teams: GeneratorPlayer[][]) {
  const idsByTeam = teams.map((team) => team.map((player) => player.id).sort());
  return idsByTeam.sort().join(' ');
}

function expectUniformDistribution(outcomes: (string | number)[], outcomeCount: number) {
  const counts = Object.values(countBy(outcomes));
  const expectedCount = outcomes.length / outcomeCount;
  const chiSquare = sum(counts.map((count) => (count - expectedCount) ** 2 / expectedCount));

  expect(counts).toHaveLength(outcomeCount);
  expect(chiSquare).toBeLessThan(CHI_SQUARE_LIMITS[outcomeCount]);
}

it('draws the 15 pairings of 6 players uniformly without criteria', () => {
  const players = buildPlayers(6, (index) => ({ gender: index < 3 ? 'female' : 'male', strength: 1 + (index % 5) }));

  expectUniformDistribution(generateSamples(6000, players, 3, NO_CRITERIA).map(formatPartition), 15);
});

it.each([ALL_CRITERIA, NO_CRITERIA])('gives every team the extra player equally often with criteria %j', (criteria) => {
  const samples = generateSamples(600, buildPlayers(7), 3, criteria);

  const largerTeamIndexes = samples.map((teams) => teams.findIndex((team) => team.length === 3));

  expectUniformDistribution(largerTeamIndexes, 3);
});

it('makes every team the strongest equally often', () => {
  const players = buildPlayers(6, (index) => ({ strength: index === 0 ? 4 : 3 }));
  const samples = generateSamples(600, players, 3, ALL_CRITERIA);

  const strongestTeamIndexes = samples.map((teams) => teams.findIndex((team) => sumBy(team, 'strength') === 7));

  expectUniformDistribution(strongestTeamIndexes, 3);
});

it('gives different teams of the same quality on each call', () => {
  const players = buildPlayers(24, (index) => ({ gender: index < 11 ? 'female' : 'male', strength: 1 + (index % 5) }));

  const samples = generateSamples(20, players, 4, ALL_CRITERIA);

  expect(new Set(samples.map(formatPartition)).size).toBe(20);
  expect(samples.map((teams) => measureFairness(teams, [], ALL_CRITERIA))).toEqual(
    times(20, () => ({ ruleViolationCount: 0, genderSpread: 2, strengthSpread: 1 })),
  );
});

it('varies the teams even when the snake deal has no ties and is already optimal', () => {
  const players = buildPlayers(8, (index) => ({ gender: index < 4 ? 'female' : 'male', strength: 1 + (index % 4) }));

  const samples = generateSamples(100, players, 2, ALL_CRITERIA);

  expect(new Set(samples.map(formatPartition)).size).toBe(4);
});
