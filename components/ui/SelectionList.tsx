import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNameSearch } from '@/lib/hooks/useNameSearch';
import { translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

import { CardSegment } from './CardSegment';
import { CheckRow } from './CheckRow';
import { GridList } from './GridList';
import { NoMatches, SearchField } from './SearchField';
import { SectionHeader } from './SectionHeader';

type Props = {
  items: { id: string; name: string; description?: string }[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
  header?: ReactNode;
};

/** A searchable multi-select list. "Select all" applies to the names that match the search. */
export function SelectionList({ items, selectedIds, onChange, header }: Props): ReactElement {
  const { query, setQuery, matches } = useNameSearch(items);
  const areAllSelected = matches.every((item) => selectedIds.has(item.id));

  function setSelected(changedItems: { id: string }[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedItems) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChange(nextIds);
  }

  return (
    <GridList
      items={matches}
      gap={0}
      header={
        <>
          <View style={styles.controls}>
            {header}
            <SearchField query={query} onChange={setQuery} />
          </View>
          <SectionHeader
            title={translateMessage('common.selectedCount', { selected: selectedIds.size, total: items.length })}
            action={
              matches.length > 0 && {
                label: translateMessage(areAllSelected ? 'common.selectNone' : 'common.selectAll'),
                onPress: () => setSelected(matches, !areAllSelected),
              }
            }
          />
        </>
      }
      emptyState={<NoMatches query={query} onChange={setQuery} />}
      renderItem={(item, index) => (
        <CardSegment index={index} itemCount={matches.length}>
          <CheckRow
            role="checkbox"
            label={item.name}
            description={item.description}
            isChecked={selectedIds.has(item.id)}
            onPress={() => setSelected([item], !selectedIds.has(item.id))}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
