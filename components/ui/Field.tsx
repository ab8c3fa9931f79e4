import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { spacing } from '@/lib/theme/tokens';

import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="control" color="danger">
      {message}
    </Text>
  );
}

type Props = { label: string; error?: string | null; children: ReactNode };

/** A form control with its label above and its error below. */
export function Field({ label, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="sectionLabel" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
