import type { RuleKind } from '@/lib/api/types';
import { listRules, setRules } from '@/lib/db/rules';
import { findContradictions } from '@/lib/generator/rules';
import { translateMessage } from '@/lib/i18n';
import { describeRules } from '@/lib/teams/describeRules';
import { showToast } from '@/store/useToastStore';

import { useDatabase } from './useAccount';
import { useGroupContent } from './useGroupContent';

/** Returns a function that gives every pair among `playerIds` a rule, and flags a contradiction that this creates. */
export function useSaveRules(): (playerIds: string[], kind: RuleKind) => Promise<void> {
  const database = useDatabase();
  const { group, players, rules } = useGroupContent();

  return async (playerIds, kind) => {
    const knownContradictionIds = new Set(findContradictions(rules).map((rule) => rule.id));
    const undo = await setRules(database, group.id, playerIds, kind);
    const savedRules = describeRules(await listRules(database, group.id), players);
    const contradiction = savedRules.find((rule) => rule.isContradicted && !knownContradictionIds.has(rule.id));
    if (contradiction)
      showToast({
        message: translateMessage('rules.contradiction', { pair: contradiction.name }),
        tone: 'warning',
        undo,
      });
    else showToast({ message: translateMessage(`rules.saved.${kind}`), undo });
  };
}
