import {
  formatLongDate,
  listPlayerDetails,
  sortPlayers,
  type ExportLabels,
  type ExportOptions,
  type SheetPlayer,
  type TeamSheet,
} from './teamSheet';

/** Returns the teams as plain text for a group chat. Points appear once any team has some. */
export function buildShareText(sheet: TeamSheet, labels: ExportLabels, options: ExportOptions = {}): string {
  const { groupName, date, teams, unassignedPlayers } = sortPlayers(sheet);
  const hasPoints = teams.some((team) => team.points !== 0);

  function formatPlayer(player: SheetPlayer): string {
    const details = listPlayerDetails(player, labels, options);
    return details.length > 0 ? `• ${player.name} (${details.join(', ')})` : `• ${player.name}`;
  }

  const paragraphs = [
    [groupName, formatLongDate(date, labels.locale)],
    ...teams.map((team) => [
      hasPoints ? `${team.name} – ${labels.formatPoints(team.points)}` : team.name,
      ...team.members.map(formatPlayer),
    ]),
  ];
  if (unassignedPlayers.length > 0) paragraphs.push([labels.unassigned, ...unassignedPlayers.map(formatPlayer)]);
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
