import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/Switch';
import type { Candidate } from '@/lib/activity/spin';
import { usePicker } from '@/lib/hooks/usePicker';
import { translateMessage, type MessageKey } from '@/lib/i18n';
import { setExcludesResults, usePickerStore } from '@/store/usePickerStore';

import { PickerReel } from './PickerReel';

export function PickerBody({ groupId, candidates }: { groupId: string; candidates: Candidate[] }): ReactElement {
  const { spin, isSpinning, remainingCandidates, startSpin, resetPicker } = usePicker(groupId, candidates);
  const excludesResults = usePickerStore((state) => state.excludesResultsByGroupId[groupId] ?? false);
  const result = isSpinning ? undefined : spin?.winner;
  const remainingCount = remainingCandidates.length;
  const idleLabelKey: MessageKey = result ? 'picker.pickAgain' : 'picker.pick';

  const exclusionControls = (
    <View>
      <Card>
        <SwitchRow
          label={translateMessage('picker.exclude')}
          isOn={excludesResults}
          onChange={(isOn) => setExcludesResults(groupId, isOn, result?.id)}
        />
      </Card>
      <SectionHeader
        title={
          remainingCount === 0
            ? translateMessage('picker.exhausted')
            : translateMessage('picker.remaining', { remaining: remainingCount, total: candidates.length })
        }
        action={remainingCount < candidates.length && { label: translateMessage('common.reset'), onPress: resetPicker }}
      />
    </View>
  );

  return (
    <ScreenBody
      footer={
        <ActionBar above={exclusionControls}>
          {remainingCount === 0 ? (
            <Button icon="refresh" label={translateMessage('picker.startAgain')} onPress={resetPicker} />
          ) : (
            <Button
              icon="dice-outline"
              label={translateMessage(isSpinning ? 'picker.picking' : idleLabelKey)}
              onPress={startSpin}
            />
          )}
        </ActionBar>
      }
    >
      <PickerReel candidates={remainingCandidates} spin={spin} isSpinning={isSpinning} />
    </ScreenBody>
  );
}
