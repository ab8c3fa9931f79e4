import { MAX_ROW_COUNT } from '@/lib/import/limits';
import { parsePastedNames } from '@/lib/import/parsePastedNames';

import { matchImportError } from './support';

it.each([
  'Ann Lee\r\n\r\nTom\n',
  'Ann Lee, Tom,\n',
  'Ann Lee，Tom',
  'Ann Lee,\nTom',
  '1. Ann Lee\n2)Tom',
  '(1) Ann Lee\n2 - Tom\n3.',
  '1\tAnn Lee\n2\tTom',
  '1️⃣ Ann Lee\n🔟 Tom',
  '• Ann Lee\n- [x] Tom',
  '1.\u2060 \u2060Ann Lee\n\u200E* \u202ATom\u202C',
])('finds two names in %j', (text) => {
  expect(parsePastedNames(text)).toEqual(['Ann Lee', 'Tom']);
});

it.each(['Lee, Ann', '50 Cent', '007', '1-2', 'J. Smith', 'Anne-Marie'])('keeps the line %j whole', (name) => {
  expect(parsePastedNames(`${name}\nTom`)).toEqual([name, 'Tom']);
});

it('finds no names in blank text', () => {
  expect(parsePastedNames(' \n\u200B')).toEqual([]);
});

it('accepts names up to the limit', () => {
  expect(parsePastedNames('Ann\n'.repeat(MAX_ROW_COUNT))).toHaveLength(MAX_ROW_COUNT);
});

it('refuses one name past the limit', () => {
  expect(() => parsePastedNames('Ann\n'.repeat(MAX_ROW_COUNT + 1))).toThrow(matchImportError('tooManyRows'));
});
