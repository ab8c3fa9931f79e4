import { buildShareText } from '@/lib/export/buildShareText';

import { buildPlayer, buildSheet, buildTeam, englishLabels } from './support';

it('lists each team in alphabetical order, then the unassigned players', () => {
  const sheet = buildSheet({
    teams: [buildTeam({ members: [buildPlayer({ name: 'Zed' }), buildPlayer({ name: 'Ann' })] })],
    unassignedPlayers: [buildPlayer({ name: 'Tom', active: false })],
  });

  expect(buildShareText(sheet, englishLabels)).toBe(
    'Year 7 PE\n9 January 2027\n\nRed\n• Ann\n• Zed\n\nUnassigned\n• Tom (Inactive)',
  );
});

it('shows the points of every team once one has scored', () => {
  const sheet = buildSheet({ teams: [buildTeam({ points: 3 }), buildTeam({ name: 'Blue' })] });

  expect(buildShareText(sheet, englishLabels)).toContain('Red – 3 points\n• Ann\n\nBlue – 0 points');
});

it('shows gender and strength on request', () => {
  const text = buildShareText(buildSheet(), englishLabels, { includeGenderAndStrength: true });

  expect(text).toContain('• Ann (Female, Strength 4)');
});
