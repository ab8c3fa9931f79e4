import { countCharacters, normalizeText } from '@/lib/text';

export const MAX_EXTERNAL_ID_LENGTH = 255;
export const MAX_SOUND_ID_LENGTH = 40;

export function parseInteger(fieldName: string, value: number, min: number, max: number): number {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${fieldName} must be an integer between ${min} and ${max}, received ${value}`);
  }
  return value;
}

/** Returns `text` normalized, and throws if that is empty or longer than `maxLength`. */
export function parseText(fieldName: string, text: string, maxLength: number): string {
  const normalizedText = normalizeText(text);
  parseInteger(`${fieldName} length`, countCharacters(normalizedText), 1, maxLength);
  return normalizedText;
}

/** Like `parseText`, but returns null for missing or blank text. */
export function parseOptionalText(
  fieldName: string,
  text: string | null | undefined,
  maxLength: number,
): string | null {
  return text && normalizeText(text) ? parseText(fieldName, text, maxLength) : null;
}

export function parseColour(colour: string): string {
  if (!/^#[0-9a-f]{6}$/i.test(colour)) throw new RangeError(`colour must have the form #RRGGBB, received ${colour}`);
  return colour.toUpperCase();
}
