import sortBy from 'lodash/sortBy';

import type { Gender } from '@/lib/api/types';
import { createSortKey } from '@/lib/db/sortKey';

export interface SheetPlayer {
  name: string;
  gender: Gender;
  strength: number;
  active: boolean;
}

export interface SheetTeam {
  name: string;
  /** #RRGGBB */
  colour: string;
  points: number;
  members: SheetPlayer[];
}

/** The input of every export. Teams keep their order; players are sorted by name. */
export interface TeamSheet {
  groupName: string;
  date: Date;
  teams: SheetTeam[];
  unassignedPlayers: SheetPlayer[];
}

/** The words of an export, in the organiser's language. */
export interface ExportLabels {
  /** A BCP 47 tag such as "en-GB", which formats the date. */
  locale: string;
  appName: string;
  /** Names the worksheet, so it has at most 31 characters. */
  teams: string;
  unassigned: string;
  active: string;
  inactive: string;
  genders: Record<Exclude<Gender, 'unset'>, string>;
  columns: Record<'name' | 'team' | 'points' | 'status' | 'gender' | 'strength', string>;
  formatTeamCount: (count: number) => string;
  formatPlayerCount: (count: number) => string;
  formatPoints: (points: number) => string;
}

export interface ExportOptions {
  /** Off by default, because pupils read the result. */
  includeGenderAndStrength?: boolean;
}

/** Returns `sheet` with its players in alphabetical order, because deal order reveals their ranking. */
export function sortPlayers(sheet: TeamSheet): TeamSheet {
  const sortByName = (players: SheetPlayer[]): SheetPlayer[] => sortBy(players, (player) => createSortKey(player.name));
  return {
    ...sheet,
    teams: sheet.teams.map((team) => ({ ...team, members: sortByName(team.members) })),
    unassignedPlayers: sortByName(sheet.unassignedPlayers),
  };
}

export function formatLongDate(date: Date, locale: string): string {
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** Returns the notes beside a player's name, such as ["Female", "Strength 4", "Inactive"]. */
export function listPlayerDetails(player: SheetPlayer, labels: ExportLabels, options: ExportOptions): string[] {
  const details: string[] = [];
  if (options.includeGenderAndStrength) {
    if (player.gender !== 'unset') details.push(labels.genders[player.gender]);
    details.push(`${labels.columns.strength} ${player.strength}`);
  }
  if (!player.active) details.push(labels.inactive);
  return details;
}
