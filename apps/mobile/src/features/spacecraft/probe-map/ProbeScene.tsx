import { useFeedback, type Size } from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLabelFont } from '../../../components/scene/CanvasLabel';
import { GestureArea } from '../../../components/scene/GestureArea';
import { findTappedMarkerIndex } from '../../../components/scene/hit-test.rules';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { StarBackdrop } from '../../../components/scene/StarBackdrop';
import { StatusBarScrim } from '../../../components/scene/StatusBarScrim';
import { clampValue } from '../../../platform/interpolation.rules';
import { usePreferences } from '../../settings/usePreferences';
import { PROBES } from '../probes.repository';
import { MAX_ZOOM, MIN_ZOOM } from './camera.rules';
import { findNearbyStop } from './journey.rules';
import { JourneyPin } from './JourneyPin';
import { JourneyTrail } from './JourneyTrail';
import { layOutMap } from './map-layout.rules';
import { BodyMarker, BodyOrbit, Heliosphere, Sun } from './MapBodies';
import { OutboundTrails } from './OutboundTrails';
import { getProbePins } from './pins.rules';
import { probeMapMessages as messages } from './probe-map.messages';
import { ProbePin } from './ProbePin';
import { ScaleBar } from './ScaleBar';
import { useMapViewport } from './useMapViewport';
import type { ProbeMap } from './useProbeMap';

export function ProbeScene({ size, map }: { size: Size; map: ProbeMap }): ReactElement {
  const { now, model, journey, frame, replay, zoom, camera, onSelectProbe } = map;
  const { position, settledIndex } = replay;
  const viewport = useMapViewport(size);
  const font = useLabelFont(viewport.labelScale);
  const { unitSystem } = usePreferences();
  const playFeedback = useFeedback();
  const probePins = useMemo(() => getProbePins(PROBES, now), [now]);
  const pins = probePins.map(({ pin }) => pin);
  const nowMs = now.getTime();

  const layout = useDerivedValue(() => {
    const view = { camera: camera.get(), viewport };
    const journeyFrame = frame.get();
    if (!journey || !journeyFrame) return layOutMap(model, { ...view, timeMs: nowMs, pins });
    const { x, y, timeMs } = journeyFrame;
    const name = findNearbyStop(journey, position.get())?.title ?? '';
    const journeyPin = { x, y, name, isMoving: position.get() !== settledIndex };
    return layOutMap(model, { ...view, timeMs, pins: [], journeyPin });
  });

  function selectPin(index: number): void {
    const probe = probePins[index]?.probe;
    if (!probe) return;
    playFeedback('select');
    onSelectProbe(probe);
  }

  const pinch = Gesture.Pinch()
    .enabled(!journey)
    .onChange(({ scaleChange }) => zoom.set(clampValue(zoom.get() + Math.log(scaleChange), MIN_ZOOM, MAX_ZOOM)));
  const tap = Gesture.Tap()
    .enabled(!journey)
    .onEnd(({ x, y }) => scheduleOnRN(selectPin, findTappedMarkerIndex(layout.get().pins, { x, y })));

  return (
    <GestureArea gesture={Gesture.Race(pinch, tap)}>
      <SceneCanvas description={journey ? messages.journeyScene(journey.probe.name) : messages.overviewScene}>
        <StarBackdrop {...size} />
        <Heliosphere layout={layout} font={font} />
        {model.bodies.map((body, index) => (
          <BodyOrbit key={body.id} layout={layout} body={body} index={index} />
        ))}
        <ScaleBar layout={layout} box={viewport.scaleBar} font={font} unitSystem={unitSystem} />
        <Sun layout={layout} />
        {journey ? (
          <JourneyTrail journey={journey} layout={layout} frame={frame} />
        ) : (
          <OutboundTrails layout={layout} now={now} />
        )}
        {model.bodies.map((body, index) => (
          <BodyMarker key={body.id} layout={layout} body={body} index={index} font={font} />
        ))}
        {journey ? (
          <JourneyPin journey={journey} layout={layout} font={font} />
        ) : (
          probePins.map(({ probe }, index) => (
            <ProbePin key={probe.id} layout={layout} index={index} probe={probe} font={font} />
          ))
        )}
        <StatusBarScrim width={size.width} />
      </SceneCanvas>
    </GestureArea>
  );
}
