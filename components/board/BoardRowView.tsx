import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlayerChip } from '@/components/teams/PlayerChip';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Player } from '@/lib/api/types';
import { formatNumber, translateMessage } from '@/lib/i18n';
import { getGroupPath } from '@/lib/routes';
import { CHIP_GAP, SECTION_GAP, type BoardRow, type BoardSection } from '@/lib/teams/boardLayout';
import { createThemedStyles } from '@/lib/theme/theme';
import { iconSizes, radii, spacing } from '@/lib/theme/tokens';

const BORDER_WIDTH = 1;
const TITLE_CHARACTER_WIDTH = 10;
/** Taken by the padding and the member count. */
const TITLE_RESERVED_WIDTH = 64;

type Props = { row: BoardRow; liftedPlayerId?: string; onPressPlayer: (player: Player) => void };

export function BoardRowView(props: Props): ReactElement {
  const styles = useStyles();
  const { type, height, sections } = props.row;
  return (
    <View style={[styles.row, { height }]}>
      {/* Keyed by position, so that a recycled row reuses its views. */}
      {sections.map((section, index) =>
        type === 'header' ? (
          <SectionTitle key={index} section={section} />
        ) : (
          <SectionChips key={index} section={section} {...props} />
        ),
      )}
    </View>
  );
}

function SectionTitle({ section: { team, members, frame } }: { section: BoardSection }): ReactElement {
  const styles = useStyles();
  const name = team?.name ?? translateMessage('teams.unassigned');
  const color = team ? 'onFill' : 'text';
  const label = `${name}, ${translateMessage('common.playerCount', { count: members.length })}`;
  const content = (
    <>
      <Fill>
        <Text
          variant="cardTitle"
          color={color}
          numberOfLines={2}
          style={name.length * TITLE_CHARACTER_WIDTH > frame.width - TITLE_RESERVED_WIDTH && styles.longName}
        >
          {name}
        </Text>
      </Fill>
      <Icon name="people" size={iconSizes.sm} color={color} />
      <Text variant="bodyStrong" color={color}>
        {formatNumber(members.length)}
      </Text>
    </>
  );

  if (!team)
    return (
      <View accessible role="heading" aria-label={label} style={[styles.title, { width: frame.width }]}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(getGroupPath(team.groupId, `team/${team.id}`))}
      style={[styles.title, { width: frame.width, backgroundColor: team.colour }]}
    >
      {content}
    </Touchable>
  );
}

function SectionChips({
  section,
  row,
  liftedPlayerId,
  onPressPlayer,
}: Props & { section: BoardSection }): ReactElement {
  const styles = useStyles();
  const { width, chipsPerRow, chipWidth, chipHeight } = section.frame;
  const players = section.members.slice(row.chipRowIndex * chipsPerRow, (row.chipRowIndex + 1) * chipsPerRow);
  const chipSize = { width: chipWidth, height: chipHeight };
  return (
    <View style={[styles.chips, row.type === 'footer' && styles.lastChips, { width }]}>
      {players.map((player, index) =>
        player.id === liftedPlayerId ? (
          <View key={index} style={[styles.emptySlot, chipSize]} />
        ) : (
          <PlayerChip key={index} player={player} onPress={onPressPlayer} style={chipSize} />
        ),
      )}
      {section.members.length === 0 && row.chipRowIndex === 0 && (
        <Fill style={[styles.emptySlot, { height: chipHeight }]}>
          <Text variant="caption" color="textSecondary" isCentered>
            {translateMessage('teams.dropHere')}
          </Text>
        </Fill>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: SECTION_GAP, paddingHorizontal: spacing.screenMargin },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: palette.surfaceRaised,
  },
  longName: { fontSize: 16, lineHeight: 19 },
  chips: {
    flexDirection: 'row',
    gap: CHIP_GAP,
    paddingTop: CHIP_GAP,
    paddingHorizontal: CHIP_GAP - BORDER_WIDTH,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  lastChips: {
    marginBottom: SECTION_GAP,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  emptySlot: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: palette.control,
  },
}));
