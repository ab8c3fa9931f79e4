import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { MAX_STRENGTH, MIN_STRENGTH } from '@/lib/limits';

import { countFilledCells, isAlphabetic, isFilled, parseGender, parseNumber } from './cellValues';
import { classifyHeader, hasPersonWord, type ColumnRole } from './classifyHeader';
import { findHeaderRowIndex, getFirstDataRowIndex } from './findHeaderRowIndex';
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
  header: string;
  role: ColumnRole | null;
  /** The filled cells among the first data rows. */
  cells: string[];
}

/** Names repeat, so a name column need only score this fraction of the best column's score. */
const MIN_NAME_SCORE_RATIO = 0.7;

/** In a header of two rows, a cell that is merged over both has its text in the upper one. */
function listHeaders(rows: string[][], headerRowIndex: number): string[] {
  const headerRow = rows[headerRowIndex] ?? [];
  const upperRow = rows[headerRowIndex - 1] ?? [];
  return countFilledCells(upperRow) > 1 ? headerRow.map((header, index) => header || upperRow[index]) : headerRow;
}

function listColumns(rows: string[][], headerRowIndex: number | null): Column[] {
  const headers = headerRowIndex === null ? [] : listHeaders(rows, headerRowIndex);
  const firstRowIndex = getFirstDataRowIndex(headerRowIndex);
  const sampleRows = rows.slice(firstRowIndex, firstRowIndex + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headers.length, ...sampleRows.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headers[index] ?? '';
    const cells = sampleRows.map((row) => (row[index] ?? '').trim()).filter(isFilled);
    const role = classifyHeader(header);
    // A column headed "Student" can hold student numbers.
    const containsIds = role === 'person' && cells.every((cell) => parseNumber(cell) !== null);
    return { index, header, role: containsIds ? 'unused' : role, cells };
  });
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

function containsSingleWords(column: Column): boolean {
  return matchesMostCells(column, (cell) => /^[^\s\d]{2,}$/.test(cell));
}

/** Of several columns with `role`, prefers the player's to a parent's, and otherwise the fullest. */
function findColumn(columns: Column[], role: ColumnRole): Column | undefined {
  const candidates = columns.filter((column) => column.role === role);
  const playerColumns = candidates.filter(({ header, cells }) => cells.length > 0 && hasPersonWord(header));
  return maxBy(playerColumns.length > 0 ? playerColumns : candidates, ({ cells }) => cells.length);
}

/** A "Name" header that is merged over the first and last names leaves the second column without a header. */
function listMergedColumns(name: Column, nextColumn: Column | undefined): Column[] {
  const isMerged = nextColumn?.header === '' && findNameColumnsByContent([name, nextColumn]).length === 2;
  return isMerged ? [name, nextColumn] : [name];
}

function findNameColumnsByHeader(columns: Column[]): Column[] {
  const firstName = findColumn(columns, 'firstName');
  const lastNames = compact([findColumn(columns, 'lastName'), findColumn(columns, 'secondLastName')]);
  if (firstName && firstName.cells.length > 0 && lastNames.length > 0) return [firstName, ...lastNames];

  const fullName = findColumn(columns, 'fullName');
  if (fullName) return [fullName];

  const name = findColumn(columns, 'name') ?? findColumn(columns, 'person');
  if (!name) return compact([firstName, ...lastNames]);

  const namePart = firstName ?? lastNames.at(0);
  if (!namePart) return listMergedColumns(name, columns.at(name.index + 1));

  const isInFullName = (part: string): boolean => name.cells.some((cell) => cell.includes(' ') && cell.includes(part));
  if (matchesMostCells(namePart, isInFullName)) return [name];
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
