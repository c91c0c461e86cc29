import type { HandsOnId } from '@orbitling/content';
import { useMemo, useState } from 'react';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import type { HandsOnScene, SceneValues } from './hands-on.types';
import { createSceneValues } from './scene-state.store';
import { SCENE_LOADERS } from './scenes.loaders';

export type HandsOnModel = {
  scene: HandsOnScene;
  values: SceneValues;
  isUsed: boolean;
  onInteractionStart: () => void;
  onInteractionEnd: () => void;
};

/** The state that a page's canvas and controls share, or null on an ordinary page. It resets on each visit. */
export function useHandsOn(handsOnId: HandsOnId | undefined): HandsOnModel | null {
  const recordDiscovery = useRecordDiscovery('hands-on-pages');
  const [usedValues, setUsedValues] = useState<SceneValues | null>(null);
  const visit = useMemo(() => {
    if (!handsOnId) return null;
    const scene = SCENE_LOADERS[handsOnId]();
    return { handsOnId, scene, values: createSceneValues(scene.initialState) };
  }, [handsOnId]);
  if (!visit) return null;

  return {
    scene: visit.scene,
    values: visit.values,
    isUsed: usedValues === visit.values,
    onInteractionStart: () => setUsedValues(visit.values),
    // Recorded at the end, so that an achievement does not interrupt a drag.
    onInteractionEnd: () => recordDiscovery(visit.handsOnId),
  };
}
