import { useContext, type ComponentPropsWithRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { ThemeContext, createThemedStyles, usePalette } from '@/lib/theme/theme';
import { typography } from '@/lib/theme/tokens';

export type InputProps = ComponentPropsWithRef<typeof TextInput>;

/** A borderless text input in the theme's font and colours. */
export function Input({ style, ...inputProps }: InputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      keyboardAppearance={useContext(ThemeContext)}
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accentText}
      maxFontSizeMultiplier={2}
      autoCorrect={false}
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
