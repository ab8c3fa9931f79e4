import type { ReactElement } from 'react';

import { translateMessage } from '@/lib/i18n';
import { createThemedStyles } from '@/lib/theme/theme';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Row';

type Props = { query: string; onChange: (query: string) => void };

export function SearchField({
  query,
  onChange,
  label = translateMessage('common.search'),
}: Props & { label?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <Input
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={translateMessage('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

export function NoMatches({ query, onChange }: Props): ReactElement {
  return (
    <EmptyState
      icon="search"
      title={translateMessage('common.noMatchesTitle')}
      message={translateMessage('common.noMatchesMessage', { query: query.trim() })}
      action={{ label: translateMessage('common.clearSearch'), variant: 'secondary', onPress: () => onChange('') }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  field: {
    paddingLeft: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
