import { router } from 'expo-router';

import type { ButtonProps } from '@/components/ui/Button';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';

// The actions that lead out of an empty or not-found state.

export function buildGoToGroupsAction(): ButtonProps {
  return { label: translateMessage('goTo.groups'), onPress: () => router.dismissTo('/') };
}

export function buildGoToTabAction(groupId: string, tab: 'players' | 'teams'): ButtonProps {
  return { label: translateMessage(`goTo.${tab}`), onPress: () => router.dismissTo(getGroupPath(groupId, tab)) };
}
