import { colors, Row } from '@orbitling/ui';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { World } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';

/** One star for each of the world's objects, filled as they are found. */
export function FoundStars({ world: { objects }, size = 16 }: { world: World; size?: number }): ReactElement {
  const foundCount = objects.filter(useWalkProgress().isFound).length;
  return (
    <Row accessible role="img" aria-label={messages.foundCount(foundCount, objects.length)} gap="x0_5">
      {objects.map(({ id }, index) => (
        <StarIcon
          key={id}
          size={size}
          weight={index < foundCount ? 'fill' : 'bold'}
          color={colors.foreground[index < foundCount ? 'primary' : 'muted']}
        />
      ))}
    </Row>
  );
}
