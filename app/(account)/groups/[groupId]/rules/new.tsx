import { useState, type ReactElement } from 'react';

import { RuleKindSwitcher } from '@/components/rules/RuleKindSwitcher';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SelectionList } from '@/components/ui/SelectionList';
import type { RuleKind } from '@/lib/api/types';
import { MAX_RULE_PLAYER_COUNT } from '@/lib/db/rules';
import { useAction } from '@/lib/hooks/useAction';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useSaveRules } from '@/lib/hooks/useSaveRules';
import { translateMessage } from '@/lib/i18n';

function validateSelection(playerCount: number): string | null {
  if (playerCount < 2) return translateMessage('rules.chooseMore');
  return playerCount > MAX_RULE_PLAYER_COUNT
    ? translateMessage('rules.chooseFewer', { max: MAX_RULE_PLAYER_COUNT })
    : null;
}

export default function NewRuleScreen(): ReactElement {
  const { players } = useGroupContent();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [kind, setKind] = useState<RuleKind>('apart');
  const saveRules = useSaveRules();
  const goBack = useGoBack();
  const selectionError = validateSelection(selectedIds.size);
  const pairCount = (selectedIds.size * (selectedIds.size - 1)) / 2;

  const submission = useAction(async () => {
    await saveRules([...selectedIds], kind);
    goBack();
  });

  return (
    <Screen>
      <Header title={translateMessage('rules.addTitle')} backIcon="close" />
      <ScreenBody
        isNarrow
        footer={
          <ActionBar
            hint={selectionError}
            above={<RuleKindSwitcher label={translateMessage('rules.title')} kind={kind} onChange={setKind} />}
          >
            <Button
              label={
                selectionError
                  ? translateMessage('rules.add')
                  : translateMessage('rules.addSubmit', { count: pairCount })
              }
              disabled={selectionError !== null}
              onPress={submission.run}
            />
          </ActionBar>
        }
      >
        <SelectionList items={players} selectedIds={selectedIds} onChange={setSelectedIds} />
      </ScreenBody>
    </Screen>
  );
}
