import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { radii, sizes, spacing, typography } from '@/lib/theme/tokens';

import { Field } from './Field';
import { Input } from './Input';

type Props = TextInputProps & {
  label: string;
  error?: string | null;
  /** Shows the number pad and large digits. */
  isNumeric?: boolean;
};

export function TextField({ label, error, isNumeric, style, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <Input
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode={isNumeric ? 'numeric' : 'text'}
        style={[
          styles.input,
          isNumeric && styles.numeric,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  numeric: {
    paddingVertical: spacing.xs,
    fontFamily: typography.score.fontFamily,
    fontSize: 40,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.danger },
}));
