import { useProgress } from '../progress/useProgress';
import type { SurfaceObject, World } from './surface-walk.types';

type WalkProgress = { isVisited: (world: World) => boolean; isFound: (object: SurfaceObject) => boolean };

export function useWalkProgress(): WalkProgress {
  const { discoveries } = useProgress();
  return {
    isVisited: ({ id }) => discoveries['worlds-walked']?.includes(id) ?? false,
    isFound: ({ id }) => discoveries['surface-objects']?.includes(id) ?? false,
  };
}
