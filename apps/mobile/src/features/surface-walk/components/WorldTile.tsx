import type { ReactElement } from 'react';
import { PictureTile } from '../../../components/PictureTile';
import type { World } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';
import { FoundStars } from './FoundStars';

export function WorldTile({ world, onPress }: { world: World; onPress: () => void }): ReactElement {
  const { isVisited } = useWalkProgress();
  return (
    <PictureTile
      asset={`worlds/${world.id}`}
      title={world.name}
      detail={world.tagline}
      badge={isVisited(world) && <FoundStars world={world} />}
      onPress={onPress}
    />
  );
}
