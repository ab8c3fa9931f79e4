import { normalizeText } from '@/lib/text';

import { isFilled } from './cellValues';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';

const LINE_BREAK = /[\n-\r\u0085\u2028\u2029]+/;
// Includes the Chinese, Japanese and Arabic commas.
const NAME_SEPARATOR = /[,;\t，、،]/;
const TRAILING_SEPARATOR = / ?[,;]$/;
const BULLET = /^(?:(?:[-*–—•◦‣⁃·∙▪▫■□●○►▶➤→✓✔✅☐☑\uF0B7]\uFE0F?|[+>] |\[[ x]?\]) ?)+/i;
// "1.", "1)", "(1)", "1 -", "#1" and keycap emoji. A digit after the punctuation, as in "1-2", is part of a name.
const LIST_NUMBER = /^(?:\(?\d{1,4} ?[.):–、-]+(?!\d)|#\d{1,4} |(?:\d\uFE0F?\u20E3|🔟)+) ?/;
const BARE_NUMBER = /^\d{1,4} /;

/**
 * Returns the names in `text`: one a line, or a single comma-separated line, without list numbers and bullets.
 * Throws `ImportError` with the code `tooManyRows`.
 */
export function parsePastedNames(text: string): string[] {
  const lines = text.split(LINE_BREAK).filter((line) => normalizeText(line) !== '');
  const entries = (lines.length === 1 ? lines[0].split(NAME_SEPARATOR) : lines).map(normalizeText).filter(isFilled);
  // A number without punctuation can start a name ("50 Cent"), so it is a list number only if every entry has one.
  const hasBareNumbers = entries.length > 1 && entries.every((entry) => BARE_NUMBER.test(entry));
  const names = entries
    .map((entry) => (hasBareNumbers ? entry.replace(BARE_NUMBER, '') : entry))
    .map((entry) => entry.replace(BULLET, '').replace(LIST_NUMBER, '').replace(TRAILING_SEPARATOR, ''))
    .filter(isFilled);

  if (names.length > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows', `text must have at most ${MAX_ROW_COUNT} names, has ${names.length}`);
  }
  return names;
}
