import type { ReactElement } from 'react';

import { useAction } from '@/lib/hooks/useAction';
import { translateMessage } from '@/lib/i18n';
import { closeSheet } from '@/store/useSheetStore';

import { Button } from './Button';
import { Sheet, SheetContent } from './Sheet';
import { Text } from './Text';

type Props = { title: string; message: string; confirmLabel: string; onConfirm: () => Promise<unknown> };

/** Asks before a loss. `message` names what will be lost. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm }: Props): ReactElement {
  const confirmation = useAction(async () => {
    await onConfirm();
    closeSheet();
  });
  return (
    <Sheet title={title}>
      <SheetContent
        buttons={
          <>
            <Button variant="secondary" label={translateMessage('common.cancel')} onPress={closeSheet} />
            <Button variant="danger" label={confirmLabel} isBusy={confirmation.isRunning} onPress={confirmation.run} />
          </>
        }
      >
        <Text color="textSecondary">{message}</Text>
      </SheetContent>
    </Sheet>
  );
}
