import type { ReactElement } from 'react';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import { StageText } from './StageText';

export function PlayerStatus({ isAway, isOwn }: { isAway: boolean; isOwn: boolean }): ReactElement | null {
  if (!isAway && !isOwn) return null;
  return (
    <StageText variant="captionStrong" size={12} color={isOwn ? 'primary' : 'muted'}>
      {isOwn ? messages.you : messages.away}
    </StageText>
  );
}
