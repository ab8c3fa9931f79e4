import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useNameSearch } from '@/lib/hooks/useNameSearch';
import { spacing } from '@/lib/theme/tokens';
import { closeSheet } from '@/store/useSheetStore';

import { CheckRow } from './CheckRow';
import { listDefaults } from './listDefaults';
import { ListRow, type ListRowProps } from './ListRow';
import { NoMatches, SearchField } from './SearchField';
import { Sheet } from './Sheet';

const ESTIMATED_ROW_HEIGHT = 54;
const MAX_ITEMS_WITHOUT_SEARCH = 12;

type ListSheetItem = { id: string; name: string } & Pick<ListRowProps, 'description' | 'value' | 'icon' | 'iconFill'>;

type Props<Item> = {
  title: string;
  items: Item[];
  /** Turns the rows into radio buttons. */
  selectedId?: string;
  /** Omitted for a read-only list. */
  onSelect?: (item: Item) => unknown;
};

/** A sheet for lists of any length. */
export function ListSheet<Item extends ListSheetItem>({
  title,
  items,
  selectedId,
  onSelect,
}: Props<Item>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const { query, setQuery, matches } = useNameSearch(items);

  function renderRow(item: Item): ReactElement {
    const { name, description, value, icon, iconFill } = item;
    const rowProps = { label: name, description, value, icon, iconFill };
    if (!onSelect) return <ListRow {...rowProps} />;

    const selectItem = (): unknown => {
      closeSheet();
      return onSelect(item);
    };
    if (selectedId === undefined) return <ListRow {...rowProps} onPress={selectItem} />;
    return <CheckRow {...rowProps} role="radio" isChecked={item.id === selectedId} onPress={selectItem} />;
  }

  return (
    <Sheet title={title}>
      {items.length > MAX_ITEMS_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField query={query} onChange={setQuery} />
        </View>
      )}
      <View style={[styles.list, { height: Math.min(items.length * ESTIMATED_ROW_HEIGHT * fontScale, height * 0.66) }]}>
        <FlashList
          data={matches}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => renderRow(item)}
          ListEmptyComponent={<NoMatches query={query} onChange={setQuery} />}
          {...listDefaults}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.xs },
  list: { flexShrink: 1, paddingHorizontal: spacing.xxs },
});
