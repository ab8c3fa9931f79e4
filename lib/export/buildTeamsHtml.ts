import chunk from 'lodash/chunk';
import escapeHtml from 'lodash/escape';
import sumBy from 'lodash/sumBy';

import { PAGE_STYLES } from './pageStyles';
import {
  formatLongDate,
  listPlayerDetails,
  sortPlayers,
  type ExportLabels,
  type ExportOptions,
  type SheetPlayer,
  type SheetTeam,
  type TeamSheet,
} from './teamSheet';

interface RenderContext {
  labels: ExportLabels;
  options: ExportOptions;
}

/** The lines of names that fit below the title on a Letter page. A longer card is allowed to break across pages. */
const MAX_CARD_LINE_COUNT = 18;
const CHARACTERS_PER_LINE = 24;
const DOUBLE_WIDTH_CHARACTERS = /[\u2E80-\uD7AF]/g;
const LONG_HEADING_LENGTH = 22;
const WIDE_CARD_COLUMN_COUNT = 3;

const BRAND_MARK = `<svg viewBox="0 0 100 100" aria-hidden="true"><g transform="translate(7 0) skewX(-8)">
<rect x="6" y="6" width="40" height="40" rx="12" fill="#FBBF24"/>
<rect x="54" y="6" width="40" height="40" rx="20" fill="#60A5FA"/>
<rect x="6" y="54" width="40" height="40" rx="20" fill="#F85454"/>
<rect x="54" y="54" width="40" height="40" rx="12" fill="#4ADE80"/>
</g></svg>`;

/** `<bdi>` stops a right-to-left name from reordering the text around it. */
function renderName(name: string): string {
  return `<bdi>${escapeHtml(name)}</bdi>`;
}

function renderHeading(tagName: 'h1' | 'h2', name: string): string {
  const attributes = name.length > LONG_HEADING_LENGTH ? ' class="long"' : '';
  return `<${tagName}${attributes}>${renderName(name)}</${tagName}>`;
}

/** Estimates the height of `players` in one column. The smaller line of details counts as half a line. */
function estimateLineCount(players: SheetPlayer[], { labels, options }: RenderContext): number {
  return sumBy(players, (player) => {
    const hasDetails = listPlayerDetails(player, labels, options).length > 0;
    const nameWidth = player.name.length + (player.name.match(DOUBLE_WIDTH_CHARACTERS)?.length ?? 0);
    return Math.ceil(nameWidth / CHARACTERS_PER_LINE) + (hasDetails ? 0.5 : 0);
  });
}

function getCardClass(players: SheetPlayer[], columnCount: number, context: RenderContext): string {
  if (players.length === 0) return 'card empty';
  return estimateLineCount(players, context) <= MAX_CARD_LINE_COUNT * columnCount ? 'card unbroken' : 'card';
}

function renderPlayer(player: SheetPlayer, { labels, options }: RenderContext): string {
  const details = listPlayerDetails(player, labels, options).join(' · ');
  const detailsHtml = details === '' ? '' : `<small>${escapeHtml(details)}</small>`;
  return `<div class="${player.active ? 'player' : 'player inactive'}">${renderName(player.name)}${detailsHtml}</div>`;
}

/** The heading is a `<thead>`, which Android repeats on every page of a long card. */
function renderTable(
  { name, members, points }: { name: string; members: SheetPlayer[]; points?: number },
  columnCount: number,
  context: RenderContext,
): string {
  const { formatPlayerCount, formatPoints } = context.labels;
  const pointsHtml = points === undefined ? '' : `<span class="points">${escapeHtml(formatPoints(points))}</span>`;
  const rows = chunk(members, columnCount).map((players) => {
    const cells = players.map((player) => `<td>${renderPlayer(player, context)}</td>`);
    return `<tr>${cells.join('')}${'<td></td>'.repeat(columnCount - players.length)}</tr>`;
  });
  return `<table>
<thead><tr><th colspan="${columnCount}">${renderHeading('h2', name)}
<div class="split"><span class="count">${escapeHtml(formatPlayerCount(members.length))}</span>${pointsHtml}</div>
</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>`;
}

function renderTeam(team: SheetTeam, columnCount: number, context: RenderContext): string {
  const className = getCardClass(team.members, columnCount, context);
  const style = `--team-colour: ${escapeHtml(team.colour)}`;
  return `<section class="${className}" style="${style}">${renderTable(team, columnCount, context)}</section>`;
}

/** Teams that fit on a page sit side by side in rows that never break. Otherwise each team takes the full width. */
function renderTeams(teams: SheetTeam[], context: RenderContext): string {
  const hasLongTeam = teams.some((team) => estimateLineCount(team.members, context) > MAX_CARD_LINE_COUNT);
  if (hasLongTeam || teams.length === 1) {
    return teams.map((team) => renderTeam(team, WIDE_CARD_COLUMN_COUNT, context)).join('\n');
  }

  const cardsPerRow = teams.length === 2 || teams.length === 4 ? 2 : 3;
  const cards = teams.map((team) => renderTeam(team, 1, context));
  return chunk(cards, cardsPerRow)
    .map((rowCards) => `<div class="card-row columns-${cardsPerRow}">${rowCards.join('')}</div>`)
    .join('\n');
}

function renderUnassignedPlayers(players: SheetPlayer[], context: RenderContext): string {
  if (players.length === 0) return '';
  const table = renderTable({ name: context.labels.unassigned, members: players }, WIDE_CARD_COLUMN_COUNT, context);
  return `<aside class="${getCardClass(players, WIDE_CARD_COLUMN_COUNT, context)}">${table}</aside>`;
}

/** Returns the self-contained page that is printed or saved as a PDF. */
export function buildTeamsHtml(sheet: TeamSheet, labels: ExportLabels, options: ExportOptions = {}): string {
  const { groupName, date, teams, unassignedPlayers } = sortPlayers(sheet);
  const playerCount = sumBy(teams, (team) => team.members.length) + unassignedPlayers.length;
  const summary = [
    formatLongDate(date, labels.locale),
    labels.formatTeamCount(teams.length),
    labels.formatPlayerCount(playerCount),
  ].join(' · ');

  return `<!DOCTYPE html>
<html lang="${escapeHtml(labels.locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(groupName)}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header class="split">
<div>${renderHeading('h1', groupName)}<p class="summary">${escapeHtml(summary)}</p></div>
<div class="brand">${BRAND_MARK}${escapeHtml(labels.appName)}</div>
</header>
${renderTeams(teams, { labels, options })}
${renderUnassignedPlayers(unassignedPlayers, { labels, options })}
</body>
</html>`;
}
