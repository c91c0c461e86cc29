import {
  colors,
  Entrance,
  Grid,
  Pill,
  PressableSurface,
  radii,
  Row,
  spacing,
  Stack,
  Text,
  useLayout,
} from '@orbitling/ui';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PLAYER_COUNT } from '../multiplayer.constants';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { Player } from '../multiplayer.types';
import { useStageScale } from '../useStageScale';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerStatus } from './PlayerStatus';
import { StageText } from './StageText';

const AVATAR_SIZE = 64;

type ListedPlayer = Omit<Player, 'points'>;

type PlayerSlotProps = { player: ListedPlayer; size: number; isOwn: boolean; onRemove?: (playerId: string) => void };

function PlayerSlot({ player, size, isOwn, onRemove }: PlayerSlotProps): ReactElement {
  const { isStacked } = useLayout();
  const content = (
    <Entrance style={[styles.slot, isStacked && styles.listSlot]}>
      <View>
        <PlayerAvatar player={player} size={size} />
        {onRemove && (
          <View style={styles.removeBadge}>
            <XIcon size={13} weight="bold" color={colors.foreground.default} />
          </View>
        )}
      </View>
      <Stack gap="x0_5" align={isStacked ? 'flex-start' : 'center'} style={styles.caption}>
        <StageText variant="captionStrong" size={13} align={isStacked ? 'left' : 'center'}>
          {player.name}
        </StageText>
        <PlayerStatus isAway={player.isAway} isOwn={isOwn} />
      </Stack>
    </Entrance>
  );
  if (!onRemove) return <View accessible>{content}</View>;
  return (
    <PressableSurface
      aria-label={messages.removePlayer(player.name, player.isAway)}
      surface="clear"
      onPress={() => onRemove(player.id)}
      style={styles.button}
    >
      {content}
    </PressableSurface>
  );
}

type PlayerGridProps = {
  players: readonly ListedPlayer[];
  ownPlayerId?: string;
  onRemove?: (playerId: string) => void;
  /** Makes the first empty slot a button. */
  onAdd?: () => void;
};

/** The players and the empty slots. A phone shows empty slots only in the row of the next player. */
export function PlayerGrid({ players, ownPlayerId, onRemove, onAdd }: PlayerGridProps): ReactElement {
  const size = AVATAR_SIZE * useStageScale();
  const { isWide, isCompact, isLargeText, isStacked } = useLayout();
  const slotStyle = [styles.slot, isStacked && styles.listSlot];
  const gridColumnCount = isCompact || isLargeText ? 3 : 4;
  const columnCount = isStacked ? 1 : gridColumnCount;
  const rowCount = Math.ceil((players.length + 1) / columnCount);
  const slotCount = isWide ? MAX_PLAYER_COUNT : Math.min(MAX_PLAYER_COUNT, rowCount * columnCount);
  return (
    <Stack gap="x2">
      <Row gap="x1" justify="space-between" isWrapping>
        <Text variant="title" role="heading">
          {messages.players}
        </Text>
        <Pill size="small" icon={UsersThreeIcon} iconColor="information" text={messages.playerCount(players.length)} />
      </Row>
      <Grid columnCount={columnCount} gap="x1">
        {players.map((player) => (
          <PlayerSlot
            key={player.id}
            player={player}
            size={size}
            isOwn={player.id === ownPlayerId}
            onRemove={onRemove}
          />
        ))}
        {Array.from({ length: slotCount - players.length }, (_, index) =>
          index === 0 && onAdd ? (
            <PressableSurface key={index} surface="clear" onPress={onAdd} style={[slotStyle, styles.button]}>
              <View style={[styles.emptySlot, styles.addSlot, { width: size, height: size }]}>
                <PlusCircleIcon size={size * 0.6} weight="fill" color={colors.foreground.primary} />
              </View>
              <StageText variant="captionStrong" size={13} color="primary">
                {messages.addPlayer}
              </StageText>
            </PressableSurface>
          ) : (
            <View key={index} style={slotStyle}>
              <View style={[styles.emptySlot, { width: size, height: size }]} />
            </View>
          ),
        )}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slot: { alignItems: 'center', gap: spacing.x0_5, paddingVertical: spacing.x1 },
  listSlot: { flexDirection: 'row', gap: spacing.x3 },
  caption: { flexShrink: 1, maxWidth: '100%' },
  button: { borderRadius: radii.button },
  removeBadge: {
    position: 'absolute',
    top: -spacing.x0_5,
    right: -spacing.x1,
    padding: spacing.x1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background.page,
    backgroundColor: colors.background.selected,
  },
  emptySlot: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.background.selected,
  },
  addSlot: { alignItems: 'center', justifyContent: 'center', borderColor: colors.foreground.primary },
});
