import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme/tokens';

import { LIST_BOTTOM_PADDING, listDefaults } from './listDefaults';
import { ContentWidthContext } from './ScreenBody';

type Columns = { columnCount: number; columnWidth: number };

/** Fits columns of at least `minColumnWidth`, which grows with the system's text size, between the screen margins. */
export function useColumns(minColumnWidth: number, gap: number, maxColumnCount = Infinity): Columns {
  const { fontScale } = useWindowDimensions();
  const width = useContext(ContentWidthContext) - 2 * spacing.screenMargin + gap;
  const fittingCount = Math.floor(width / (minColumnWidth * Math.max(1, fontScale) + gap));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  return { columnCount, columnWidth: width / columnCount - gap };
}

function renderKeyboardAwareScrollView(scrollViewProps: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={spacing.lg} {...scrollViewProps} />;
}

type Props<Item> = {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** Omitted for a single column. */
  minColumnWidth?: number;
  maxColumnCount?: number;
  gap?: number;
  header?: ReactNode;
  emptyState?: ReactElement;
  onEndReached?: () => void;
  /** Scrolls a focused field clear of the keyboard, for a header whose field is not at the top. */
  isKeyboardAware?: boolean;
};

/** A recycling list that gains columns as the window widens. */
export function GridList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const {
    items,
    renderItem,
    minColumnWidth = Infinity,
    maxColumnCount,
    gap = spacing.xs,
    header,
    emptyState,
    onEndReached,
    isKeyboardAware,
  } = props;
  const { columnCount } = useColumns(minColumnWidth, gap, maxColumnCount);
  const cellStyle = { flexGrow: 1, paddingHorizontal: gap / 2, paddingBottom: gap };
  return (
    <FlashList
      // FlashList keeps the row heights of its previous grid when the column count changes.
      key={columnCount}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
      numColumns={columnCount}
      ListHeaderComponent={<View style={{ paddingHorizontal: gap / 2 }}>{header}</View>}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      contentContainerStyle={{ paddingHorizontal: spacing.screenMargin - gap / 2, paddingBottom: LIST_BOTTOM_PADDING }}
      renderScrollComponent={isKeyboardAware ? renderKeyboardAwareScrollView : undefined}
      {...listDefaults}
    />
  );
}
