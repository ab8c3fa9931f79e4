import clamp from 'lodash/clamp';

import type { TeamCountSettings } from '@/lib/generator/teamCount';
import type { Criteria } from '@/lib/generator/types';
import { MAX_TEAM_COUNT } from '@/lib/limits';

const DEFAULT_PLAYERS_PER_TEAM = 6;

export type GenerationSettings = TeamCountSettings & { criteria: Required<Criteria>; allowUnevenSizes: boolean };

/** The settings of a group that has not been generated on this device. */
export function createDefaultSettings(playerCount: number, existingTeamCount: number): GenerationSettings {
  const suggestedTeamCount = existingTeamCount || Math.round(playerCount / DEFAULT_PLAYERS_PER_TEAM);
  return {
    mode: 'teamCount',
    teamCount: clamp(suggestedTeamCount, 2, MAX_TEAM_COUNT),
    playersPerTeam: DEFAULT_PLAYERS_PER_TEAM,
    criteria: { balanceGender: true, respectCompatibility: true, balanceStrength: true, avoidRepeatedPairs: false },
    allowUnevenSizes: false,
  };
}
