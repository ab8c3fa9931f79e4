import type { ReactElement, ReactNode } from 'react';

import { CheckRow } from '@/components/ui/CheckRow';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { translateMessage } from '@/lib/i18n';
import type { SkipReason } from '@/lib/import/selectNewPlayers';
import { MAX_PLAYER_NAME_LENGTH } from '@/lib/limits';

export function describeSkipReason(reason: SkipReason): string {
  return translateMessage(`import.skipReasons.${reason}`, { max: MAX_PLAYER_NAME_LENGTH });
}

type Props = {
  name: string;
  skipReason: SkipReason | null;
  details?: ReactNode;
  /** Gives the row a checkbox. */
  onToggle?: () => void;
};

export function PreviewRow({ name, skipReason, details, onToggle }: Props): ReactElement {
  if (skipReason !== null && skipReason !== 'excluded') {
    return (
      <ListRow
        label={name || translateMessage('import.emptyRow')}
        description={describeSkipReason(skipReason)}
        accessory={<Tag label={translateMessage('import.skipped')} />}
      />
    );
  }
  if (!onToggle) return <ListRow label={name} />;
  return (
    <CheckRow role="checkbox" label={name} accessory={details} isChecked={skipReason === null} onPress={onToggle} />
  );
}
