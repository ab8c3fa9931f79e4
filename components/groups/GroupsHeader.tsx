import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Header } from '@/components/ui/Header';
import { translateMessage } from '@/lib/i18n';
import { iconSizes, spacing } from '@/lib/theme/tokens';

export function GroupsHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Header
      title={translateMessage('groups.title')}
      leading={
        <View style={styles.brandMark}>
          <BrandMark size={iconSizes.xl} />
        </View>
      }
      actions={children}
    />
  );
}

const styles = StyleSheet.create({ brandMark: { paddingHorizontal: spacing.xs } });
