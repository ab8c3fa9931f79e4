import { useState, type ReactElement } from 'react';

import { GroupSummaryCard } from '@/components/groups/GroupSummaryCard';
import { buildGoToTabAction } from '@/components/groups/navigationActions';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SwitchRow } from '@/components/ui/Switch';
import { useAction } from '@/lib/hooks/useAction';
import { useExport, type ExportTarget } from '@/lib/hooks/useExport';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { translateMessage } from '@/lib/i18n';

const formats = [
  { id: 'pdf', icon: 'document-text-outline' },
  { id: 'xlsx', icon: 'grid-outline' },
  { id: 'xls', icon: 'archive-outline' },
  { id: 'csv', icon: 'list-outline' },
  { id: 'text', icon: 'chatbubble-ellipses-outline' },
] as const;

export default function ExportScreen(): ReactElement {
  const { group, players, teams } = useGroupContent();
  const [format, setFormat] = useState<ExportTarget>('pdf');
  const [includeGenderAndStrength, setIncludeGenderAndStrength] = useState(false);
  const exportAction = useAction(useExport({ includeGenderAndStrength }));

  return (
    <Screen>
      <Header title={translateMessage('export.title')} backIcon="close" />
      {players.length === 0 && teams.length === 0 ? (
        <EmptyState
          icon="share-outline"
          title={translateMessage('export.emptyTitle')}
          message={translateMessage('export.emptyMessage')}
          action={buildGoToTabAction(group.id, 'players')}
        />
      ) : (
        <ScreenBody
          isNarrow
          footer={
            <ActionBar>
              {format === 'pdf' && (
                <Button
                  variant="secondary"
                  icon="print-outline"
                  label={translateMessage('export.print')}
                  onPress={() => exportAction.run('printer')}
                />
              )}
              <Button
                icon="share-outline"
                label={translateMessage(format === 'text' ? 'export.shareText' : 'export.share')}
                isBusy={exportAction.isRunning}
                onPress={() => exportAction.run(format)}
              />
            </ActionBar>
          }
        >
          <ScrollContent gap="sm">
            <GroupSummaryCard />
            <Card role="radiogroup" aria-label={translateMessage('export.formatLabel')}>
              {formats.map(({ id, icon }) => (
                <CheckRow
                  key={id}
                  role="radio"
                  icon={icon}
                  label={translateMessage(`export.formats.${id}`)}
                  description={translateMessage(`export.descriptions.${id}`)}
                  isChecked={id === format}
                  onPress={() => setFormat(id)}
                />
              ))}
            </Card>
            <Card>
              <SwitchRow
                label={translateMessage('export.includeDetails')}
                isOn={includeGenderAndStrength}
                onChange={setIncludeGenderAndStrength}
              />
            </Card>
          </ScrollContent>
        </ScreenBody>
      )}
    </Screen>
  );
}
