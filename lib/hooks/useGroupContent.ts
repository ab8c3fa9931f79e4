import { createContext } from 'react';

import type { CompatibilityRule, Group, Player } from '@/lib/api/types';
import type { TeamWithPoints } from '@/lib/db/teams';

import { useRequiredContext } from './useRequiredContext';

/** `players` are in alphabetical order and `teams` in their own order. */
type GroupContent = { group: Group; players: Player[]; teams: TeamWithPoints[]; rules: CompatibilityRule[] };

export const GroupContentContext = createContext<GroupContent | null>(null);

/** The open group, which its layout has already loaded. Sheets are drawn above that layout and take props instead. */
export function useGroupContent(): GroupContent {
  return useRequiredContext(GroupContentContext, 'GroupContentContext');
}
