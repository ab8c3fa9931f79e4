import maxBy from 'lodash/maxBy';

import { isAlphabetic, isFilled, parseGender } from './cellValues';
import { classifyHeader } from './classifyHeader';
import { SAMPLE_ROW_COUNT } from './limits';

/** Ordered from the most to the least likely to occur inside a value. */
export const DELIMITERS = [',', ';', '|', '\t'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const SAMPLE_LENGTH = 32_768;

/** Counts the known headers in the first line that `delimiter` splits into any. */
function countHeaders(lines: string[], delimiter: Delimiter): number {
  for (const line of lines.filter((candidate) => candidate.includes(delimiter))) {
    const headerCount = line.split(delimiter).filter((cell) => classifyHeader(cell) !== null).length;
    if (headerCount > 0) return headerCount;
  }
  return 0;
}

/** Returns whether the commas belong to a single column of unquoted "Last, First" names. */
function hasCommasOnlyInNames(lines: string[]): boolean {
  const isSingleName = (line: string): boolean => {
    const [, firstName, ...otherCells] = line.split(',');
    if (firstName === undefined) return true;
    return otherCells.length === 0 && firstName.startsWith(' ') && isAlphabetic(firstName) && !parseGender(firstName);
  };
  return lines.every(isSingleName) && countHeaders(lines, ',') === 0;
}

/** Counts lines rather than occurrences, since names and decimal commas can make commas outnumber the delimiter. */
export function suggestDelimiter(text: string): Delimiter {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"]*"/g, (quotedCell) => quotedCell.replace(/[,;|\s]/g, ' '))
    .split(/[\r\n]+/, SAMPLE_ROW_COUNT)
    .filter(isFilled);
  const countLines = (delimiter: Delimiter): number => lines.filter((line) => line.includes(delimiter)).length;
  const maxLineCount = Math.max(...DELIMITERS.map(countLines));
  // `maxBy` returns the first of equal candidates, so reversing favours the one least likely to be inside a value.
  const candidates = DELIMITERS.filter((delimiter) => countLines(delimiter) > maxLineCount / 2).reverse();
  const delimiter = maxBy(candidates, (candidate) => countHeaders(lines, candidate));

  if (delimiter === ',' && hasCommasOnlyInNames(lines)) return '\t';
  return delimiter ?? ',';
}
