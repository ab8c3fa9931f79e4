import './seedRandom';

import cloneDeep from 'lodash/cloneDeep';
import countBy from 'lodash/countBy';
import times from 'lodash/times';

import { assignLatecomers } from '@/lib/generator/assignLatecomers';

import { ALL_CRITERIA, buildPlayer, buildPlayers, buildRule, buildTeams } from './builders';

function buildInput(overrides: Partial<Parameters<typeof assignLatecomers>[0]> = {}) {
  return {
    teams: [
      [buildPlayer('weakFemale', { gender: 'female', strength: 1 })],
      [buildPlayer('strongMale', { gender: 'male', strength: 5 })],
    ],
    latecomers: [buildPlayer('latecomer', { gender: 'female', previousTeamKeys: ['a'] })],
    rules: [],
    criteria: ALL_CRITERIA,
    ...overrides,
  };
}

it('ranks team size above rules', () => {
  const teams = buildTeams('id', [['a', 'b'], ['c']]);

  expect(assignLatecomers(buildInput({ teams, rules: [buildRule('apart', 'latecomer', 'c')] }))).toEqual([1]);
});

it('ranks rules above gender', () => {
  expect(assignLatecomers(buildInput({ rules: [buildRule('together', 'latecomer', 'weakFemale')] }))).toEqual([0]);
});

it('ranks gender above strength', () => {
  expect(assignLatecomers(buildInput())).toEqual([1]);
});

it('chooses the weaker team when balanceGender is off', () => {
  expect(assignLatecomers(buildInput({ criteria: { ...ALL_CRITERIA, balanceGender: false } }))).toEqual([0]);
});

it('avoids previous team-mates between equally fair teams', () => {
  const teams = buildTeams('previousTeamKeys', [[['a']], [['a']], [['b']], [['a']]]);

  expect(assignLatecomers(buildInput({ teams }))).toEqual([2]);
});

it('leaves a team free for the latecomer whose rule needs it', () => {
  const latecomers = [buildPlayer('strong', { strength: 5 }), buildPlayer('weak', { strength: 1 })];

  expect(assignLatecomers(buildInput({ latecomers, rules: [buildRule('apart', 'weak', 'strongMale')] }))).toEqual([
    1, 0,
  ]);
});

it('fills empty and small teams first', () => {
  const teams = buildTeams('id', [['a', 'b', 'c', 'd', 'e'], [], ['f']]);

  expect(countBy(assignLatecomers(buildInput({ teams, latecomers: buildPlayers(5) })))).toEqual({ 1: 3, 2: 2 });
});

it('spreads 5,000 latecomers evenly over 100 teams', () => {
  const latecomers = buildPlayers(5000, (index) => ({ strength: 1 + (index % 5) }));

  const teamIndexes = assignLatecomers(buildInput({ teams: times(100, () => []), latecomers }));

  expect(Object.values(countBy(teamIndexes))).toEqual(times(100, () => 50));
});

it('does not mutate its input', () => {
  const input = buildInput();
  const expected = cloneDeep(input);

  assignLatecomers(input);

  expect(input).toEqual(expected);
});

it('returns no indexes without latecomers', () => {
  expect(assignLatecomers(buildInput({ teams: [], latecomers: [] }))).toEqual([]);
});

it('rejects latecomers without teams', () => {
  expect(() => assignLatecomers(buildInput({ teams: [] }))).toThrow('teams must not be empty');
});
