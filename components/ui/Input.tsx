import { useContext, useRef, type ReactElement } from 'react';
import { Platform, TextInput, type FocusEvent, type TextInputProps } from 'react-native';

import { ThemeContext, createThemedStyles, usePalette } from '@/lib/theme/theme';
import { typography } from '@/lib/theme/tokens';

/** A borderless text input in the theme's font and colours. */
export function Input({ style, onFocus, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function handleFocus(event: FocusEvent): void {
    // iOS honours `selectTextOnFocus` only when focus comes from a `focus()` call.
    if (inputProps.selectTextOnFocus && Platform.OS === 'ios')
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      onFocus={handleFocus}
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
