import clamp from 'lodash/clamp';

import { MAX_STRENGTH, MIN_STRENGTH } from '@/lib/limits';

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

export function countFilledCells(row: string[]): number {
  return row.filter(isFilled).length;
}

/** Returns whether `cell` starts with a letter and is not a code, a date or an e-mail address. */
export function isAlphabetic(cell: string): boolean {
  return /^\s*\p{L}[^\d@]*$/u.test(cell);
}

/** Accepts a decimal comma and full-width digits. Returns null for a blank or non-numeric cell. */
export function parseNumber(cell: string): number | null {
  const value = Number(cell.normalize('NFKC').replace(',', '.'));
  return isFilled(cell) && Number.isFinite(value) ? value : null;
}

/** Returns null for anything but f, female, m and male, in any letter case. */
export function parseGender(cell: string): 'female' | 'male' | null {
  const value = cell.trim().toLowerCase();
  if (value === 'f' || value === 'female') return 'female';
  if (value === 'm' || value === 'male') return 'male';
  return null;
}

/** Rounds and clamps a number to a strength. Returns null for a blank or non-numeric cell. */
export function parseStrength(cell: string): number | null {
  const value = parseNumber(cell);
  return value === null ? null : clamp(Math.round(value), MIN_STRENGTH, MAX_STRENGTH);
}

export function joinCells(row: string[], columnIndexes: number[]): string {
  return columnIndexes.map((columnIndex) => row[columnIndex] ?? '').join(' ');
}
