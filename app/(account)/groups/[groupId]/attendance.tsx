import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActiveCountHeader } from '@/components/players/ActiveCountHeader';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { GridList } from '@/components/ui/GridList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { NoMatches, SearchField } from '@/components/ui/SearchField';
import type { Player } from '@/lib/api/types';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { useGroupContent } from '@/lib/hooks/useGroupContent';
import { useNameSearch } from '@/lib/hooks/useNameSearch';
import { useTogglePlayerActive } from '@/lib/hooks/useOptimisticEdits';
import { translateMessage } from '@/lib/i18n';

export default function AttendanceScreen(): ReactElement {
  const { query, setQuery, matches } = useNameSearch(useGroupContent().players);
  const goBack = useGoBack();
  return (
    <Screen>
      <Header title={translateMessage('attendance.title')} />
      <ScreenBody
        footer={
          <ActionBar>
            <Button label={translateMessage('common.done')} onPress={goBack} />
          </ActionBar>
        }
      >
        <GridList
          items={matches}
          minColumnWidth={135}
          maxColumnCount={6}
          header={
            <>
              <SearchField label={translateMessage('players.search')} query={query} onChange={setQuery} />
              <ActiveCountHeader />
            </>
          }
          emptyState={<NoMatches query={query} onChange={setQuery} />}
          renderItem={(player) => <AttendanceChip player={player} />}
        />
      </ScreenBody>
    </Screen>
  );
}

function AttendanceChip({ player }: { player: Player }): ReactElement {
  const toggleActive = useTogglePlayerActive();
  const { name, active } = player;
  return (
    <Chip
      role="checkbox"
      label={name}
      icon={active ? 'checkmark-circle' : 'moon-outline'}
      isChecked={active}
      isMuted={!active}
      onPress={() => toggleActive(player)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
