import { spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { World } from '../surface-walk.types';
import { FloatingLabel } from './FloatingLabel';
import { FoundStars } from './FoundStars';

export function WorldBadge({ world }: { world: World }): ReactElement {
  return (
    <FloatingLabel style={styles.badge}>
      <Text variant="captionStrong" role="heading">
        {world.name}
      </Text>
      <FoundStars world={world} size={14} />
    </FloatingLabel>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'center', rowGap: 0, paddingVertical: spacing.x1 },
});
