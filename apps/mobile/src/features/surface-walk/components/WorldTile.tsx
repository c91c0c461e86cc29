import { spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureTile } from '../../../components/PictureTile';
import type { World } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';
import { FloatingLabel } from './FloatingLabel';
import { FoundStars } from './FoundStars';

export function WorldTile({ world, onPress }: { world: World; onPress: () => void }): ReactElement {
  const { isVisited } = useWalkProgress();
  return (
    <View style={styles.tile}>
      <PictureTile asset={`worlds/${world.id}`} title={world.name} detail={world.tagline} onPress={onPress} />
      {isVisited(world) && (
        <FloatingLabel style={styles.stars}>
          <FoundStars world={world} />
        </FloatingLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  stars: { position: 'absolute', top: spacing.x2, right: spacing.x2 },
});
