import { buildTeamsHtml } from '@/lib/export/buildTeamsHtml';

import { buildPlayer, buildSheet, buildTeam, englishLabels } from './support';

function renderBody(sheetOverrides, options) {
  return buildTeamsHtml(buildSheet(sheetOverrides), englishLabels, options).split('<body>')[1];
}

function renderText(sheetOverrides, options) {
  return renderBody(sheetOverrides, options).replace(/(<[^>]+>|\s)+/g, ' ');
}

it('shows the group, the date and the counts', () => {
  expect(renderText({ teams: [buildTeam(), buildTeam()] })).toContain('Year 7 PE 9 January 2027 · 2 teams · 2 players');
});

it.each([1, 3, 100])('has one section for each of %i teams', (teamCount) => {
  const body = renderBody({ teams: Array(teamCount).fill(buildTeam()), unassignedPlayers: [buildPlayer()] });

  expect(body.match(/<section/g)).toHaveLength(teamCount);
});

it('shows a team with its points and its members in alphabetical order', () => {
  const members = ['Zed', 'Émile', 'ann'].map((name) => buildPlayer({ name }));

  expect(renderText({ teams: [buildTeam({ points: 12, members })] })).toContain(
    'Red 3 players 12 points ann Émile Zed',
  );
});

it('marks an inactive unassigned player', () => {
  expect(renderText({ unassignedPlayers: [buildPlayer({ name: 'Tom', active: false })] })).toMatch(
    /Unassigned .* Tom Inactive/,
  );
});

it('omits gender and strength by default', () => {
  expect(renderBody()).not.toMatch(/female|strength/i);
});

it('shows gender and strength on request', () => {
  expect(renderText({}, { includeGenderAndStrength: true })).toContain('Ann Female · Strength 4');
});

it('escapes group, team and player names', () => {
  const name = '<b>Ann</b>';

  const body = renderBody({ groupName: name, teams: [buildTeam({ name, members: [buildPlayer({ name })] })] });

  expect(body.match(/&lt;b&gt;Ann&lt;\/b&gt;/g)).toHaveLength(3);
});

it('lets a team longer than a page break across pages', () => {
  const body = renderBody({ teams: [buildTeam({ members: Array(2500).fill(buildPlayer()) })] });

  expect(body).not.toMatch(/unbroken|card-row/);
});
