import { utf8fromString } from '@exodus/bytes/utf8.js';

import { normalizeText } from '@/lib/text';

import type { FileFormat } from './fileTypes';

const MAX_FILE_NAME_BYTES = 255;
// Reserved by a file system, or not allowed unescaped in the path of a file: URI.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`]/g;
// A leading dot hides the file, and a leading hyphen reads as a command-line option.
const RESERVED_PREFIX = /^[. -]+/;

function formatLocalDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns a name such as "Year 7 PE 2027-01-09.pdf", valid on iOS, Android and a recipient's computer. */
export function buildFileName(groupName: string, date: Date, extension: FileFormat): string {
  const suffix = ` ${formatLocalDate(date)}.${extension}`;
  const safeName = normalizeText(groupName.replace(RESERVED_CHARACTERS, ' ')).replace(RESERVED_PREFIX, '');

  let stem = '';
  for (const character of safeName) {
    // iOS decomposes file names, which can lengthen them.
    if (utf8fromString((stem + character + suffix).normalize('NFD')).length > MAX_FILE_NAME_BYTES) break;
    stem += character;
  }
  return (stem.trimEnd() + suffix).trimStart();
}
