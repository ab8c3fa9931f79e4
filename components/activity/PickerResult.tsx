import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/components/ui/Entrance';
import { FittedTitle } from '@/components/ui/FittedTitle';
import { Text } from '@/components/ui/Text';
import type { Candidate } from '@/lib/activity/spin';
import { translateMessage } from '@/lib/i18n';
import { usePalette } from '@/lib/theme/theme';
import { radii, spacing } from '@/lib/theme/tokens';

export function PickerResult({
  winner,
  width,
  height,
}: {
  winner: Candidate;
  width: number;
  height: number;
}): ReactElement {
  const { accent } = usePalette();
  const { name, colour = accent, caption } = winner;
  return (
    <Entrance
      offset={0}
      accessible
      role="group"
      aria-label={translateMessage('picker.announcement', { name })}
      style={[styles.card, { width, height, backgroundColor: colour }]}
    >
      <FittedTitle
        text={name}
        isCentered
        maxWidth={width - 2 * spacing.md}
        maxHeight={height * 0.62}
        maxFontSize={height * 0.45}
      />
      {caption !== undefined && (
        <Text
          variant="bodyStrong"
          color="onFill"
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: height / 9, lineHeight: height / 6 }}
        >
          {caption}
        </Text>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.xl },
});
