import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ruleIcons } from '@/components/rules/RuleCard';
import { Banner } from '@/components/ui/Banner';
import { ListSheet } from '@/components/ui/ListSheet';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { useGenerationSettings } from '@/lib/hooks/useGenerationSettings';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import type { TeamPreview } from '@/lib/hooks/useTeamPreview';
import { translateMessage } from '@/lib/i18n';
import { describeRules } from '@/lib/teams/describeRules';
import { spacing } from '@/lib/theme/tokens';
import { openSheet } from '@/store/useSheetStore';

/** Says which criteria the preview meets, and what can be done about pairs that it breaks. */
export function PreviewSummary({ evaluation, playerIdsByTeam }: TeamPreview): ReactElement {
  const { players, rules } = useGroupContent();
  const { settings, updateSettings } = useGenerationSettings();
  const { criteria, allowUnevenSizes } = settings;
  const {
    applicableRuleCount,
    violatedRules,
    isGenderBalanced,
    isStrengthBalanced,
    strengthSpread,
    repeatedPairCount,
  } = evaluation;
  const hasRules = criteria.respectCompatibility && applicableRuleCount > 0;
  const hasEmptyTeam = playerIdsByTeam.some((playerIds) => playerIds.length === 0);
  const canKeepTogether = !allowUnevenSizes && violatedRules.some((rule) => rule.kind === 'together');
  const isUnbalanced =
    (criteria.balanceGender && !isGenderBalanced) || (criteria.balanceStrength && !isStrengthBalanced);

  function showViolatedRules(): void {
    const violatedIds = new Set(violatedRules.map((rule) => rule.id));
    const items = describeRules(rules, players)
      .filter((rule) => violatedIds.has(rule.id))
      .map(({ id, name, kind }) => ({
        id,
        name,
        icon: ruleIcons[kind],
        description: translateMessage(`rules.${kind}`),
      }));
    openSheet(<ListSheet title={translateMessage('generate.brokenPairsTitle')} items={items} />);
  }

  return (
    <View style={styles.summary}>
      <Row gap="xxs" wraps>
        {hasRules && (
          <CriterionTag
            label={translateMessage('generate.pairsKept', {
              kept: applicableRuleCount - violatedRules.length,
              count: applicableRuleCount,
            })}
            isMet={violatedRules.length === 0}
          />
        )}
        {criteria.balanceGender && <CriterionTag label={translateMessage('players.gender')} isMet={isGenderBalanced} />}
        {criteria.balanceStrength && (
          <CriterionTag
            label={translateMessage('generate.strengthGap', { gap: strengthSpread })}
            isMet={isStrengthBalanced}
          />
        )}
        {criteria.avoidRepeatedPairs && (
          <CriterionTag
            label={translateMessage('generate.repeatedPairs', { count: repeatedPairCount })}
            isMet={repeatedPairCount === 0}
          />
        )}
      </Row>
      {hasRules && violatedRules.length > 0 && (
        <Banner tone="warning" message={translateMessage('generate.brokenPairs', { count: violatedRules.length })}>
          <TextButton label={translateMessage('generate.showPairs')} onPress={showViolatedRules} />
          {canKeepTogether && (
            <TextButton
              label={translateMessage('generate.keepTogether')}
              onPress={() => updateSettings({ allowUnevenSizes: true })}
            />
          )}
        </Banner>
      )}
      {hasRules && allowUnevenSizes && (
        <Banner
          tone={hasEmptyTeam ? 'warning' : 'info'}
          message={translateMessage(hasEmptyTeam ? 'generate.emptyTeams' : 'generate.unevenSizes')}
        >
          <TextButton
            label={translateMessage('generate.useEvenSizes')}
            onPress={() => updateSettings({ allowUnevenSizes: false })}
          />
        </Banner>
      )}
      {isUnbalanced && <Banner tone="info" message={translateMessage('generate.unbalanced')} />}
    </View>
  );
}

function CriterionTag({ label, isMet }: { label: string; isMet: boolean }): ReactElement {
  return (
    <Tag
      label={label}
      accessibleLabel={translateMessage(isMet ? 'generate.criterionMet' : 'generate.criterionUnmet', {
        criterion: label,
      })}
      icon={isMet ? 'checkmark-circle' : 'warning'}
      iconColor={isMet ? 'success' : 'accentText'}
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.xs } });
