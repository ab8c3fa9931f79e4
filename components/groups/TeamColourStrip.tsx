import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { teamColourNames } from '@/lib/theme/teamColours';
import { usePalette } from '@/lib/theme/theme';
import { spacing } from '@/lib/theme/tokens';

/** One slanted segment a team, up to one for each colour. */
export function TeamColourStrip({ colours }: { colours: string[] }): ReactElement {
  const palette = usePalette();
  const segmentColours = colours.length > 0 ? colours.slice(0, teamColourNames.length) : [palette.surfaceRaised];
  return (
    <View style={styles.strip}>
      {segmentColours.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: spacing.xs, borderRadius: 2, transform: [{ skewX: '-20deg' }] },
});
