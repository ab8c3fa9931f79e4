import findLastIndex from 'lodash/findLastIndex';

import type { Gender } from '@/lib/api/types';
import { DEFAULT_STRENGTH } from '@/lib/limits';

import { isFilled, joinCells, parseGender, parseStrength } from './cellValues';
import { getFirstDataRowIndex } from './findHeaderRowIndex';
import { ImportError } from './ImportError';
import { isAnnotationRow } from './isAnnotationRow';
import { MAX_ROW_COUNT } from './limits';
import { selectNewPlayers, type PlayerSelection, type SkipReason } from './selectNewPlayers';
import type { ColumnMapping } from './suggestColumnMapping';

interface ImportedPlayer {
  name: string;
  gender: Gender;
  strength: number;
}

/** The counts cover the filled cells of added players that fell back to the default value. */
interface ParsedPlayerRows extends PlayerSelection<ImportedPlayer> {
  unrecognizedGenderCount: number;
  unrecognizedStrengthCount: number;
}

function getCell(row: string[], columnIndex: number | null): string {
  return columnIndex === null ? '' : (row[columnIndex] ?? '');
}

function parsePlayer(row: string[], mapping: ColumnMapping): ImportedPlayer {
  return {
    name: joinCells(row, mapping.nameColumnIndexes),
    gender: parseGender(getCell(row, mapping.genderColumnIndex)) ?? 'unset',
    strength: parseStrength(getCell(row, mapping.strengthColumnIndex)) ?? DEFAULT_STRENGTH,
  };
}

/**
 * Converts the rows below the header to players. `excludedRowIndexes` are indexes into `rows`. Throws `ImportError`:
 * `noPlayers` when no row lies below the header, and `tooManyRows`. When every row is skipped, `players` is empty.
 */
export function parsePlayerRows(
  rows: string[][],
  mapping: ColumnMapping,
  existingNames: string[],
  excludedRowIndexes: ReadonlySet<number> = new Set(),
): ParsedPlayerRows {
  const { headerRowIndex, nameColumnIndexes } = mapping;
  const firstRowIndex = getFirstDataRowIndex(headerRowIndex);
  const titleAndHeaderRows = rows.slice(0, firstRowIndex);
  const dataRows = rows.slice(firstRowIndex, findLastIndex(rows, (row) => row.some(isFilled)) + 1);
  if (dataRows.length === 0) throw new ImportError('noPlayers', `rows has no data from index ${firstRowIndex}`);

  function getSourceSkipReason(rowIndex: number, name: string): SkipReason | null {
    const row = rows[rowIndex];
    // A report repeats its title and header on every page.
    const repeatsHeader = titleAndHeaderRows.some((topRow) => row.every((cell, index) => cell === topRow[index]));
    if (repeatsHeader || isAnnotationRow(row, name, nameColumnIndexes)) return 'notPlayer';
    return excludedRowIndexes.has(rowIndex) ? 'excluded' : null;
  }

  const selection = selectNewPlayers(
    dataRows.map((row) => parsePlayer(row, mapping)),
    existingNames.map((name) => ({ name })),
    { firstRowIndex, getSourceSkipReason },
  );
  const surplusRows = selection.rowResults.slice(MAX_ROW_COUNT);
  if (surplusRows.some(({ skipReason }) => skipReason !== 'emptyName' && skipReason !== 'notPlayer')) {
    throw new ImportError('tooManyRows', `rows must have at most ${MAX_ROW_COUNT} data rows, has ${dataRows.length}`);
  }

  function countUnrecognized(columnIndex: number | null, parseCell: (cell: string) => unknown): number {
    return selection.rowResults.filter(({ rowIndex, skipReason }) => {
      const cell = getCell(rows[rowIndex], columnIndex);
      return skipReason === null && isFilled(cell) && parseCell(cell) === null;
    }).length;
  }

  return {
    ...selection,
    unrecognizedGenderCount: countUnrecognized(mapping.genderColumnIndex, parseGender),
    unrecognizedStrengthCount: countUnrecognized(mapping.strengthColumnIndex, parseStrength),
  };
}
