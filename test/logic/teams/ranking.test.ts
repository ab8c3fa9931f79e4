import { describeStanding, getStanding } from '@/lib/teams/ranking';

function listStandings(...totals) {
  const teams = totals.map((points) => ({ points }));
  return teams.map((team) => getStanding(team, teams));
}

it('skips a rank after a tie', () => {
  expect(listStandings(5, 9, 9, -2).map((standing) => standing.rank)).toEqual([3, 1, 1, 4]);
});

it('marks no leader while every team is level', () => {
  expect(listStandings(0, 0).map((standing) => standing.isLeader)).toEqual([false, false]);
});

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [11, '11th'],
  [13, '13th'],
  [22, '22nd'],
  [100, '100th'],
])('writes rank %d as %s', (rank, expectedOrdinal) => {
  expect(describeStanding({ rank, teamCount: 100 })).toBe(`${expectedOrdinal} of 100`);
});
