import { Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { formatNumber } from '../../../platform/number-format.rules';
import { Avatar } from '../../profiles/Avatar';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { Standing } from '../protocol/game-message.schema';
import { useStageScale } from '../useStageScale';
import { StageText } from './StageText';

/** The avatar and score of the player who is answering. */
export function PlayerBadge({ standing: { name, avatarId, score } }: { standing: Standing }): ReactElement {
  const scale = useStageScale();
  return (
    <Stack accessible role="img" aria-label={`${name}, ${messages.points(score)}`} align="center" gap="x0_5">
      <Avatar avatarId={avatarId} size={54 * scale} />
      <StageText size={16} color="primary">
        {formatNumber(score)}
      </StageText>
    </Stack>
  );
}
