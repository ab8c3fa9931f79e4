import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { MAX_STRENGTH, MIN_STRENGTH } from '@/lib/limits';

import { isAlphabetic, isFilled, parseGender, parseNumber } from './cellValues';
import { classifyHeader, type ColumnRole } from './classifyHeader';
import { findHeaderRowIndex } from './findHeaderRowIndex';
import { SAMPLE_ROW_COUNT } from './limits';

/** Every index is zero-based. */
export interface ColumnMapping {
  headerRowIndex: number | null;
  /** The cells of these columns are joined with a space, in this order. Empty when no column looks like names. */
  nameColumnIndexes: number[];
  genderColumnIndex: number | null;
  strengthColumnIndex: number | null;
}

interface Column {
  index: number;
  role: ColumnRole | null;
  /** The filled cells among the first data rows. */
  cells: string[];
}

/** Names repeat, so a name column need only score this fraction of the best column's score. */
const MIN_NAME_SCORE_RATIO = 0.7;

function listColumns(rows: string[][], headerRowIndex: number | null): Column[] {
  const header = headerRowIndex === null ? [] : (rows[headerRowIndex] ?? []);
  const firstRowIndex = (headerRowIndex ?? -1) + 1;
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(header.length, ...sampleRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    role: classifyHeader(header[index] ?? ''),
    cells: sampleRows.map((row) => (row[index] ?? '').trim()).filter(isFilled),
  }));
}

/** Returns whether at least half of the column's cells satisfy `predicate`. */
function matchesMostCells({ cells }: Column, predicate: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(predicate).length >= cells.length / 2;
}

function containsGenders(column: Column): boolean {
  return matchesMostCells(column, (cell) => parseGender(cell) !== null);
}

function containsFemale({ cells }: Column): boolean {
  return cells.some((cell) => parseGender(cell) === 'female');
}

function containsStrengths(column: Column): boolean {
  const numbers = column.cells.map(parseNumber).filter((value) => value !== null);
  const hasRowNumbers = numbers.every((value, index) => value === index + 1);
  const strengthCount = numbers.filter((value) => value >= MIN_STRENGTH && value <= MAX_STRENGTH).length;
  return !hasRowNumbers && strengthCount >= column.cells.length / 2;
}

function findNameColumnsByHeader(columns: Column[]): Column[] {
  const findColumn = (role: ColumnRole): Column | undefined =>
    maxBy(
      columns.filter((column) => column.role === role),
      (column) => column.cells.length,
    );
  const name = findColumn('name') ?? findColumn('person');
  const firstName = findColumn('firstName');
  const lastNames = [findColumn('lastName'), findColumn('secondLastName')].filter((column) => column !== undefined);
  if (firstName && lastNames.length > 0) return [firstName, ...lastNames];

  const fullName = findColumn('fullName');
  if (fullName) return [fullName];
  if (!name) return firstName ? [firstName] : lastNames;

  const namePart = firstName ?? lastNames.at(0);
  const isInFullName = (part: string): boolean => name.cells.some((cell) => cell.includes(' ') && cell.includes(part));
  if (!namePart || matchesMostCells(namePart, isInFullName)) return [name];
  return firstName ? [firstName, name] : [name, ...lastNames];
}

/** Counts distinct cells that can be names. Those without digits count twice, to outrank codes such as "S12". */
function scoreNameColumn({ cells }: Column): number {
  const names = uniq(cells).filter((cell) => /^\p{L}[^@]*$/u.test(cell));
  return names.length + names.filter(isAlphabetic).length;
}

/** Returns the leftmost column of varied text, with its neighbour when the two look like first and last names. */
function findNameColumnsByContent(columns: Column[]): Column[] {
  const candidates = columns.filter(
    (column) => column.cells.length > 0 && !containsGenders(column) && !containsStrengths(column),
  );
  const minScore = Math.max(...candidates.map(scoreNameColumn)) * MIN_NAME_SCORE_RATIO;
  const [first, second] = candidates.filter((column) => scoreNameColumn(column) >= minScore);
  if (!first) return [];

  const containsSingleWords = (column: Column): boolean =>
    matchesMostCells(column, (cell) => /^[^\s\d]{2,}$/.test(cell));
  const isSplitName = second?.index === first.index + 1 && [first, second].every(containsSingleWords);
  return isSplitName ? [first, second] : [first];
}

/**
 * Suggests the columns to import, by their headers where those are known and otherwise by their content.
 * Pass `headerRowIndex` (null for no header) to suggest columns for the organiser's own choice of header row.
 */
export function suggestColumnMapping(
  rows: string[][],
  headerRowIndex: number | null = findHeaderRowIndex(rows),
): ColumnMapping {
  const columns = listColumns(rows, headerRowIndex);
  const unknownColumns = columns.filter((column) => column.role === null);

  const headerNameColumns = findNameColumnsByHeader(columns);
  const hasNameHeader = headerNameColumns.length > 0;
  const nameColumns = hasNameHeader ? headerNameColumns : findNameColumnsByContent(unknownColumns);

  // Beside a known name header, an unknown header is not a translation: its numbers are marks and its M is a size.
  const inferredGenderColumn = unknownColumns
    .filter(containsGenders)
    .find((column) => !hasNameHeader || containsFemale(column));
  const inferredStrengthColumn = hasNameHeader ? undefined : unknownColumns.find(containsStrengths);

  const genderColumns = columns.filter((column) => column.role === 'gender');
  const genderColumn = genderColumns.find(containsGenders) ?? genderColumns.at(0) ?? inferredGenderColumn;
  const strengthColumns = columns.filter((column) => column.role === 'strength');
  const strengthColumn = strengthColumns.find(containsStrengths) ?? strengthColumns.at(0) ?? inferredStrengthColumn;

  return {
    headerRowIndex,
    nameColumnIndexes: nameColumns.map((column) => column.index),
    genderColumnIndex: genderColumn?.index ?? null,
    strengthColumnIndex: strengthColumn?.index ?? null,
  };
}
