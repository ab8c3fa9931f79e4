import * as fc from 'fast-check';

import { countCharacters, normalizeText } from '@/lib/text';

describe('normalizeText', () => {
  it.each([
    ['trims and collapses spaces', '  Ann \u00A0 Lee ', 'Ann Lee'],
    ['replaces line breaks and tabs with a space', 'Ann\r\n\tLee', 'Ann Lee'],
    ['composes accents', 'Rene\u0301', 'René'],
    ['removes control characters', 'An\u0000n\u007F', 'Ann'],
    ['removes directional and zero-width marks', '\u202AAnn\u202C\u200B\uFEFF', 'Ann'],
    ['removes an unpaired surrogate', 'Ann\uD83E', 'Ann'],
    ['keeps the joiner of an emoji sequence', '👩\u200D🏫', '👩\u200D🏫'],
  ])('%s', (_title, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('countCharacters', () => {
  it('counts a surrogate pair once', () => {
    expect(countCharacters('Kira 🦊')).toBe(6);
  });
});
