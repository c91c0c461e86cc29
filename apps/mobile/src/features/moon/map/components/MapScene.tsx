import { useFeedback, type Size } from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LABEL_HEIGHT } from '../../../../components/scene/canvas-label.constants';
import { measureLabelWidth, useLabelFont } from '../../../../components/scene/CanvasLabel';
import { GestureArea } from '../../../../components/scene/GestureArea';
import { findTappedMarkerIndex } from '../../../../components/scene/hit-test.rules';
import { SceneCanvas } from '../../../../components/scene/SceneCanvas';
import { StarBackdrop } from '../../../../components/scene/StarBackdrop';
import { StatusBarScrim } from '../../../../components/scene/StatusBarScrim';
import type { GlobeCamera } from '../../../../components/scene/useGlobeCamera';
import { useGlobeView } from '../../../../components/scene/useGlobeView';
import { useLabelScale } from '../../../../components/scene/useLabelScale';
import { MoonGlobe } from '../../MoonGlobe';
import { layOutMarkers } from '../markers.rules';
import { MOON_FEATURES, type MoonFeature } from '../moon-features.rules';
import { moonMapMessages as messages } from '../moon-map.messages';
import { FeatureMarker } from './FeatureMarker';

/** The light follows the camera at this angle to its left, so that the relief shows on every side. */
const LIGHT_OFFSET_DEGREES = 38;

type MapSceneProps = {
  size: Size;
  camera: GlobeCamera;
  selectedFeature: MoonFeature | null;
  onSelectFeature: (feature: MoonFeature) => void;
};

export function MapScene({ size, camera, selectedFeature, onSelectFeature }: MapSceneProps): ReactElement {
  const { view, gesture } = useGlobeView(size, camera);
  const playFeedback = useFeedback();
  const labelScale = useLabelScale();
  const font = useLabelFont(labelScale);
  const selectedIndex = MOON_FEATURES.findIndex((feature) => feature === selectedFeature);
  const markers = useMemo(
    () =>
      MOON_FEATURES.map((feature) => ({
        ...feature,
        labelSize: { width: measureLabelWidth(feature.name, font), height: LABEL_HEIGHT * labelScale },
      })),
    [font, labelScale],
  );

  const subsolarPoint = useDerivedValue(() => ({
    latitude: view.get().latitude / 2,
    longitude: view.get().longitude - LIGHT_OFFSET_DEGREES,
  }));
  const layouts = useDerivedValue(() => layOutMarkers(markers, view.get(), selectedIndex));

  function selectMarker(index: number): void {
    const feature = MOON_FEATURES[index];
    if (!feature) return;
    playFeedback('select');
    onSelectFeature(feature);
  }

  const tap = Gesture.Tap().onEnd(({ x, y }) =>
    scheduleOnRN(selectMarker, findTappedMarkerIndex(layouts.get(), { x, y })),
  );

  const markerElements = MOON_FEATURES.map((feature, index) => (
    <FeatureMarker
      key={feature.id}
      feature={feature}
      layouts={layouts}
      index={index}
      font={font}
      isSelected={index === selectedIndex}
    />
  ));

  return (
    <GestureArea gesture={Gesture.Race(gesture, tap)}>
      <SceneCanvas description={messages.scene}>
        <StarBackdrop {...size} />
        <MoonGlobe view={view} subsolarPoint={subsolarPoint} />
        {markerElements.filter((_, index) => index !== selectedIndex)}
        {/* The selected marker is drawn last, so that no other covers its label. */}
        {markerElements[selectedIndex]}
        <StatusBarScrim width={size.width} />
      </SceneCanvas>
    </GestureArea>
  );
}
