import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { utils, write } from 'xlsx';

import { escapeCsvText } from '@/lib/import/csvEscaping';

import type { SpreadsheetFormat } from './fileTypes';
import { sortPlayers, type ExportLabels, type ExportOptions, type SheetPlayer, type TeamSheet } from './teamSheet';

type Row = (string | number | null)[];

// Without it, Excel decodes a CSV file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
/** In characters, in column order. */
const COLUMN_WIDTHS = [32, 20, 18, 12, 12, 12];

function buildRows(sheet: TeamSheet, labels: ExportLabels, { includeGenderAndStrength }: ExportOptions): Row[] {
  const { teams, unassignedPlayers } = sortPlayers(sheet);
  const { columns } = labels;
  // F and M in every language, since the import recognizes no translated gender.
  const genderCells = { female: 'F', male: 'M', other: labels.genders.other, unset: null };

  function buildPlayerRow(player: SheetPlayer, teamName: string, points: number | null): Row {
    const row = [player.name, teamName, points, player.active ? labels.active : labels.inactive];
    return includeGenderAndStrength ? [...row, genderCells[player.gender], player.strength] : row;
  }

  const header = [columns.name, columns.team, columns.points, columns.status];
  return [
    includeGenderAndStrength ? [...header, columns.gender, columns.strength] : header,
    ...teams.flatMap(({ name, points, members }) =>
      members.length > 0 ? members.map((player) => buildPlayerRow(player, name, points)) : [[null, name, points]],
    ),
    ...unassignedPlayers.map((player) => buildPlayerRow(player, labels.unassigned, null)),
  ];
}

/** XLSX reads `_x0041_` as the character U+0041, and SheetJS does not escape text of that form. */
function escapeXlsxText(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

function escapeRows(rows: Row[], escapeText: (text: string) => string): Row[] {
  return rows.map((row) => row.map((cell) => (typeof cell === 'string' ? escapeText(cell) : cell)));
}

/** Returns a file with one row a player. A team without members has one row without a name, which keeps its points. */
export function buildSpreadsheet(
  format: SpreadsheetFormat,
  sheet: TeamSheet,
  labels: ExportLabels,
  options: ExportOptions = {},
): Uint8Array {
  const rows = buildRows(sheet, labels, options);
  if (format === 'csv') {
    const csv = utils.sheet_to_csv(utils.aoa_to_sheet(escapeRows(rows, escapeCsvText)), {
      RS: '\r\n',
      forceQuotes: true,
    });
    return utf8fromStringLoose(`${BYTE_ORDER_MARK}${csv}\r\n`);
  }

  const isXlsx = format === 'xlsx';
  const worksheet = utils.aoa_to_sheet(isXlsx ? escapeRows(rows, escapeXlsxText) : rows);
  worksheet['!cols'] = COLUMN_WIDTHS.map((width) => ({ wch: width }));
  const workbook = utils.book_new(worksheet, labels.teams);
  // Numbers and the iOS preview need an XLSX file's text in the shared string table (`bookSST`).
  return new Uint8Array(write(workbook, { type: 'array', bookType: format, bookSST: isXlsx, compression: true }));
}
