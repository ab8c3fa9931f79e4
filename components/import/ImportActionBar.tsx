import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/lib/hooks/useAction';
import { translateMessage } from '@/lib/i18n';

type Props = { playerCount: number; emptyHint: string; onImport: () => Promise<void> };

export function ImportActionBar({ playerCount, emptyHint, onImport }: Props): ReactElement {
  const importAction = useAction(onImport);
  return (
    <ActionBar hint={playerCount === 0 && emptyHint}>
      <Button
        label={
          playerCount === 0
            ? translateMessage('import.submitNone')
            : translateMessage('import.submit', { count: playerCount })
        }
        disabled={playerCount === 0}
        isBusy={importAction.isRunning}
        onPress={importAction.run}
      />
    </ActionBar>
  );
}
