import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RuleCard } from '@/components/rules/RuleCard';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GridList } from '@/components/ui/GridList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { describeRules } from '@/lib/teams/describeRules';
import { spacing } from '@/lib/theme/tokens';

export default function RulesScreen(): ReactElement {
  const { group, players, rules } = useGroupContent();
  const hasTooFewPlayers = players.length < 2;
  return (
    <Screen>
      <Header title={translateMessage('rules.title')} />
      <ScreenBody
        footer={
          <ActionBar hint={hasTooFewPlayers && translateMessage('rules.needsPlayers')}>
            <Button
              icon="add"
              label={translateMessage('rules.add')}
              disabled={hasTooFewPlayers}
              onPress={() => router.navigate(getGroupPath(group.id, 'rules/new'))}
            />
          </ActionBar>
        }
      >
        {rules.length === 0 ? (
          <EmptyState
            icon="git-compare-outline"
            title={translateMessage('rules.emptyTitle')}
            message={translateMessage('rules.emptyMessage')}
          />
        ) : (
          <GridList
            items={describeRules(rules, players)}
            minColumnWidth={320}
            gap={spacing.sm}
            renderItem={(rule) => <RuleCard rule={rule} />}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
