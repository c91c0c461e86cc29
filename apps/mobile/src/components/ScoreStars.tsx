import { colors, Row } from '@orbitling/ui';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { commonMessages } from './common.messages';

export function ScoreStars({ starCount, size }: { starCount: number; size: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={commonMessages.starCount(starCount)} gap="x1" justify="center">
      {[1, 2, 3].map((starNumber) => (
        <StarIcon
          key={starNumber}
          size={size}
          weight={starNumber <= starCount ? 'fill' : 'bold'}
          color={starNumber <= starCount ? colors.foreground.primary : colors.stroke.control}
        />
      ))}
    </Row>
  );
}
