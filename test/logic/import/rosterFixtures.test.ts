import { importFile, matchImportError, readFixture } from './support';
import expectedResults from '../../fixtures/rosters/expected.json';

const fixtures = Object.entries(expectedResults);

it.each(fixtures.filter(([, expected]) => expected.players))('imports %s', (fileName, expected) => {
  const result = importFile(readFixture(fileName), { encoding: expected.encoding, delimiter: expected.delimiter });

  expect(result.players).toEqual(expected.players);
  expect(result.skippedRows).toHaveLength(expected.skippedCount);
});

it.each(fixtures.filter(([, expected]) => expected.error))('refuses %s', (fileName, expected) => {
  expect(() => importFile(readFixture(fileName))).toThrow(matchImportError(expected.error));
});

it.each(fixtures.filter(([, expected]) => expected.encoding))('asks for the encoding of %s', (fileName) => {
  expect(() => importFile(readFixture(fileName))).toThrow(matchImportError('unknownEncoding'));
});

it.each(fixtures.filter(([, expected]) => expected.delimiter))('suggests the delimiter of %s', (fileName, expected) => {
  expect(importFile(readFixture(fileName)).players).toEqual(expected.players);
});
