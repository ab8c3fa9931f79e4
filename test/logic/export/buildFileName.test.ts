import { buildFileName } from '@/lib/export/buildFileName';

const date = new Date(2027, 0, 9);

it.each([
  ['Year 7 PE', 'Year 7 PE 2027-01-09.pdf'],
  ['Fútbol 三年级', 'Fútbol 三年级 2027-01-09.pdf'],
  ['a/b', 'a b 2027-01-09.pdf'],
  ['<b>Ann</b>', 'b Ann b 2027-01-09.pdf'],
  ['../../100% #1?', '100 1 2027-01-09.pdf'],
  ['???', '2027-01-09.pdf'],
])('names the file of %j', (groupName, expected) => {
  expect(buildFileName(groupName, date, 'pdf')).toBe(expected);
});

it.each([0, 23])('uses the local date at hour %i', (hour) => {
  expect(buildFileName('PE', new Date(2027, 0, 9, hour, 30), 'csv')).toBe('PE 2027-01-09.csv');
});

it.each([
  ['🦊', 59],
  ['한', 26],
])('shortens 60 of %s to the %i that fit in 255 decomposed bytes', (character, expectedCount) => {
  expect(buildFileName(character.repeat(60), date, 'xlsx')).toBe(`${character.repeat(expectedCount)} 2027-01-09.xlsx`);
});
