import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { deleteRule } from '@/lib/db/rules';
import { useDatabase } from '@/lib/hooks/useAccount';
import { useAction } from '@/lib/hooks/useAction';
import { useSaveRules } from '@/lib/hooks/useSaveRules';
import { translateMessage } from '@/lib/i18n';
import type { DescribedRule } from '@/lib/teams/describeRules';
import { spacing } from '@/lib/theme/tokens';
import { showToast } from '@/store/useToastStore';

import { RuleKindSwitcher } from './RuleKindSwitcher';

export const ruleIcons = { apart: 'unlink-outline', together: 'link-outline' } as const;

export function RuleCard({ rule }: { rule: DescribedRule }): ReactElement {
  const database = useDatabase();
  const saveRules = useSaveRules();
  const removal = useAction(async () =>
    showToast({ message: translateMessage('rules.removed'), undo: await deleteRule(database, rule.id) }),
  );

  return (
    <Card isPadded style={styles.card}>
      <Row style={styles.titleRow}>
        <Icon name={ruleIcons[rule.kind]} color={rule.kind === 'apart' ? 'danger' : 'success'} />
        <Fill>
          <Text variant="bodyStrong">{rule.name}</Text>
        </Fill>
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={translateMessage('rules.remove', { pair: rule.name })}
          onPress={removal.run}
        />
      </Row>
      <RuleKindSwitcher
        label={rule.name}
        kind={rule.kind}
        onChange={(kind) => saveRules([rule.playerAId, rule.playerBId], kind)}
      />
      {rule.isContradicted && <Banner tone="warning" message={translateMessage('rules.contradictionShort')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: spacing.xs },
  titleRow: { marginRight: -spacing.sm },
});
