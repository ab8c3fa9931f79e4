import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';
import { usePalette } from '@/lib/theme/theme';
import { typography, type TextVariant } from '@/lib/theme/tokens';

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; isCentered?: boolean };

/** Display type is already large, so it grows less than body text with the system's text size. */
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1,
  screenTitle: 1.3,
  cardTitle: 1.5,
  score: 1.5,
  button: 1.5,
  toolLabel: 1.1,
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...textProps }: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      style={[styles[variant], isCentered ? styles.centered : styles.leading, { color: palette[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Explicit, so that a right-to-left name lines up with its list and does not reverse the sentence around it.
  centered: { textAlign: 'center', writingDirection: 'ltr' },
  leading: { textAlign: 'left', writingDirection: 'ltr' },
});
