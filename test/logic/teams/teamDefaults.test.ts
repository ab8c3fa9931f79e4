import { getDefaultTeamName, isDefaultTeamName } from '@/lib/teams/teamDefaults';

it.each([
  [0, 'colours', 'Red'],
  [12, 'colours', 'Red 2'],
  [99, 'colours', 'Yellow 9'],
  [12, 'numbers', 'Team 13'],
])('names the team at order %d in the %s style "%s"', (order, style, expectedName) => {
  expect(getDefaultTeamName(order, style)).toBe(expectedName);
});

it('recognizes a default name given by a device in another language', () => {
  expect(isDefaultTeamName('Azul', 1)).toBe(true);
});

it("treats another team's default name as a custom name", () => {
  expect(isDefaultTeamName('Red', 1)).toBe(false);
});
