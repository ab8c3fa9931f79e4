import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/tokens';
import { closeSheet } from '@/store/useSheetStore';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = ListRowProps & { onPress: () => unknown };

export function MenuSheet({ title, items }: { title: string; items: MenuItem[] }): ReactElement {
  return (
    <Sheet title={title}>
      <ScrollView contentContainerStyle={styles.items} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            onPress={() => {
              closeSheet();
              return item.onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ items: { paddingHorizontal: spacing.xxs, gap: spacing.xxs } });
