import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Fill } from '@/components/ui/Row';
import { teamColourNames } from '@/lib/theme/teamColours';
import { usePalette } from '@/lib/theme/theme';

const WIDTH = 200;
const HEIGHT = 8;
/** The slant of a segment's sides, and also the gap between segments. */
const SLANT = 3;

/** One slanted segment a team, up to one for each colour. It is drawn in SVG because Android cannot skew a view. */
export function TeamColourStrip({ colours }: { colours: string[] }): ReactElement {
  const palette = usePalette();
  const segmentColours = colours.length > 0 ? colours.slice(0, teamColourNames.length) : [palette.surfaceRaised];
  const step = WIDTH / segmentColours.length;
  return (
    <Fill aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        {segmentColours.map((colour, index) => (
          <Path
            key={index}
            fill={colour}
            d={`M${index * step + SLANT} 0 h${step - SLANT} l${-SLANT} ${HEIGHT} H${index * step} z`}
          />
        ))}
      </Svg>
    </Fill>
  );
}
