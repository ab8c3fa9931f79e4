const darkPalette = {
  background: '#121214',
  surface: '#1C1C21',
  surfaceRaised: '#2A2A31',
  border: '#2E2E36',
  /** Unselected controls: a switch's track, a checkbox's outline, an empty strength bar. */
  control: '#62626C',
  text: '#F4F4F5',
  textSecondary: '#A1A1AA',
  accent: '#FBBF24',
  accentText: '#FBBF24',
  success: '#4ADE80',
  danger: '#FB7185',
  /** Text and icons on the accent or on a team colour. */
  onFill: '#111113',
  /** A button's background on a team colour. */
  onFillTint: 'rgba(17, 17, 19, 0.13)',
  white: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof darkPalette;
export type ColorToken = keyof Palette;
export type ThemeName = 'dark' | 'light';

const lightPalette: Palette = {
  ...darkPalette,
  background: '#F4F4F5',
  surface: '#FFFFFF',
  surfaceRaised: '#E4E4E7',
  border: '#D4D4D8',
  control: '#A1A1AA',
  text: '#18181B',
  textSecondary: '#52525B',
  accentText: '#92400E',
  success: '#166534',
  danger: '#BE123C',
  backdrop: 'rgba(24, 24, 27, 0.45)',
};

export const palettes: Record<ThemeName, Palette> = { dark: darkPalette, light: lightPalette };
