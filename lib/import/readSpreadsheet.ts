import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import type { CellObject } from 'xlsx';

import { isFilled } from './cellValues';
import { classifyHeader, isNameRole } from './classifyHeader';
import { findHeaderRowIndex, getFirstDataRowIndex } from './findHeaderRowIndex';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES, MAX_ROW_COUNT, SAMPLE_ROW_COUNT } from './limits';
import { readWorkbook, type ParsedWorkbook, type TextOptions } from './readWorkbook';
import type { Delimiter } from './suggestDelimiter';

export interface ReadOptions extends TextOptions {
  sheetName?: string;
}

export interface Spreadsheet {
  /** Rows of equal length, from the sheet's first row to its last filled one. */
  rows: string[][];
  /** Empty for delimited text. */
  sheetNames: string[];
  /** Null for delimited text. */
  sheetName: string | null;
  /** Null for a workbook. */
  delimiter: Delimiter | null;
}

/** Later columns are ignored, so that one stray cell far to the right does not widen every row. */
const MAX_COLUMN_COUNT = 256;

function getCellText(cell: CellObject | undefined): string {
  const isError = cell?.t === 'e';
  return !cell || isError ? '' : (cell.w ?? String(cell.v ?? ''));
}

function readRows({ workbook, unescapeCell }: ParsedWorkbook, sheetName: string): string[][] {
  const sheet = workbook.Sheets[sheetName];
  if (!sheet) throw new ImportError('unreadable', `sheet "${sheetName}" is missing or damaged`);

  const sparseRows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const rowCount = findLastIndex(sparseRows, (row = []) => row.some((cell) => isFilled(getCellText(cell)))) + 1;
  const maxRowLength = sparseRows.reduce((length, row = []) => Math.max(length, row.length), 0);
  const columnIndexes = [...Array(Math.min(maxRowLength, MAX_COLUMN_COUNT)).keys()];
  return Array.from(sparseRows.slice(0, rowCount), (row = []) =>
    columnIndexes.map((columnIndex) => unescapeCell(getCellText(row[columnIndex]))),
  );
}

/** From 0 to 3: no data, any data, data under a name header, and names with genders or strengths. */
function scoreSheet(rows: string[][]): number {
  const headerRowIndex = findHeaderRowIndex(rows);
  if (getFirstDataRowIndex(headerRowIndex) === rows.length) return 0;

  const roles = headerRowIndex === null ? [] : rows[headerRowIndex].map(classifyHeader);
  if (!roles.some(isNameRole)) return 1;
  return roles.includes('gender') || roles.includes('strength') ? 3 : 2;
}

function suggestSheetName(parsedWorkbook: ParsedWorkbook): string {
  const { SheetNames: sheetNames, Workbook: properties } = parsedWorkbook.workbook;
  const visibleNames = sheetNames.filter((_, index) => !properties?.Sheets?.[index]?.Hidden);
  if (visibleNames.length === 1) return visibleNames[0];
  return maxBy(visibleNames, (name) => scoreSheet(readRows(parsedWorkbook, name))) ?? sheetNames[0];
}

/** Reads one sheet of a CSV, XLS, XLSX, ODS or HTML file as text. Throws `ImportError`. */
export function readSpreadsheet(bytes: Uint8Array, options: ReadOptions = {}): Spreadsheet {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge', `bytes.length must be at most ${MAX_FILE_BYTES}, received ${bytes.length}`);
  }

  const parsedWorkbook = readWorkbook(bytes, options);
  const sheetName = options.sheetName ?? suggestSheetName(parsedWorkbook);
  const rows = readRows(parsedWorkbook, sheetName);
  // The margin is for title rows. `parsePlayerRows` knows the header row and enforces the exact limit.
  if (rows.length > MAX_ROW_COUNT + SAMPLE_ROW_COUNT) {
    throw new ImportError('tooManyRows', `sheet "${sheetName}" has more than ${MAX_ROW_COUNT} data rows`);
  }

  const { workbook, delimiter } = parsedWorkbook;
  if (delimiter !== null) return { rows, sheetNames: [], sheetName: null, delimiter };
  return { rows, sheetNames: workbook.SheetNames, sheetName, delimiter };
}
