import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { parseSoundId } from '@/lib/activity/sounds';
import { formatDuration } from '@/lib/activity/timer';
import type { TimerPreset } from '@/lib/api/types';
import { deletePreset } from '@/lib/db/presets';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { usePresets } from '@/lib/hooks/useDatabaseQueries';
import { translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';
import { updatePreferences, usePreferencesStore } from '@/store/usePreferencesStore';
import { openSheet } from '@/store/useSheetStore';
import { resetTimer, useTimerStore } from '@/store/useTimerStore';
import { showToast } from '@/store/useToastStore';

import { DurationSheet } from './DurationSheet';

const BUILT_IN_SECONDS = [30, 60, 300, 600];

/** A built-in option has no id, and leaves the end sound as it is. */
type PresetOption = Pick<TimerPreset, 'seconds'> & Partial<Pick<TimerPreset, 'id' | 'endSoundId'>>;

function usePresetOptions(): { options: PresetOption[]; selectedOption?: PresetOption } {
  const savedPresets = usePresets().data ?? [];
  const durationSeconds = useTimerStore((timer) => timer.durationSeconds);
  const endSoundId = usePreferencesStore((preferences) => preferences.endSoundId);

  const builtInOptions = BUILT_IN_SECONDS.filter((seconds) =>
    savedPresets.every((preset) => preset.seconds !== seconds),
  ).map((seconds) => ({ seconds }));
  const options = sortBy<PresetOption>([...builtInOptions, ...savedPresets], 'seconds');
  const sameDurationOptions = options.filter((option) => option.seconds === durationSeconds);
  return {
    options,
    selectedOption: sameDurationOptions.find((option) => option.endSoundId === endSoundId) ?? sameDurationOptions.at(0),
  };
}

/** Names the sound only where it is needed to tell two presets apart. */
function formatOption({ seconds, endSoundId }: PresetOption, options: PresetOption[]): string {
  const duration = formatDuration(seconds, 1);
  const isAmbiguous = options.filter((option) => option.seconds === seconds).length > 1;
  return isAmbiguous && endSoundId
    ? `${duration} ${translateMessage(`soundboard.sounds.${parseSoundId(endSoundId)}`)}`
    : duration;
}

function selectOption({ seconds, endSoundId }: PresetOption): void {
  resetTimer({ durationSeconds: seconds });
  if (endSoundId) updatePreferences({ endSoundId: parseSoundId(endSoundId) });
}

export function TimerPresets(): ReactElement {
  const { options, selectedOption } = usePresetOptions();
  return (
    <Row>
      <Row role="radiogroup" aria-label={translateMessage('timer.presets')} wraps style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.id ?? option.seconds}
            role="radio"
            label={formatOption(option, options)}
            isChecked={option === selectedOption}
            onPress={() => selectOption(option)}
            style={styles.option}
          />
        ))}
      </Row>
      <IconButton
        isFilled
        icon="add"
        label={translateMessage('timer.addPreset')}
        onPress={() => openSheet(<DurationSheet isNewPreset />)}
      />
    </Row>
  );
}

/** Shown while a saved preset is selected. */
export function DeletePresetButton(): ReactElement | null {
  const database = useDatabase();
  const { selectedOption } = usePresetOptions();
  const presetId = selectedOption?.id;
  const deletion = useAction(async (id: string) =>
    showToast({ message: translateMessage('timer.presetDeleted'), undo: await deletePreset(database, id) }),
  );

  if (!presetId) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={translateMessage('timer.deletePreset')}
      onPress={() => deletion.run(presetId)}
    />
  );
}

const styles = StyleSheet.create({
  options: { flex: 1 },
  option: { flexGrow: 1, justifyContent: 'center', minWidth: spacing.xxl, paddingHorizontal: spacing.xxs },
});
