import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Fill, Row } from '@/components/ui/Row';
import { Sheet, SheetContent } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/Switch';
import { TextField } from '@/components/ui/TextField';
import { addPreset } from '@/lib/db/presets';
import { parseWholeNumber } from '@/lib/forms';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { usePresets } from '@/lib/hooks/useDatabaseQueries';
import { translateMessage } from '@/lib/i18n';
import { MAX_TIMER_SECONDS } from '@/lib/limits';
import { usePreferencesStore } from '@/store/usePreferencesStore';
import { closeSheet } from '@/store/useSheetStore';
import { resetTimer, useTimerStore } from '@/store/useTimerStore';

export function DurationSheet({ isNewPreset = false }: { isNewPreset?: boolean }): ReactElement {
  const database = useDatabase();
  const presets = usePresets().data ?? [];
  const { durationSeconds, phase } = useTimerStore();
  const endSoundId = usePreferencesStore((preferences) => preferences.endSoundId);
  const [minutesText, setMinutesText] = useState(String(Math.floor(durationSeconds / 60)));
  const [secondsText, setSecondsText] = useState(String(durationSeconds % 60));
  const [savesPreset, setSavesPreset] = useState(isNewPreset);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const seconds = parseWholeNumber(minutesText) * 60 + parseWholeNumber(secondsText);
  const isValid = seconds >= 1 && seconds <= MAX_TIMER_SECONDS;

  const submission = useAction(async () => {
    setHasSubmitted(true);
    if (!isValid) return;
    const isSaved = presets.some((preset) => preset.seconds === seconds && preset.endSoundId === endSoundId);
    if (savesPreset && !isSaved) await addPreset(database, { mode: 'countdown', seconds, endSoundId });
    const isPresetForLater = isNewPreset && savesPreset && (phase === 'running' || phase === 'paused');
    if (seconds !== durationSeconds && !isPresetForLater) resetTimer({ durationSeconds: seconds });
    closeSheet();
  });

  return (
    <Sheet title={translateMessage('timer.setTime')}>
      <SheetContent buttons={<Button label={translateMessage('common.done')} onPress={submission.run} />}>
        <Row gap="sm">
          <Fill>
            <TextField
              isNumeric
              label={translateMessage('timer.minutes')}
              value={minutesText}
              onChangeText={setMinutesText}
              onSubmitEditing={submission.run}
              selectTextOnFocus
              autoFocus
            />
          </Fill>
          <Fill>
            <TextField
              isNumeric
              label={translateMessage('timer.seconds')}
              value={secondsText}
              onChangeText={setSecondsText}
              onSubmitEditing={submission.run}
              selectTextOnFocus
            />
          </Fill>
        </Row>
        {hasSubmitted && !isValid && <FieldError message={translateMessage('timer.invalidDuration')} />}
        <Card>
          <SwitchRow label={translateMessage('timer.savePreset')} isOn={savesPreset} onChange={setSavesPreset} />
        </Card>
      </SheetContent>
    </Sheet>
  );
}
