import type { ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';

import { Text } from './Text';

/** The advance of a tabular digit in Barlow Condensed ExtraBold, in ems, rounded up. */
const DIGIT_WIDTH_EM = 0.54;

export type NumeralsProps = { maxWidth: number; maxFontSize: number; color?: ColorToken };

/** Digits set as large as fit in `maxWidth`. They are sized by their container, not by the system's text size. */
export function Numerals({ text, maxWidth, maxFontSize, color }: NumeralsProps & { text: string }): ReactElement {
  const fontSize = Math.max(1, Math.floor(Math.min(maxFontSize, maxWidth / (text.length * DIGIT_WIDTH_EM))));
  return (
    <Text
      variant="score"
      color={color}
      isCentered
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: fontSize * 1.2, marginVertical: -fontSize * 0.1 }}
    >
      {text}
    </Text>
  );
}
