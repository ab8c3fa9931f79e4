import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useSignOut } from '@/lib/hooks/useSignOut';
import { translateMessage } from '@/lib/i18n';
import { openSheet } from '@/store/useSheetStore';
import { showToast } from '@/store/useToastStore';

export function AccountCard(): ReactElement {
  const { email } = useAccount().user;
  const { flushChanges, signOut, deleteAccount } = useSignOut();

  const signOutRequest = useAction(async () => {
    const pendingCount = await flushChanges();
    if (pendingCount === 0) return signOut();
    openSheet(
      <ConfirmSheet
        title={translateMessage('settings.signOutPendingTitle')}
        message={translateMessage('settings.signOutPending', { count: pendingCount, email })}
        confirmLabel={translateMessage('settings.signOut')}
        onConfirm={signOut}
      />,
    );
  });

  function confirmAccountDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={translateMessage('settings.deleteAccountTitle')}
        message={translateMessage('settings.deleteAccountMessage', { email })}
        confirmLabel={translateMessage('settings.deleteAccount')}
        onConfirm={() =>
          deleteAccount().catch(() =>
            showToast({ message: translateMessage('settings.deleteAccountFailed'), tone: 'error' }),
          )
        }
      />,
    );
  }

  return (
    <Card>
      <ListRow icon="person-circle-outline" label={email} />
      <ListRow
        icon="log-out-outline"
        label={translateMessage(signOutRequest.isRunning ? 'settings.signingOut' : 'settings.signOut')}
        onPress={signOutRequest.run}
      />
      <ListRow
        icon="close-circle-outline"
        label={translateMessage('settings.deleteAccount')}
        isDestructive
        onPress={confirmAccountDeletion}
      />
    </Card>
  );
}
