import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useAndroidBackButton } from '@/lib/hooks/useAndroidBackButton';
import { CODE_LENGTH, type SignInFlow } from '@/lib/hooks/useSignIn';
import { translateMessage } from '@/lib/i18n';

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  useAndroidBackButton(flow.returnToEmail);
  return (
    <>
      <Header title={translateMessage('signIn.codeTitle')} onBack={flow.returnToEmail} />
      <ScreenBody
        isNarrow
        footer={
          <ActionBar>
            <Button label={translateMessage('signIn.submit')} isBusy={flow.isBusy} onPress={flow.submitCode} />
          </ActionBar>
        }
      >
        <ScrollContent gap="md">
          <Text color="textSecondary">{translateMessage('signIn.codeSent', { email: flow.email.trim() })}</Text>
          <TextField
            isNumeric
            label={translateMessage('signIn.codeLabel')}
            placeholder={'·'.repeat(CODE_LENGTH)}
            value={flow.code}
            onChangeText={flow.changeCode}
            onSubmitEditing={flow.submitCode}
            error={flow.errorMessage}
            autoComplete="one-time-code"
            autoFocus
          />
          <TextButton icon="refresh" label={translateMessage('signIn.resend')} onPress={flow.requestCode} />
        </ScrollContent>
      </ScreenBody>
    </>
  );
}
