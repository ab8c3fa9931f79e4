import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { teamColours } from '@/lib/theme/teamColours';
import { usePalette } from '@/lib/theme/theme';

export function BrandMark({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G transform="translate(7 0) skewX(-8)">
        <Rect x={6} y={6} width={40} height={40} rx={12} fill={palette.accent} />
        <Rect x={54} y={6} width={40} height={40} rx={20} fill={teamColours.blue} />
        <Rect x={6} y={54} width={40} height={40} rx={20} fill={teamColours.red} />
        <Rect x={54} y={54} width={40} height={40} rx={12} fill={teamColours.green} />
      </G>
    </Svg>
  );
}
