import { Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { multiplayerMessages as messages } from '../multiplayer.messages';

export function PlayerStatus({ isAway, isOwn }: { isAway: boolean; isOwn: boolean }): ReactElement | null {
  if (!isAway && !isOwn) return null;
  return (
    <Text variant="captionStrong" color={isOwn ? 'primary' : 'muted'}>
      {isOwn ? messages.you : messages.away}
    </Text>
  );
}
