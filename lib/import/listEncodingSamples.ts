import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';

import { normalizeText } from '@/lib/text';

import { joinCells } from './cellValues';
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

function listDistinctSamples(files: DecodedFile[], rowIndex: number, columnIndexes: number[]): EncodingSample[] {
  const samples = files.map(({ encoding, rows }) => ({
    encoding,
    sample: normalizeText(joinCells(rows[rowIndex] ?? [], columnIndexes)),
  }));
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

  const { rows } = files[0];
  const listCandidates = (columnIndexes: number[], firstRowIndex = 0): EncodingSample[][] =>
    [...rows.keys()]
      .filter(
        (rowIndex) => rowIndex >= firstRowIndex && NON_ASCII_CHARACTER.test(joinCells(rows[rowIndex], columnIndexes)),
      )
      .map((rowIndex) => listDistinctSamples(files, rowIndex, columnIndexes));

  const { headerRowIndex, nameColumnIndexes } = suggestColumnMapping(rows);
  const nameCandidates = listCandidates(nameColumnIndexes, (headerRowIndex ?? -1) + 1);
  const candidates =
    nameCandidates.length > 0 ? nameCandidates : rows.at(0)?.flatMap((_, columnIndex) => listCandidates([columnIndex]));
  return maxBy(candidates, 'length') ?? [];
}
