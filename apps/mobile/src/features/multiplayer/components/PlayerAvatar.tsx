import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../profiles/Avatar';
import type { Player } from '../multiplayer.types';

const AWAY_OPACITY = 0.4;

export function PlayerAvatar({
  player,
  size,
}: {
  player: Pick<Player, 'avatarId' | 'isAway'>;
  size: number;
}): ReactElement {
  return (
    <View style={{ opacity: player.isAway ? AWAY_OPACITY : 1 }}>
      <Avatar avatarId={player.avatarId} size={size} />
    </View>
  );
}
