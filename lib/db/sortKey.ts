import deburr from 'lodash/deburr';

const DIGIT_RUN_WIDTH = 10;

/**
 * Returns a key whose binary order is the alphabetical order of names, ignoring case and diacritics, with "Player 2"
 * before "Player 10". It replaces `Intl.Collator`, which on Android makes a JNI call for each comparison.
 */
export function createSortKey(name: string): string {
  return deburr(name.normalize('NFD'))
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(DIGIT_RUN_WIDTH, '0'));
}
