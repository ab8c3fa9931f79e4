import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import { normalizeText } from '@/lib/text';

import { joinCells } from './cellValues';
import { getFirstDataRowIndex } from './findHeaderRowIndex';
import { ImportError } from './ImportError';
import { readSpreadsheet } from './readSpreadsheet';
import { suggestColumnMapping } from './suggestColumnMapping';

export interface EncodingSample {
  /** The value for the `encoding` option of `readSpreadsheet`. */
  encoding: string;
  sample: string;
}

interface DecodedFile {
  encoding: string;
  rows: string[][];
}

interface CellRange {
  rowIndex: number;
  columnIndexes: number[];
}

const COMMON_ENCODINGS = [
  'windows-1252', // Western European
  'macintosh', // Western European, from Excel for Mac
  'windows-1250', // Central European
  'windows-1254', // Turkish
  'windows-1257', // Baltic
  'windows-1251', // Cyrillic
  'windows-1253', // Greek
  'windows-1255', // Hebrew
  'windows-1256', // Arabic
];
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;
// A Windows encoding decodes the bytes that it leaves unassigned as C1 control characters.
const UNASSIGNED_BYTE = /[\u0080-\u009F]/;

function readInCommonEncodings(bytes: Uint8Array): DecodedFile[] {
  return COMMON_ENCODINGS.flatMap((encoding) => {
    try {
      const { rows } = readSpreadsheet(bytes, { encoding });
      return rows.flat().some((cell) => UNASSIGNED_BYTE.test(cell)) ? [] : [{ encoding, rows }];
    } catch (error) {
      if (error instanceof ImportError && error.code === 'unknownEncoding') return [];
      throw error;
    }
  });
}

function getText(rows: string[][], { rowIndex, columnIndexes }: CellRange): string {
  return joinCells(rows[rowIndex] ?? [], columnIndexes);
}

/** Returns the names that have a non-ASCII character or, if there are none, the other cells that have one. */
function listAffectedRanges(rows: string[][]): CellRange[] {
  const isAffected = (range: CellRange): boolean => NON_ASCII_CHARACTER.test(getText(rows, range));
  const { headerRowIndex, nameColumnIndexes } = suggestColumnMapping(rows);
  const nameRanges = rows
    .map((_, rowIndex) => ({ rowIndex, columnIndexes: nameColumnIndexes }))
    .slice(getFirstDataRowIndex(headerRowIndex))
    .filter(isAffected);
  if (nameRanges.length > 0) return nameRanges;

  return rows.flatMap((row, rowIndex) =>
    row.map((_, index) => ({ rowIndex, columnIndexes: [index] })).filter(isAffected),
  );
}

function listDistinctSamples(files: DecodedFile[], range: CellRange): EncodingSample[] {
  const samples = files.map(({ encoding, rows }) => ({ encoding, sample: normalizeText(getText(rows, range)) }));
  return uniqBy(samples, 'sample');
}

/**
 * Returns one name as each common encoding decodes it, most common first and without identical samples. It is the name
 * that tells the most encodings apart, or another cell when no name is affected. The list is empty when no encoding
 * fits. Throws the other errors of `readSpreadsheet`, such as `tooManyRows`.
 */
export function listEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const files = readInCommonEncodings(bytes);
  if (files.length === 0) return [];

  const sampleLists = listAffectedRanges(files[0].rows).map((range) => listDistinctSamples(files, range));
  return maxBy(sampleLists, (samples) => samples.length) ?? [];
}
