import { translateMessage } from '@/lib/i18n';
import { countCharacters, normalizeText } from '@/lib/text';

/** Returns the message for text that is too long once normalized as the repositories do, or null. */
export function validateOptionalText(text: string, maxLength: number): string | null {
  return countCharacters(normalizeText(text)) > maxLength
    ? translateMessage('common.textTooLong', { max: maxLength })
    : null;
}

export function validateName(name: string, maxLength: number): string | null {
  return normalizeText(name) === '' ? translateMessage('common.nameRequired') : validateOptionalText(name, maxLength);
}

/** Reads a field of digits, where blank is 0. Returns NaN for anything else, such as "1.5" or "-3". */
export function parseWholeNumber(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}
