import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/theme';
import { sizes, spacing } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Tab = { id: string; label: string; icon: IconName; selectedIcon: IconName };

type Props = { tabs: Tab[]; selectedId: string; onSelect: (id: string) => void };

export function TabBar({ tabs, selectedId, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ id, label, icon, selectedIcon }) => {
        const isSelected = id === selectedId;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} />
            <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderColor: palette.border,
  },
  selectedTab: { borderColor: palette.accentText },
  label: { flexShrink: 1 },
}));
