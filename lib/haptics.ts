import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

const impactStyles = {
  lift: ImpactFeedbackStyle.Medium,
  drop: ImpactFeedbackStyle.Rigid,
  point: ImpactFeedbackStyle.Light,
  pick: ImpactFeedbackStyle.Heavy,
};

export function playHaptic(event: keyof typeof impactStyles): void {
  void impactAsync(impactStyles[event]);
}
