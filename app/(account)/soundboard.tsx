import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SoundTile } from '@/components/activity/SoundTile';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { soundIds } from '@/lib/activity/sounds';
import { translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';

/** Each count divides the twelve sounds into full rows. */
function calculateColumnCount(aspectRatio: number, fontScale: number): number {
  if (aspectRatio > 1.7) return 6;
  if (aspectRatio > 1) return 4;
  return fontScale > 1.2 ? 2 : 3;
}

export default function SoundboardScreen(): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    <Screen>
      <Header title={translateMessage('soundboard.title')} backIcon="close" />
      <ScreenBody>
        <ScrollContent gap="sm">
          {chunk(soundIds, calculateColumnCount(width / height, fontScale)).map((rowSoundIds) => (
            <View key={rowSoundIds[0]} style={styles.row}>
              {rowSoundIds.map((soundId) => (
                <SoundTile key={soundId} soundId={soundId} />
              ))}
            </View>
          ))}
        </ScrollContent>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm } });
