import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { addTeam } from '@/lib/db/teams';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { translateMessage } from '@/lib/i18n';
import { MAX_TEAM_COUNT } from '@/lib/limits';
import { getGroupPath } from '@/lib/routes';
import { iconSizes, sizes, spacing } from '@/lib/theme/tokens';
import { showToast } from '@/store/useToastStore';

export function TeamsActionBar({ overlay }: { overlay: ReactNode }): ReactElement {
  const database = useDatabase();
  const { group, teams } = useGroupContent();
  const isInSideBar = useIsShortWindow();
  const isAtLimit = teams.length >= MAX_TEAM_COUNT;

  const addTeamAction = useAction(async () => {
    await addTeam(database, group.id);
    showToast({ message: translateMessage('teams.added') });
  });

  const tools = (
    <View style={[styles.tools, isInSideBar && styles.sideBarTools]}>
      <ToolButton
        icon="dice-outline"
        label={translateMessage('picker.titles.team')}
        path={getGroupPath(group.id, 'picker?kind=team')}
      />
      <ToolButton
        icon="person-outline"
        label={translateMessage('picker.titles.player')}
        path={getGroupPath(group.id, 'picker?kind=player')}
      />
      <ToolButton icon="timer-outline" label={translateMessage('timer.title')} path="/timer" />
      <ToolButton icon="musical-notes-outline" label={translateMessage('soundboard.title')} path="/soundboard" />
      <ToolButton
        icon="share-outline"
        label={translateMessage('export.title')}
        path={getGroupPath(group.id, 'export')}
      />
    </View>
  );

  return (
    <ActionBar
      hint={isAtLimit && translateMessage('generate.errors.tooManyTeams', { max: MAX_TEAM_COUNT })}
      below={tools}
      overlay={overlay}
    >
      <Button
        variant="secondary"
        icon="add"
        label={translateMessage('teams.add')}
        disabled={isAtLimit}
        onPress={addTeamAction.run}
      />
      <Button
        icon="shuffle"
        label={translateMessage('generate.title')}
        onPress={() => router.navigate(getGroupPath(group.id, 'generate'))}
      />
    </ActionBar>
  );
}

function ToolButton({ icon, label, path }: { icon: IconName; label: string; path: string }): ReactElement {
  const isInSideBar = useIsShortWindow();
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(path)}
      style={[styles.tool, isInSideBar && styles.sideBarTool]}
    >
      <Icon name={icon} size={iconSizes.lg} />
      <Text variant="toolLabel" color="textSecondary" isCentered style={styles.toolLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    gap: spacing.xxs,
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.xxs,
  },
  // Wraps a two-word label, so that the tools stay about equally wide.
  toolLabel: { maxWidth: 72 },
  sideBarTools: { flexWrap: 'wrap', gap: 0, marginHorizontal: 0 },
  sideBarTool: { flexBasis: '33%' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: 48,
  },
});
