import type { ExportLabels } from '@/lib/export/teamSheet';
import { getLocaleTag, translateMessage } from '@/lib/i18n';

export function buildExportLabels(): ExportLabels {
  return {
    locale: getLocaleTag(),
    appName: translateMessage('common.appName'),
    teams: translateMessage('teams.views.teams'),
    unassigned: translateMessage('teams.unassigned'),
    active: translateMessage('export.active'),
    inactive: translateMessage('export.inactive'),
    genders: {
      female: translateMessage('genders.female'),
      male: translateMessage('genders.male'),
      other: translateMessage('genders.other'),
    },
    columns: {
      name: translateMessage('players.name'),
      team: translateMessage('export.team'),
      points: translateMessage('export.points'),
      status: translateMessage('export.status'),
      gender: translateMessage('players.gender'),
      strength: translateMessage('players.strength'),
    },
    formatTeamCount: (count) => translateMessage('common.teamCount', { count }),
    formatPlayerCount: (count) => translateMessage('common.playerCount', { count }),
    formatPoints: (count) => translateMessage('common.pointCount', { count }),
  };
}
