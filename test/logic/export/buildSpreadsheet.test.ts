import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { read } from 'xlsx';

import { buildSpreadsheet } from '@/lib/export/buildSpreadsheet';
import { readSpreadsheet } from '@/lib/import/readSpreadsheet';
import { normalizeText } from '@/lib/text';

import { buildPlayer, buildSheet, buildTeam, englishLabels, spanishLabels } from './support';
import { importFile } from '../import/support';

const evaluatedNames = ['=1+1', '+1', '-1', '@x', '007', '1-2'];
const markupNames = [
  '<b>Ann</b>',
  'a/b',
  '"Mo"',
  "'=1",
  '="7"',
  '&amp;',
  '&#65;',
  '_x0041_',
  'a;b|c, d',
  '<![CDATA[a]]>',
];
const keywordNames = ['Name', 'Nombre', 'Gender', 'First name', 'Total', 'Points', 'Coach: Ann', 'TRUE', 'May 5', 'ID'];

const nameArbitrary = fc
  .oneof(
    fc.constantFrom(...evaluatedNames, ...markupNames, ...keywordNames, '🦊'.repeat(80)),
    fc.string({ maxLength: 80 }),
    fc.string({ unit: 'binary', maxLength: 20 }),
  )
  .map(normalizeText)
  .filter((name) => name !== '' && !/[\uFFFD-\uFFFF]/.test(name));
const playerArbitrary = fc.record({
  name: nameArbitrary,
  gender: fc.constantFrom('female', 'male', 'unset'),
  strength: fc.integer({ min: 1, max: 5 }),
  active: fc.boolean(),
});
const teamArbitrary = fc
  .record({ name: nameArbitrary, points: fc.integer(), members: fc.array(playerArbitrary, { maxLength: 4 }) })
  .map(buildTeam);
const sheetArbitrary = fc
  .record({
    teams: fc.array(teamArbitrary, { maxLength: 3 }),
    unassignedPlayers: fc.array(playerArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(buildSheet);

function sortPlayers(players) {
  return sortBy(players, ['name', 'gender', 'strength']);
}

function buildSheetWithName(name) {
  return buildSheet({ teams: [buildTeam({ name, members: [buildPlayer({ name })] })] });
}

describe.each(['csv', 'xlsx', 'xls'])('%s', (format) => {
  it.each([englishLabels, spanishLabels])('imports again with $locale headers', (labels) => {
    const property = fc.property(sheetArbitrary, fc.boolean(), (sheet, includeGenderAndStrength) => {
      const expectedPlayers = [...sheet.teams.flatMap((team) => team.members), ...sheet.unassignedPlayers].map(
        ({ name, gender, strength }) =>
          includeGenderAndStrength ? { name, gender, strength } : { name, gender: 'unset', strength: 3 },
      );

      const { players } = importFile(buildSpreadsheet(format, sheet, labels, { includeGenderAndStrength }));

      expect(sortPlayers(players)).toEqual(sortPlayers(expectedPlayers));
    });

    fc.assert(property, { seed: 6, numRuns: 150 });
  });

  it('lists members, empty teams and unassigned players, without gender or strength', () => {
    const sheet = buildSheet({
      teams: [buildTeam({ points: -2 }), buildTeam({ name: 'Blue', points: 5, members: [] })],
      unassignedPlayers: [buildPlayer({ name: 'Tom', active: false })],
    });

    expect(readSpreadsheet(buildSpreadsheet(format, sheet, englishLabels)).rows).toEqual([
      ['Name', 'Team', 'Team points', 'Status'],
      ['Ann', 'Red', '-2', 'Active'],
      ['', 'Blue', '5', ''],
      ['Tom', 'Unassigned', '', 'Inactive'],
    ]);
  });
});

it('writes the gender "other" as a word, which imports as unset', () => {
  const sheet = buildSheet({ teams: [buildTeam({ members: [buildPlayer({ gender: 'other' })] })] });

  const result = importFile(buildSpreadsheet('csv', sheet, englishLabels, { includeGenderAndStrength: true }));

  expect(result).toMatchObject({ players: [{ gender: 'unset' }], unrecognizedGenderCount: 1 });
});

it('starts a CSV file with the UTF-8 byte order mark', () => {
  expect([...buildSpreadsheet('csv', buildSheet(), englishLabels).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(evaluatedNames)('prefixes an apostrophe to %s in a CSV file', (name) => {
  const csv = Buffer.from(buildSpreadsheet('csv', buildSheetWithName(name), englishLabels)).toString();

  expect(csv).toContain(`"'${name}","'${name}"`);
});

it.each(['xlsx', 'xls'])('writes a formula as a text cell in %s', (format) => {
  const cell = read(buildSpreadsheet(format, buildSheetWithName('=1+1'), englishLabels)).Sheets.Teams.A2;

  expect({ type: cell.t, value: cell.v, formula: cell.f }).toEqual({ type: 's', value: '=1+1', formula: undefined });
});
