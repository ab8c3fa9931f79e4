import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorToken } from '@/lib/theme/palettes';
import { usePalette } from '@/lib/theme/theme';
import { iconSizes } from '@/lib/theme/tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A colour outside the palette, such as a team's. Overrides `color`. */
  fill?: string;
};

/** Decorative: the control that holds an icon carries the accessible label. */
export function Icon({ name, size = iconSizes.md, color = 'text', fill }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={fill ?? palette[color]} aria-hidden />;
}
