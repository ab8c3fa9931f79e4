import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GridList } from '@/components/ui/GridList';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/ListRow';
import { Fill, Row } from '@/components/ui/Row';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useNameSearch } from '@/lib/hooks/useNameSearch';
import { translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { spacing } from '@/lib/theme/tokens';
import { useImportStore } from '@/store/useImportStore';
import { updatePreferences, usePreferencesStore } from '@/store/usePreferencesStore';

import { ActiveCountHeader } from './ActiveCountHeader';
import { PlayerRow } from './PlayerRow';

export function PlayerList(): ReactElement {
  const { group, players, rules } = useGroupContent();
  const { query, setQuery, matches } = useNameSearch(players);
  const hidesDetails = usePreferencesStore((preferences) => preferences.hidesPlayerDetails);

  // A search left from before an import would hide the players that it added.
  useEffect(
    () =>
      useImportStore.subscribe(({ report }, previous) => {
        if (report && report !== previous.report) setQuery('');
      }),
    [setQuery],
  );

  const header = (
    <>
      <Row gap="sm" style={styles.searchRow}>
        <Fill>
          <SearchField label={translateMessage('players.search')} query={query} onChange={setQuery} />
        </Fill>
        <IconButton
          isFilled
          icon={hidesDetails ? 'eye-off-outline' : 'eye-outline'}
          label={translateMessage(hidesDetails ? 'players.showDetails' : 'players.hideDetails')}
          onPress={() => updatePreferences({ hidesPlayerDetails: !hidesDetails })}
        />
      </Row>
      {query === '' && (
        <>
          <Card>
            <LinkRow
              icon="git-compare-outline"
              label={translateMessage('rules.title')}
              value={translateMessage('rules.pairCount', { count: rules.length })}
              onPress={() => router.navigate(getGroupPath(group.id, 'rules'))}
            />
          </Card>
          <ActiveCountHeader />
        </>
      )}
    </>
  );

  return (
    <GridList
      items={matches}
      minColumnWidth={320}
      header={header}
      emptyState={<NoMatches query={query} onChange={setQuery} />}
      renderItem={(player) => <PlayerRow player={player} showsDetails={!hidesDetails} />}
    />
  );
}

const styles = StyleSheet.create({ searchRow: { marginBottom: spacing.sm } });
