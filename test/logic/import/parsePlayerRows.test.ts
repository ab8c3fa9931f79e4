import { MAX_ROW_COUNT } from '@/lib/import/limits';
import { parsePlayerRows } from '@/lib/import/parsePlayerRows';

import { encodeText, importFile, matchImportError } from './support';

const mapping = { headerRowIndex: 0, nameColumnIndexes: [0], genderColumnIndex: 1, strengthColumnIndex: 2 };

function parseLines(lines, { existingNames = [], excludedRowIndexes } = {}) {
  const rows = ['Name,Gender,Strength', ...lines].map((line) => line.split(','));
  return parsePlayerRows(rows, mapping, existingNames, excludedRowIndexes);
}

it('reports each skipped row with its number in the file', () => {
  const { skippedRows } = parseLines(['Ann,F,1', ',,', 'Tom,M,2'], { existingNames: ['Tom'] });

  expect(skippedRows).toEqual([
    { rowNumber: 3, name: '', reason: 'emptyName' },
    { rowNumber: 4, name: 'Tom', reason: 'alreadyInGroup' },
  ]);
});

it('keeps an unticked row in the preview', () => {
  const { rowResults } = parseLines(['Ann,F,1', 'Tom,M,2'], { excludedRowIndexes: new Set([1]) });

  expect(rowResults).toEqual([
    { rowIndex: 1, player: { name: 'Ann', gender: 'female', strength: 1 }, skipReason: 'excluded' },
    { rowIndex: 2, player: { name: 'Tom', gender: 'male', strength: 2 }, skipReason: null },
  ]);
});

it('counts the unrecognized values of added players, but not blank ones', () => {
  const result = parseLines(['Ann,girl,high', 'Tom,boy,9', ',x,x', 'Eva,,']);

  expect(result).toMatchObject({ unrecognizedGenderCount: 2, unrecognizedStrengthCount: 1 });
});

it.each([
  'Total,,7',
  'Total students: 24',
  '24 pupils',
  'Page 1 of 2',
  'Printed on Monday',
  'Teacher: Ms Cole',
  'Total de alumnos,,24',
  'Moyenne,,3',
  'Erstellt am 09.01.2027',
  'Name,Gender,Strength',
  'Females,12',
  'Nº de alumnos,24',
  'Anzahl der Schüler,24',
  'Firma del profesor',
  'Year 8',
  'Gruppe B',
  ':---,---,---',
  'Printed 09/01/2027,Oakfield School',
])('skips the row %j as not a player', (line) => {
  expect(parseLines(['Ann,F,1', line]).skippedRows).toMatchObject([{ reason: 'notPlayer' }]);
});

it.each([
  'Page Turner',
  'Date Masamune',
  'Count Basie',
  'Player 12',
  'Ana Males',
  'Grade Okoro',
  'Firma Sari',
  'Total,F,3',
])('adds the row %j', (line) => {
  expect(parseLines([line]).players).toHaveLength(1);
});

it('skips a total whose label is in the last-name column', () => {
  const { skippedRows } = importFile(encodeText('Nom;Prénom\nRuiz;Ana\nFilles;1'));

  expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'notPlayer' }]);
});

it('skips a title that repeats on the next page', () => {
  const { players } = importFile(encodeText('Oakfield School\nName,Sex\nAna,F\nOakfield School\nName,Sex\nTom,M'));

  expect(players).toMatchObject([{ name: 'Ana' }, { name: 'Tom' }]);
});

it('does not count a footer towards the row limit', () => {
  expect(parseLines([...Array(MAX_ROW_COUNT).fill('Ann,F,1'), '', 'Total,,5000']).players).toHaveLength(MAX_ROW_COUNT);
});

it('enforces the row limit without a header', () => {
  expect(() => importFile(encodeText('Ann\n'.repeat(MAX_ROW_COUNT + 1)))).toThrow(matchImportError('tooManyRows'));
});
