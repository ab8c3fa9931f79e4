import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPIN_DURATION_MS, createSpin, type Candidate, type Spin } from '@/lib/activity/spin';
import { playHaptic } from '@/lib/haptics';
import { translateMessage } from '@/lib/i18n';
import { includeCandidates, recordResult, usePickerStore } from '@/store/usePickerStore';

type Picker = {
  spin: Spin | null;
  isSpinning: boolean;
  remainingCandidates: Candidate[];
  startSpin: () => void;
  resetPicker: () => void;
};

export function usePicker(groupId: string, candidates: Candidate[]): Picker {
  const excludedIds = usePickerStore((state) => state.excludedIds);
  const isMotionReduced = useReducedMotion();
  const [state, setState] = useState<{ spin: Spin; durationMs: number; isSpinning: boolean } | null>(null);
  const remainingCandidates = candidates.filter(({ id }) => !excludedIds.has(id));

  useEffect(() => {
    if (!state?.isSpinning) return;
    const { winner } = state.spin;
    const timeout = setTimeout(() => {
      setState({ ...state, isSpinning: false });
      recordResult(groupId, winner.id);
      playHaptic('pick');
      AccessibilityInfo.announceForAccessibility(translateMessage('picker.announcement', { name: winner.name }));
    }, state.durationMs);
    return () => clearTimeout(timeout);
  }, [groupId, state]);

  function startSpin(): void {
    if (state?.isSpinning) return;
    const isAnimated = !isMotionReduced && remainingCandidates.length > 1;
    setState({
      spin: createSpin(remainingCandidates),
      durationMs: isAnimated ? SPIN_DURATION_MS : 0,
      isSpinning: true,
    });
  }

  function resetPicker(): void {
    includeCandidates(candidates.map(({ id }) => id));
    setState(null);
  }

  return {
    spin: state?.spin ?? null,
    isSpinning: state?.isSpinning ?? false,
    remainingCandidates,
    startSpin,
    resetPicker,
  };
}
