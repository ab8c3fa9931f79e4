import chunk from 'lodash/chunk';

import type { Player } from '@/lib/api/types';
import type { TeamWithPoints } from '@/lib/db/teams';
import { sizes, spacing } from '@/lib/theme/tokens';

import { attachMembers, listUnassignedPlayers } from './members';

export const SECTION_GAP = spacing.sm;
/** Between chips, and between a chip and its section's edge. */
export const CHIP_GAP = 6;

export type Rectangle = { x: number; y: number; width: number; height: number };

/** A section's position in the list's content. It holds plain data only, because it is copied to the UI thread. */
export type SectionFrame = Rectangle & {
  /** Null for Unassigned. */
  teamId: string | null;
  colour: string | null;
  memberIds: string[];
  chipsPerRow: number;
  chipWidth: number;
  /** Also the height of the section's header. */
  chipHeight: number;
};

export type BoardSection = { team: TeamWithPoints | null; members: Player[]; frame: SectionFrame };

/** A horizontal slice through the sections that stand side by side. Fixed heights let hit tests be arithmetic. */
export type BoardRow = {
  id: string;
  type: 'header' | 'chips' | 'footer';
  height: number;
  sections: BoardSection[];
  chipRowIndex: number;
};

export type BoardLayout = { rows: BoardRow[]; frames: SectionFrame[]; contentHeight: number };

type BoardMetrics = { columnCount: number; columnWidth: number; fontScale: number };

/** Lays teams out in bands of `columnCount`, then Unassigned across the full width. */
export function buildBoardLayout(
  teams: TeamWithPoints[],
  players: Player[],
  { columnCount, columnWidth, fontScale }: BoardMetrics,
): BoardLayout {
  const chipHeight = Math.round(sizes.touchTarget * Math.min(2, Math.max(1, fontScale)));
  const layout: BoardLayout = { rows: [], frames: [], contentHeight: 0 };

  function appendBand(contents: Omit<BoardSection, 'frame'>[], chipsPerRow: number): void {
    const chipRowCount = Math.max(1, ...contents.map(({ members }) => Math.ceil(members.length / chipsPerRow)));
    const width = chipsPerRow * (columnWidth + SECTION_GAP) - SECTION_GAP;
    const sections = contents.map(({ team, members }, columnIndex) => ({
      team,
      members,
      frame: {
        x: spacing.screenMargin + columnIndex * (width + SECTION_GAP),
        y: layout.contentHeight,
        width,
        height: chipHeight + chipRowCount * (CHIP_GAP + chipHeight) + CHIP_GAP,
        teamId: team?.id ?? null,
        colour: team?.colour ?? null,
        memberIds: members.map((member) => member.id),
        chipsPerRow,
        chipWidth: (width - CHIP_GAP) / chipsPerRow - CHIP_GAP,
        chipHeight,
      },
    }));

    function appendRow(type: BoardRow['type'], height: number, chipRowIndex = 0): void {
      layout.rows.push({
        id: `${sections[0].frame.teamId}-${type}-${chipRowIndex}`,
        type,
        height,
        sections,
        chipRowIndex,
      });
      layout.contentHeight += height;
    }

    layout.frames.push(...sections.map((section) => section.frame));
    appendRow('header', chipHeight);
    for (let index = 0; index < chipRowCount - 1; index++) appendRow('chips', CHIP_GAP + chipHeight, index);
    appendRow('footer', CHIP_GAP + chipHeight + CHIP_GAP + SECTION_GAP, chipRowCount - 1);
  }

  for (const bandTeams of chunk(attachMembers(teams, players), columnCount)) {
    appendBand(
      bandTeams.map((team) => ({ team, members: team.members })),
      1,
    );
  }
  appendBand([{ team: null, members: listUnassignedPlayers(players) }], columnCount);
  return layout;
}
