import { MAX_PLAYER_NAME_LENGTH } from '@/lib/limits';
import { countCharacters, normalizeText } from '@/lib/text';

/** `notPlayer` is a total, a footer or a repeated header; `excluded` is a row that the organiser unticked. */
export type SkipReason = 'emptyName' | 'nameTooLong' | 'alreadyInGroup' | 'notPlayer' | 'excluded';

export interface PlayerIdentity {
  name: string;
  externalId?: string | null;
}

export interface SkippedRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  name: string;
  reason: SkipReason;
}

export interface RowResult<Player> {
  /** Zero-based. */
  rowIndex: number;
  player: Player;
  /** Null when the player is added. */
  skipReason: SkipReason | null;
}

export interface PlayerSelection<Player> {
  players: Player[];
  skippedRows: SkippedRow[];
  /** Every candidate, added or skipped, in source order. */
  rowResults: RowResult<Player>[];
}

interface SelectionOptions {
  /** The row index of the first candidate in its source. */
  firstRowIndex?: number;
  /** Returns the source's own reason to skip a row that would otherwise be added. */
  getSourceSkipReason?: (rowIndex: number, name: string) => SkipReason | null;
}

/**
 * The last step of every import: normalizes the names and decides which candidates to add. Candidates are not compared
 * with each other, because two pupils in one class can have the same name.
 */
export function selectNewPlayers<Player extends PlayerIdentity>(
  candidates: Player[],
  existingPlayers: PlayerIdentity[],
  { firstRowIndex = 0, getSourceSkipReason }: SelectionOptions = {},
): PlayerSelection<Player> {
  const existingNames = new Set(existingPlayers.map((player) => normalizeText(player.name)));
  const existingExternalIds = new Set(existingPlayers.map((player) => player.externalId));

  function getSkipReason({ name, externalId }: Player, rowIndex: number): SkipReason | null {
    if (name === '') return 'emptyName';
    if (countCharacters(name) > MAX_PLAYER_NAME_LENGTH) return 'nameTooLong';
    if (existingNames.has(name) || (externalId && existingExternalIds.has(externalId))) return 'alreadyInGroup';
    return getSourceSkipReason?.(rowIndex, name) ?? null;
  }

  const selection: PlayerSelection<Player> = { players: [], skippedRows: [], rowResults: [] };
  candidates.forEach((candidate, index) => {
    const rowIndex = firstRowIndex + index;
    const player = { ...candidate, name: normalizeText(candidate.name) };
    const skipReason = getSkipReason(player, rowIndex);
    selection.rowResults.push({ rowIndex, player, skipReason });
    if (skipReason === null) selection.players.push(player);
    else selection.skippedRows.push({ rowNumber: rowIndex + 1, name: player.name, reason: skipReason });
  });
  return selection;
}
