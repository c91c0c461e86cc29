import { Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import type { World } from '../surface-walk.types';
import { FloatingLabel } from './FloatingLabel';
import { FoundStars } from './FoundStars';

export function WorldBadge({ world }: { world: World }): ReactElement {
  return (
    <FloatingLabel>
      <Text variant="captionStrong" role="heading">
        {world.name}
      </Text>
      <FoundStars world={world} size={14} />
    </FloatingLabel>
  );
}
