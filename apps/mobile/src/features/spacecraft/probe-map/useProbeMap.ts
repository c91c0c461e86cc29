import { useState } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useAnimateValue } from '../../../components/scene/useAnimateValue';
import { useNow } from '../../../platform/useNow';
import { useRecordDiscovery } from '../../progress/useRecordActivity';
import type { Probe } from '../spacecraft.types';
import { blendCameras, getNextZoom, getOverviewCamera, INITIAL_ZOOM } from './camera.rules';
import { createJourney, getJourneyFrame } from './journey.rules';
import { createMapModel } from './map-model.rules';
import { getBodyPoint } from './map-projection.rules';
import type { Journey, JourneyFrame, MapCamera, MapModel } from './probe-map.types';
import { useReplay, type Replay } from './useReplay';

const CAMERA_TIMING = { duration: 900 };

export type ProbeMap = {
  now: Date;
  model: MapModel;
  /** The selected probe's journey. Without one, the map shows every probe at `now`. */
  journey: Journey | null;
  frame: DerivedValue<JourneyFrame | null>;
  replay: Replay;
  zoom: SharedValue<number>;
  camera: DerivedValue<MapCamera>;
  onSelectProbe: (probe: Probe | null) => void;
  onSelectStop: (index: number) => void;
  /** `direction` is 1 to zoom in and −1 to zoom out. */
  onStepZoom: (direction: 1 | -1) => void;
};

export function useProbeMap(): ProbeMap {
  const now = useNow();
  const animateValue = useAnimateValue();
  const recordDiscovery = useRecordDiscovery('probes');
  const [journey, setJourney] = useState<Journey | null>(null);
  const replay = useReplay(journey?.samples.length ?? 0, journey?.initialIndex ?? 0);
  const { position } = replay;
  const [model] = useState(() => createMapModel(now));
  const earth = getBodyPoint(model.ephemeris, 'earth', now.getTime());

  const zoom = useSharedValue(INITIAL_ZOOM);
  const startCamera = useSharedValue(getOverviewCamera(INITIAL_ZOOM, earth));
  const moveFraction = useSharedValue(1);
  const frame = useDerivedValue(() => journey && getJourneyFrame(journey, position.get(), model.ephemeris));
  const camera = useDerivedValue(() =>
    blendCameras(startCamera.get(), frame.get()?.camera ?? getOverviewCamera(zoom.get(), earth), moveFraction.get()),
  );

  function onSelectStop(index: number): void {
    startCamera.set(camera.get());
    moveFraction.set(0);
    animateValue(moveFraction, 1, CAMERA_TIMING);
    replay.onSeek(index);
  }

  function onSelectProbe(probe: Probe | null): void {
    const nextJourney = probe && createJourney(probe, now);
    setJourney(nextJourney);
    onSelectStop(nextJourney?.initialIndex ?? replay.settledIndex);
    if (probe) recordDiscovery(probe.id);
  }

  return {
    now,
    model,
    journey,
    frame,
    replay,
    zoom,
    camera,
    onSelectProbe,
    onSelectStop,
    onStepZoom: (direction) => animateValue(zoom, getNextZoom(zoom.get(), direction), CAMERA_TIMING),
  };
}
