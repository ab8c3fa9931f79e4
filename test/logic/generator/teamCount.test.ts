import { calculateTeamCount, calculateTeamSizes, validateTeamCount } from '@/lib/generator/teamCount';

it.each([
  { mode: 'teamCount', playerCount: 11, expected: 4 },
  { mode: 'playersPerTeam', playerCount: 10, expected: 2 },
  { mode: 'playersPerTeam', playerCount: 11, expected: 3 },
] as const)('calculates $expected teams for $playerCount players in mode $mode', ({ mode, playerCount, expected }) => {
  expect(calculateTeamCount({ mode, teamCount: 4, playersPerTeam: 5 }, playerCount)).toBe(expected);
});

it.each([
  [1, 1, null],
  [100, 100, null],
  [0, 0, 'noActivePlayers'],
  [2, 0, 'noActivePlayers'],
  [0, 10, 'tooFewTeams'],
  [NaN, 10, 'tooFewTeams'],
  [Infinity, 10, 'tooFewTeams'],
  [101, 200, 'tooManyTeams'],
  [101, 10, 'tooManyTeams'],
  [101, 0, 'tooManyTeams'],
  [11, 10, 'notEnoughPlayers'],
])('validates %d teams for %d players as %s', (teamCount, playerCount, expected) => {
  expect(validateTeamCount(teamCount, playerCount)).toBe(expected);
});

it('lists the larger team size first', () => {
  expect(calculateTeamSizes(23, 4)).toEqual([
    { size: 6, teamCount: 3 },
    { size: 5, teamCount: 1 },
  ]);
});

it('lists one team size when the players divide evenly', () => {
  expect(calculateTeamSizes(24, 4)).toEqual([{ size: 6, teamCount: 4 }]);
});
