import maxBy from 'lodash/maxBy';

import { countFilledCells, isAlphabetic, isFilled, parseGender, parseNumber } from './cellValues';
import { classifyHeader, isNameRole } from './classifyHeader';
import { SAMPLE_ROW_COUNT } from './limits';

/** Counts the known headers in a row; a name header counts twice. Returns 0 when a single match may be a value. */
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
    const startsTable = countFilledCells(previousRow) < countFilledCells(row) && !row.some(isGenderOrNumber);
    if (role === 'strength' || role === 'unused') return 0;
    if ((role === 'person' || role === 'gender') && !startsTable) return 0;
  }
  return roles.length + roles.filter(isNameRole).length;
}

function isGenderOrNumber(cell: string): boolean {
  return parseGender(cell) !== null || parseNumber(cell) !== null;
}

/** Finds a header in unknown words: the first row with several cells, if it has text above a column of numbers. */
function findHeaderByContent(rows: string[][]): number | null {
  const rowIndex = rows.findIndex((row) => countFilledCells(row) > 1);
  if (rowIndex === -1 || rows[rowIndex].some(isGenderOrNumber)) return null;

  const dataRows = rows.slice(rowIndex + 1);
  const hasTextAboveNumbers = rows[rowIndex].some((header, columnIndex) => {
    const cells = dataRows.map((row) => row[columnIndex] ?? '').filter(isFilled);
    return isAlphabetic(header) && cells.length > 0 && cells.every((cell) => parseNumber(cell) !== null);
  });
  return hasTextAboveNumbers ? rowIndex : null;
}

/** Returns the index of the header row, below any title rows, or null when `rows` has no header. */
export function findHeaderRowIndex(rows: string[][]): number | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const scores = sampleRows.map((_, rowIndex) => scoreHeaderRow(sampleRows, rowIndex));
  const bestScore = Math.max(1, ...scores);
  const bestRowIndexes = [...scores.keys()].filter((rowIndex) => scores[rowIndex] === bestScore);
  return maxBy(bestRowIndexes, (rowIndex) => countFilledCells(rows[rowIndex])) ?? findHeaderByContent(sampleRows);
}
