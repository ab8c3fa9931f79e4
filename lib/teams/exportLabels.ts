import type { ExportLabels } from '@/lib/export/teamSheet';
import { getLocaleTag, translate } from '@/lib/i18n';

export function buildExportLabels(): ExportLabels {
  return {
    locale: getLocaleTag(),
    appName: translate('common.appName'),
    teams: translate('teams.views.teams'),
    unassigned: translate('teams.unassigned'),
    active: translate('export.active'),
    inactive: translate('export.inactive'),
    genders: {
      female: translate('genders.female'),
      male: translate('genders.male'),
      other: translate('genders.other'),
    },
    columns: {
      name: translate('players.name'),
      team: translate('export.team'),
      points: translate('export.points'),
      status: translate('export.status'),
      gender: translate('players.gender'),
      strength: translate('players.strength'),
    },
    formatTeamCount: (count) => translate('common.teamCount', { count }),
    formatPlayerCount: (count) => translate('common.playerCount', { count }),
    formatPoints: (count) => translate('common.pointCount', { count }),
  };
}
