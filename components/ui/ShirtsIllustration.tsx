import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { teamColours } from '@/lib/theme/teamColours';

import { Icon } from './Icon';

const MAX_SHIRT_SIZE = 104;

export function ShirtsIllustration(): ReactElement {
  const size = Math.min(MAX_SHIRT_SIZE, useWindowDimensions().height / 8);
  return (
    <View style={styles.shirts}>
      <View style={styles.leftShirt}>
        <Icon name="shirt" size={size * 0.75} fill={teamColours.red} />
      </View>
      <View style={[styles.middleShirt, { marginHorizontal: -size / 6 }]}>
        <Icon name="shirt" size={size} color="accent" />
      </View>
      <View style={styles.rightShirt}>
        <Icon name="shirt" size={size * 0.75} fill={teamColours.blue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shirts: { flexDirection: 'row', alignItems: 'flex-end' },
  leftShirt: { transform: [{ rotate: '-12deg' }] },
  middleShirt: { zIndex: 1 },
  rightShirt: { transform: [{ rotate: '12deg' }] },
});
