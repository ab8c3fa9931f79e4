import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

type Props = { index: number; itemCount: number; children: ReactNode };

/** One row's slice of a card, so that the rows of a recycling list read as a single card. */
export function CardSegment({ index, itemCount, children }: Props): ReactElement {
  return <Card style={[index > 0 && styles.joinedAbove, index < itemCount - 1 && styles.joinedBelow]}>{children}</Card>;
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
