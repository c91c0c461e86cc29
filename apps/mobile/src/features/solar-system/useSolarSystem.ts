import { useState } from 'react';
import { useProgress } from '../progress/useProgress';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { BODIES } from './bodies.constants';
import { createEphemeris } from './ephemeris/ephemeris.rules';
import { createSceneModel } from './scene/scene-model.rules';
import type { SceneModel } from './scene/scene.types';
import { useSceneCamera, type SceneCamera } from './scene/useSceneCamera';
import type { Body, BodyId } from './solar-system.types';
import { useTimeline, type Timeline } from './useTimeline';

type SolarSystem = {
  model: SceneModel;
  timeline: Timeline;
  camera: SceneCamera;
  selectedBody: Body | undefined;
  visitedIds: readonly string[];
  isTrueScale: boolean;
  onSelectBody: (bodyId: BodyId) => void;
  onClearSelection: () => void;
  onToggleScale: () => void;
};

export function useSolarSystem(): SolarSystem {
  const timeline = useTimeline();
  const [model] = useState(() => createSceneModel(createEphemeris(), timeline.settledDay));
  const camera = useSceneCamera(model.ephemeris, timeline);
  const recordDiscovery = useRecordDiscovery('solar-system-bodies');
  const visitedIds = useProgress().discoveries['solar-system-bodies'] ?? [];
  const [selectedId, setSelectedId] = useState<BodyId | null>(null);
  const [isTrueScale, setIsTrueScale] = useState(false);

  function onSelectBody(bodyId: BodyId): void {
    setSelectedId(bodyId);
    camera.frameBody(bodyId);
    // The camera follows the body, so a high speed would spin the whole scene.
    timeline.onChangeSpeed('day');
    recordDiscovery(bodyId);
  }

  function onClearSelection(): void {
    setSelectedId(null);
    camera.frameBody(null);
  }

  function onToggleScale(): void {
    setIsTrueScale(!isTrueScale);
    camera.frameBody(selectedId);
    camera.morphScale(!isTrueScale);
  }

  const selectedBody = BODIES.find(({ id }) => id === selectedId);
  return {
    model,
    timeline,
    camera,
    selectedBody,
    visitedIds,
    isTrueScale,
    onSelectBody,
    onClearSelection,
    onToggleScale,
  };
}
