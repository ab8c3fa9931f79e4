import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Fill, Row } from '@/components/ui/Row';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { SignInFlow } from '@/lib/hooks/useSignIn';
import { translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';
import { useSessionStore } from '@/store/useSessionStore';

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const hasSessionExpired = useSessionStore((state) => state.expiredEmail !== null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  return (
    <ScreenBody
      isNarrow
      footer={
        <ActionBar>
          <Button
            label={translateMessage('signIn.sendCode')}
            icon="mail-outline"
            isBusy={flow.isBusy}
            onPress={flow.requestCode}
          />
        </ActionBar>
      }
    >
      <ScrollContent gap="sm">
        <View style={styles.brand}>
          {!isKeyboardVisible && (
            <>
              <BrandMark size={height / 7} />
              <Text role="heading" variant="display" isCentered>
                {translateMessage('common.appName')}
              </Text>
              <Text color="textSecondary" isCentered style={styles.tagline}>
                {translateMessage('signIn.tagline')}
              </Text>
            </>
          )}
        </View>
        {hasSessionExpired && <Banner tone="info" message={translateMessage('signIn.sessionExpired')} />}
        <TextField
          label={translateMessage('signIn.emailLabel')}
          placeholder={translateMessage('signIn.emailPlaceholder')}
          value={flow.email}
          onChangeText={flow.changeEmail}
          onSubmitEditing={flow.requestCode}
          error={flow.errorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          returnKeyType="send"
        />
        <Row gap="md">
          <Fill>
            <Text variant="caption" color="textSecondary">
              {translateMessage('signIn.emailHint')}
            </Text>
          </Fill>
          <TextButton label={translateMessage('privacy.title')} onPress={() => router.navigate('/privacy')} />
        </Row>
      </ScrollContent>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  tagline: { maxWidth: 280 },
});
