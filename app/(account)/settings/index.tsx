import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccountCard } from '@/components/settings/AccountCard';
import { ClassroomRow } from '@/components/settings/ClassroomRow';
import { TeamViewSwitcher } from '@/components/teams/TeamViewSwitcher';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { LinkRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { setDefaultView } from '@/lib/db/user';
import { useAccount } from '@/lib/hooks/useAccount';
import { useDefaultView, useDeletedGroups } from '@/lib/hooks/useDatabaseQueries';
import { formatNumber, translateMessage } from '@/lib/i18n';
import { spacing } from '@/lib/theme/tokens';
import { appearances, updatePreferences, usePreferencesStore } from '@/store/usePreferencesStore';

export default function SettingsScreen(): ReactElement {
  const { user, database } = useAccount();
  const defaultView = useDefaultView();
  const deletedGroupCount = useDeletedGroups().data?.length;
  const appearance = usePreferencesStore((preferences) => preferences.appearance);

  return (
    <Screen>
      <Header title={translateMessage('settings.title')} />
      <ScreenBody isNarrow>
        <ScrollContent>
          <SectionHeader title={translateMessage('settings.defaultView')} />
          <TeamViewSwitcher view={defaultView} onChange={(view) => setDefaultView(database, user.id, view)} />

          <SectionHeader title={translateMessage('settings.appearance')} />
          <SegmentedControl
            label={translateMessage('settings.appearance')}
            options={appearances}
            value={appearance}
            getOptionLabel={(option) => translateMessage(`settings.appearances.${option}`)}
            onChange={(option) => updatePreferences({ appearance: option })}
          />

          <SectionHeader title={translateMessage('settings.data')} />
          <Card>
            <LinkRow
              icon="trash-outline"
              label={translateMessage('recycleBin.title')}
              value={deletedGroupCount ? formatNumber(deletedGroupCount) : undefined}
              onPress={() => router.navigate('/settings/recycle-bin')}
            />
            <ClassroomRow />
            <LinkRow
              icon="shield-checkmark-outline"
              label={translateMessage('privacy.title')}
              onPress={() => router.navigate('/privacy')}
            />
          </Card>

          <SectionHeader title={translateMessage('settings.account')} />
          <AccountCard />

          <Text variant="caption" color="textSecondary" isCentered style={styles.version}>
            {translateMessage('settings.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </ScrollContent>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.lg } });
