import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import { countFilledCells, isFilled, parseGender, parseNumber } from './cellValues';
import { classifyHeader, isNameRole, type ColumnRole } from './classifyHeader';
import { SAMPLE_ROW_COUNT } from './limits';

const TITLE_WORD =
  /\b(roster|report|class|year|grade|term|(team|squad|guest|student|player) list|list of|lista(do)?|clase|curso|classe|klasse)\b|liste\b/i;
const STARTS_WITH_WORD = /^\s*\p{L}{2}/u;

function isGenderOrNumber(cell: string): boolean {
  return parseGender(cell) !== null || parseNumber(cell) !== null;
}

function isBlankRow(row: string[]): boolean {
  return !row.some(isFilled);
}

function isTitleRow(row: string[]): boolean {
  return countFilledCells(row) === 1 && TITLE_WORD.test(row.join(''));
}

/** A name header outweighs a word such as "Students", which can also be a title. */
function getRoleWeight(role: ColumnRole): number {
  if (role === 'person') return 2;
  return isNameRole(role) ? 3 : 1;
}

/** Sums the weights of a row's known headers. Returns 0 when its only match may be a value, such as the name "Guest". */
function scoreHeaderRow(rows: string[][], rowIndex: number): number {
  const row = rows[rowIndex];
  const previousRow = rows[rowIndex - 1] ?? [];
  const nextRow = rows[rowIndex + 1] ?? [];
  const roles = row
    // A word that repeats down its column, such as "student" in a role column, is a value.
    .filter((cell, columnIndex) => cell !== previousRow[columnIndex] && cell !== nextRow[columnIndex])
    .map(classifyHeader)
    .filter((role) => role !== null);

  if (roles.length === 1) {
    const [role] = roles;
    const startsTable = countFilledCells(previousRow) < countFilledCells(row) || isTitleRow(previousRow);
    if (role === 'strength' || role === 'unused') return 0;
    if ((role === 'person' || role === 'gender') && (!startsTable || row.some(isGenderOrNumber))) return 0;
  }
  return sumBy(roles, getRoleWeight);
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
  const firstDataRowIndex = rows.findIndex((row) => !isBlankRow(row) && !isTitleRow(row));
  return firstDataRowIndex > 0 && rows.slice(0, firstDataRowIndex).some(isTitleRow) ? firstDataRowIndex - 1 : undefined;
}

/**
 * Returns the index of the header row, below any title rows, or null when the data starts at once. Titles without a
 * header count as the header, so that they are not imported.
 */
export function findHeaderRowIndex(rows: string[][]): number | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return findKnownHeader(sampleRows) ?? findUnknownHeader(sampleRows) ?? findTitleEnd(sampleRows) ?? null;
}
