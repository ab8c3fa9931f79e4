// Zero-width joiners (U+200C, U+200D) are kept: Persian, Indic scripts and emoji sequences need them.
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/gu;

/** Returns `text` as it is stored: NFC, single spaces, and no control, directional or unpaired surrogate characters. */
export function normalizeText(text: string): string {
  return text
    .replace(/[\t-\r]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Counts Unicode code points, as PostgreSQL's `char_length` and JSON Schema's `maxLength` do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
