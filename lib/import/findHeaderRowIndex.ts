import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { countFilledCells, isFilled, parseGender, parseNumber } from './cellValues';
import { classifyHeader, isNameRole, type ColumnRole } from './classifyHeader';
import { SAMPLE_ROW_COUNT } from './limits';

const TITLE_WORD =
  /\b(roster|report|class|year|grade|term|(team|squad|guest|student|player) list|list of|lista(do)?|clase|curso|classe|klasse|(\S+(en|er|s))?liste)\b/i;
/** Includes blank rows. A longer run of single cells is a list of names. */
const MAX_TITLE_ROW_COUNT = 4;
const STARTS_WITH_WORD = /^\s*\p{L}{2}/u;

/** Words that also occur in titles, such as "Students", "Level" and "Class", weigh less. */
const ROLE_WEIGHTS: Record<ColumnRole, number> = {
  fullName: 6,
  name: 6,
  firstName: 6,
  lastName: 6,
  secondLastName: 6,
  person: 4,
  gender: 4,
  strength: 1,
  unused: 1,
};

function isGenderOrNumber(cell: string): boolean {
  return parseGender(cell) !== null || parseNumber(cell) !== null;
}

function isBlankRow(row: string[]): boolean {
  return !row.some(isFilled);
}

function isTitleRow(row: string[]): boolean {
  return countFilledCells(row) === 1 && TITLE_WORD.test(row.join(''));
}

/** Returns whether `row` is a header although only one of its cells is known, which could be the name "Guest" or "Last". */
function isHeaderWithSingleRole(role: ColumnRole, row: string[], previousRow: string[]): boolean {
  const startsTable = countFilledCells(previousRow) < countFilledCells(row) || isTitleRow(previousRow);
  switch (role) {
    case 'name':
    case 'fullName':
      return true;
    case 'firstName':
    case 'lastName':
      return startsTable || countFilledCells(row) === 1;
    case 'person':
    case 'gender':
      return startsTable && !row.some(isGenderOrNumber);
    default:
      return false;
  }
}

function scoreHeaderRow(rows: string[][], rowIndex: number): number {
  const row = rows[rowIndex];
  const previousRow = rows[rowIndex - 1] ?? [];
  const nextRow = rows[rowIndex + 1] ?? [];
  const roles = row
    // A word that repeats down its column, such as "student" in a role column, is a value.
    .filter((cell, columnIndex) => cell !== previousRow[columnIndex] && cell !== nextRow[columnIndex])
    .map(classifyHeader)
    .filter((role) => role !== null);

  if (roles.length === 1 && !isHeaderWithSingleRole(roles[0], row, previousRow)) return 0;
  return sumBy(roles, (role) => ROLE_WEIGHTS[role]);
}

function findKnownHeader(rows: string[][]): number | undefined {
  // A row of several known headers and nothing else is certain, even if a player below is called "Name".
  const certainRowIndex = rows.findIndex((row) => {
    const roles = row.filter(isFilled).map(classifyHeader);
    return roles.length > 3 && !roles.includes(null) && roles.some(isNameRole);
  });
  if (certainRowIndex !== -1) return certainRowIndex;

  const scores = rows.map((_, rowIndex) => scoreHeaderRow(rows, rowIndex));
  const bestScore = Math.max(1, ...scores);
  const bestRowIndexes = [...scores.keys()].filter((rowIndex) => scores[rowIndex] === bestScore);
  return maxBy(bestRowIndexes, (rowIndex) => countFilledCells(rows[rowIndex]));
}

/** Finds a header in unknown words: the first row with several cells, if it has a word above a column of numbers. */
function findUnknownHeader(rows: string[][]): number | undefined {
  const rowIndex = rows.findIndex((row) => countFilledCells(row) > 1);
  if (rowIndex === -1 || rows[rowIndex].some(isGenderOrNumber)) return undefined;

  const dataRows = rows.slice(rowIndex + 1);
  const hasWordAboveNumbers = rows[rowIndex].some((header, columnIndex) => {
    const cells = dataRows.map((row) => row[columnIndex] ?? '').filter(isFilled);
    return STARTS_WITH_WORD.test(header) && cells.length > 0 && cells.every((cell) => parseNumber(cell) !== null);
  });
  return hasWordAboveNumbers ? rowIndex : undefined;
}

/** Finds the last of the title rows and blank rows above a table that has no header. */
function findTitleEnd(rows: string[][]): number | undefined {
  // Single cells that a blank row separates from a table of several columns are titles, whatever their words.
  const tableRowIndex = rows.findIndex((row) => countFilledCells(row) > 1);
  const isSeparated = tableRowIndex > 0 && tableRowIndex <= MAX_TITLE_ROW_COUNT && isBlankRow(rows[tableRowIndex - 1]);
  const dataRowIndex = isSeparated ? tableRowIndex : rows.findIndex((row) => !isBlankRow(row) && !isTitleRow(row));
  return dataRowIndex > 0 && !rows.slice(0, dataRowIndex).every(isBlankRow) ? dataRowIndex - 1 : undefined;
}

export function getFirstDataRowIndex(headerRowIndex: number | null): number {
  return headerRowIndex === null ? 0 : headerRowIndex + 1;
}

/**
 * Returns the index of the header row, below any title rows, or null when the data starts at once. Titles without a
 * header count as the header, so that they are not imported.
 */
export function findHeaderRowIndex(rows: string[][]): number | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return findKnownHeader(sampleRows) ?? findUnknownHeader(sampleRows) ?? findTitleEnd(sampleRows) ?? null;
}
