import { buildFileName } from '@/lib/export/buildFileName';
import { buildShareText } from '@/lib/export/buildShareText';
import { buildSpreadsheet } from '@/lib/export/buildSpreadsheet';
import { buildTeamsHtml } from '@/lib/export/buildTeamsHtml';
import type { FileFormat } from '@/lib/export/fileTypes';
import type { ExportOptions, TeamSheet } from '@/lib/export/teamSheet';
import { buildExportLabels } from '@/lib/teams/exportLabels';
import { attachMembers, listUnassignedPlayers } from '@/lib/teams/members';
import { waitForNextPaint } from '@/lib/waitForNextPaint';

import { useGroupContent } from './useGroupContent';
import { useServices } from './useServices';

export type ExportTarget = FileFormat | 'text' | 'printer';

/** Returns a function that hands the open group to the share sheet or the print dialog. */
export function useExport(options: ExportOptions): (target: ExportTarget) => Promise<void> {
  const { group, players, teams } = useGroupContent();
  const { sharing } = useServices();

  return async (target) => {
    await waitForNextPaint();
    const date = new Date();
    const sheet: TeamSheet = {
      groupName: group.name,
      date,
      teams: attachMembers(teams, players),
      unassignedPlayers: listUnassignedPlayers(players),
    };
    const labels = buildExportLabels();

    if (target === 'text') return sharing.shareText(buildShareText(sheet, labels, options));
    if (target === 'printer') return sharing.printHtml(buildTeamsHtml(sheet, labels, options));
    const fileName = buildFileName(group.name, date, target);
    if (target === 'pdf') return sharing.sharePdf(fileName, buildTeamsHtml(sheet, labels, options));
    return sharing.shareSpreadsheet(fileName, buildSpreadsheet(target, sheet, labels, options), target);
  };
}
