import type { TeamNameStyle } from '@/lib/api/types';
import { getLanguage, languages, translateMessage, type Language } from '@/lib/i18n';
import { teamColourNames, teamColours, type TeamColourName } from '@/lib/theme/teamColours';

function getColourName(order: number): TeamColourName {
  return teamColourNames[order % teamColourNames.length];
}

export function getDefaultTeamColour(order: number): string {
  return teamColours[getColourName(order)];
}

/** Returns "Team 13" or "Red 2" for `order` 12. */
export function getDefaultTeamName(order: number, style: TeamNameStyle, language: Language = getLanguage()): string {
  if (style === 'numbers') return translateMessage('teams.numberedName', { number: order + 1, locale: language });
  const colourLabel = translateMessage(`colours.${getColourName(order)}`, { locale: language });
  const cycleNumber = Math.floor(order / teamColourNames.length) + 1;
  return cycleNumber === 1 ? colourLabel : `${colourLabel} ${cycleNumber}`;
}

/** Checks every language, because the team may have been named by a device with another one. */
export function isDefaultTeamName(name: string, order: number): boolean {
  return languages.some(
    (language) =>
      name === getDefaultTeamName(order, 'colours', language) ||
      name === getDefaultTeamName(order, 'numbers', language),
  );
}
