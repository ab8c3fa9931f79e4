import { useState, type ReactElement, type ReactNode } from 'react';

import { ScreenBody } from '@/components/ui/ScreenBody';
import { SelectionList } from '@/components/ui/SelectionList';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useImportPlayers } from '@/lib/hooks/useImportPlayers';
import { translateMessage } from '@/lib/i18n';
import { selectNewPlayers } from '@/lib/import/selectNewPlayers';

import { ImportActionBar } from './ImportActionBar';
import { describeSkipReason } from './PreviewRow';

type Props = { people: { id: string; name: string }[]; source: 'classroom' | 'contacts'; header?: ReactNode };

/** Lets the organiser tick students or contacts, and imports them. */
export function NameSelection({ people, source, header }: Props): ReactElement {
  const { players } = useGroupContent();
  const importPlayers = useImportPlayers();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  // A contact's id means nothing on another device, so only a student's is kept.
  const candidates = people.map(({ id, name }) => ({ name, externalId: source === 'classroom' ? id : null }));
  const items = selectNewPlayers(candidates, players).rowResults.map(({ rowIndex, skipReason }) => ({
    ...people[rowIndex],
    description: skipReason ? describeSkipReason(skipReason) : undefined,
  }));
  const selection = selectNewPlayers(
    candidates.filter((_candidate, index) => selectedIds.has(people[index].id)),
    players,
  );

  return (
    <ScreenBody
      isNarrow
      footer={
        <ImportActionBar
          playerCount={selection.players.length}
          emptyHint={translateMessage(selectedIds.size > 0 ? 'import.nothingNew' : 'import.chooseNames')}
          onImport={() => importPlayers(selection, source)}
        />
      }
    >
      <SelectionList items={items} selectedIds={selectedIds} onChange={setSelectedIds} header={header} />
    </ScreenBody>
  );
}
