import { formatNameList, formatNumber, setLocale, translateMessage } from '@/lib/i18n';
import { formatRelativeTime } from '@/lib/i18n/dates';
import en from '@/lib/i18n/en.json';
import es from '@/lib/i18n/es.json';

function buildLocale(languageTag) {
  return { languageTag, languageCode: languageTag.split('-')[0] };
}

function flattenCatalogue(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenCatalogue(child, `${path}.${key}`));
}

beforeEach(() => setLocale([buildLocale('en-GB')]));

it('has the same keys in both catalogues', () => {
  const listKeys = (catalogue) =>
    flattenCatalogue(catalogue)
      .map(([key]) => key)
      .sort();

  expect(listKeys(es)).toEqual(listKeys(en));
});

it('has the same placeholders in both catalogues', () => {
  const listPlaceholders = (catalogue) =>
    Object.fromEntries(flattenCatalogue(catalogue).map(([key, message]) => [key, message.match(/%\{\w+\}/g)?.sort()]));

  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it.each([
  [['es-MX'], 'Grupos'],
  [['ca-ES', 'es-ES'], 'Grupos'],
  [['en-US', 'es-ES'], 'Groups'],
  [['de-DE'], 'Groups'],
])('chooses the catalogue for the device languages %j', (languageTags, expectedTitle) => {
  setLocale(languageTags.map(buildLocale));

  expect(translateMessage('groups.title')).toBe(expectedTitle);
});

it('inserts names that look like placeholders as typed', () => {
  expect(translateMessage('rules.pairNames', { first: '%{second}', second: '$&' })).toBe('%{second} and $&');
});

it('writes a negative score with a minus sign and grouped digits', () => {
  expect(formatNumber(-1234)).toBe('−1,234');
});

it('counts the names that a list leaves out', () => {
  expect(formatNameList(['Ann', 'Ben', 'Cho', 'Dev'], 2)).toBe('Ann, Ben and 2 more');
});

it.each([
  ['en-GB', '2027-01-09T11:59:30', 'Just now'],
  ['en-GB', '2027-01-09T11:58:00', '2 min ago'],
  ['en-GB', '2027-01-08T23:00:00', 'Yesterday'],
  ['en-GB', '2027-01-03T09:00:00', '3 Jan'],
  ['en-GB', '2026-12-18T09:00:00', '18 Dec 2026'],
  ['en-US', '2027-01-03T09:00:00', 'Jan 3'],
  ['es-ES', '2027-01-03T09:00:00', '3 ene'],
])('in %s describes %s as "%s"', (languageTag, dateTime, expectedText) => {
  setLocale([buildLocale(languageTag)]);

  expect(formatRelativeTime(new Date(dateTime), new Date('2027-01-09T12:00:00'))).toBe(expectedText);
});
