import { getStringAsync } from 'expo-clipboard';
import attempt from 'lodash/attempt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ImportActionBar } from '@/components/import/ImportActionBar';
import { PreviewRow } from '@/components/import/PreviewRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { GridList } from '@/components/ui/GridList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useImportPlayers } from '@/lib/hooks/useImportPlayers';
import { translateMessage } from '@/lib/i18n';
import { MAX_ROW_COUNT } from '@/lib/import/limits';
import { parsePastedNames } from '@/lib/import/parsePastedNames';
import { selectNewPlayers } from '@/lib/import/selectNewPlayers';
import { setPastedText, useImportStore } from '@/store/useImportStore';

export default function PasteImportScreen(): ReactElement {
  const { group, players } = useGroupContent();
  const importPlayers = useImportPlayers();
  const text = useImportStore((state) => state.pastedTextByGroupId[group.id] ?? '');
  const setText = (nextText: string): void => setPastedText(group.id, nextText);

  const names = attempt(() => parsePastedNames(text));
  const hasTooManyNames = names instanceof Error;
  const selection = selectNewPlayers(hasTooManyNames ? [] : names.map((name) => ({ name })), players);
  const rows = selection.rowResults.map((row) => ({ ...row, id: String(row.rowIndex) }));

  async function appendClipboardText(): Promise<void> {
    setText([text, await getStringAsync()].filter(Boolean).join('\n'));
  }

  async function importNames(): Promise<void> {
    await importPlayers(selection, 'manual');
    setText('');
  }

  return (
    <Screen>
      <Header title={translateMessage('import.paste.source')} />
      <ScreenBody
        isNarrow
        footer={
          <ImportActionBar
            playerCount={selection.players.length}
            emptyHint={translateMessage(rows.length > 0 ? 'import.nothingNew' : 'import.paste.prompt')}
            onImport={importNames}
          />
        }
      >
        <GridList
          items={rows}
          gap={0}
          header={
            <>
              <TextField
                label={translateMessage('import.paste.label')}
                placeholder={translateMessage('import.paste.placeholder')}
                value={text}
                onChangeText={setText}
                error={hasTooManyNames ? translateMessage('import.paste.tooMany', { rows: MAX_ROW_COUNT }) : null}
                autoCapitalize="words"
                multiline
                style={styles.input}
              />
              <SectionHeader
                title={translateMessage('generate.preview')}
                action={{
                  icon: 'clipboard-outline',
                  label: translateMessage('import.paste.fromClipboard'),
                  onPress: appendClipboardText,
                }}
              />
            </>
          }
          renderItem={({ player, skipReason }, index) => (
            <CardSegment index={index} itemCount={rows.length}>
              <PreviewRow name={player.name} skipReason={skipReason} />
            </CardSegment>
          )}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 148, textAlignVertical: 'top' } });
