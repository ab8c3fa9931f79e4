import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { Text } from './Text';

const MIN_FONT_SIZE = 12;
const LINE_HEIGHT_EM = 1.2;
/** Words break early, so a wrapped line is seldom full. */
const WRAPPED_LINE_FILL = 0.8;

/** Barlow Condensed covers Latin letters. Other scripts fall back to wider system fonts, and CJK to square glyphs. */
function estimateWidthEm(text: string): number {
  return sumBy([...text], (character) => {
    if (character < '\u0370') return 0.5;
    return character < '\u2E80' ? 0.7 : 1.05;
  });
}

type Props = { text: string; maxWidth: number; maxHeight: number; maxFontSize: number; isCentered?: boolean };

/** A name on a team's colour, as large as fits in the given box, wrapping when that lets it be larger. */
export function FittedTitle({ text, maxWidth, maxHeight, maxFontSize, isCentered }: Props): ReactElement {
  const singleLineSize = maxWidth / estimateWidthEm(text);
  const wrappedSizes = [2, 3].map((lineCount) =>
    Math.min(singleLineSize * lineCount * WRAPPED_LINE_FILL, maxHeight / (lineCount * LINE_HEIGHT_EM)),
  );
  const longestWordSize = maxWidth / Math.max(...text.split(' ').map(estimateWidthEm));
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor(Math.min(maxFontSize, longestWordSize, Math.max(singleLineSize, ...wrappedSizes))),
  );
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  return (
    <Text
      variant="screenTitle"
      color="onFill"
      isCentered={isCentered}
      allowFontScaling={false}
      numberOfLines={Math.max(1, Math.floor(maxHeight / lineHeight))}
      style={{ fontSize, lineHeight }}
    >
      {text}
    </Text>
  );
}
