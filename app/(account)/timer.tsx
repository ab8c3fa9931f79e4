import type { ReactElement } from 'react';

import { EndSoundRow } from '@/components/activity/EndSoundRow';
import { TimerDial } from '@/components/activity/TimerDial';
import { DeletePresetButton, TimerPresets } from '@/components/activity/TimerPresets';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TimerMode } from '@/lib/activity/timer';
import { translateMessage } from '@/lib/i18n';
import { pauseTimer, resetTimer, startTimer, useTimerStore } from '@/store/useTimerStore';

const timerModes: TimerMode[] = ['countdown', 'stopwatch'];

const mainActions = {
  idle: { labelKey: 'timer.start', icon: 'play', onPress: startTimer },
  running: { labelKey: 'timer.pause', icon: 'pause', onPress: pauseTimer },
  paused: { labelKey: 'timer.resume', icon: 'play', onPress: startTimer },
  finished: { labelKey: 'timer.restart', icon: 'play', onPress: startTimer },
} as const;

export default function TimerScreen(): ReactElement {
  const { mode, phase } = useTimerStore();
  const { labelKey, ...mainAction } = mainActions[phase];

  const countdownSettings = (
    <>
      <TimerPresets />
      <EndSoundRow />
    </>
  );

  return (
    <Screen hidesBanner>
      <KeepAwake />
      <Header
        title={translateMessage('timer.title')}
        backIcon="chevron-down"
        actions={mode === 'countdown' && <DeletePresetButton />}
        switcher={
          <SegmentedControl
            label={translateMessage('timer.modeLabel')}
            options={timerModes}
            value={mode}
            getOptionLabel={(option) => translateMessage(`timer.modes.${option}`)}
            onChange={(option) => resetTimer({ mode: option })}
          />
        }
      />
      <ScreenBody
        footer={
          <ActionBar above={mode === 'countdown' && countdownSettings}>
            {phase !== 'idle' && (
              <Button
                variant="secondary"
                icon="refresh"
                label={translateMessage('common.reset')}
                onPress={() => resetTimer()}
              />
            )}
            <Button label={translateMessage(labelKey)} {...mainAction} />
          </ActionBar>
        }
      >
        <TimerDial />
      </ScreenBody>
    </Screen>
  );
}
