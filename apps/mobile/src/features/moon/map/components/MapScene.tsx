import { colors, fontSources, useFeedback, useIsReducedMotion, type Size } from '@orbitling/ui';
import { LinearGradient, Rect, useFont } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useDerivedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SceneCanvas } from '../../../../components/scene/SceneCanvas';
import { StarBackdrop } from '../../../../components/scene/StarBackdrop';
import { MoonGlobe } from '../../MoonGlobe';
import { useMoonDisc } from '../../useMoonDisc';
import { findTappedMarker, layOutMarkers } from '../markers.rules';
import { MOON_FEATURES, type MoonFeature } from '../moon-features.repository';
import { moonMapMessages as messages } from '../moon-map.messages';
import type { GlobeCamera } from '../useGlobeCamera';
import { FeatureMarker, measureLabelWidth } from './FeatureMarker';

const MAX_ZOOM = 4;
const MAX_LATITUDE = 85;
const LABEL_FONT_SIZE = 11;
/** The light follows the camera at this angle to its left, so that the relief shows on every side. */
const LIGHT_OFFSET_DEGREES = 38;
/** Keeps the status bar readable over the zoomed surface. */
const SCRIM_HEIGHT = 130;
const SCRIM_COLORS = [colors.background.label, `${colors.background.page}00`];

type MapSceneProps = {
  size: Size;
  camera: GlobeCamera;
  selectedFeature: MoonFeature | null;
  onSelectFeature: (feature: MoonFeature) => void;
};

export function MapScene({ size, camera, selectedFeature, onSelectFeature }: MapSceneProps): ReactElement {
  const { latitude, longitude, zoom } = camera;
  const { centerX, centerY, radius } = useMoonDisc(size);
  const isReducedMotion = useIsReducedMotion();
  const playFeedback = useFeedback();
  const font = useFont(fontSources.Lexend_600SemiBold, LABEL_FONT_SIZE);
  const selectedIndex = MOON_FEATURES.findIndex((feature) => feature === selectedFeature);
  const markers = useMemo(
    () => MOON_FEATURES.map((feature) => ({ ...feature, labelWidth: measureLabelWidth(feature.name, font) })),
    [font],
  );

  const view = useDerivedValue(() => ({
    latitude: latitude.get(),
    longitude: longitude.get(),
    roll: 0,
    centerX,
    centerY,
    radius: radius * zoom.get(),
  }));
  const subsolarPoint = useDerivedValue(() => ({
    latitude: latitude.get() / 2,
    longitude: longitude.get() - LIGHT_OFFSET_DEGREES,
  }));
  const layouts = useDerivedValue(() => layOutMarkers(markers, view.get(), selectedIndex));

  function selectMarker(index: number): void {
    const feature = MOON_FEATURES[index];
    if (!feature) return;
    playFeedback('select');
    onSelectFeature(feature);
  }

  function toSurfaceDegrees(points: number): number {
    'worklet';
    return (points / view.get().radius) * (180 / Math.PI);
  }

  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      longitude.set(longitude.get() - toSurfaceDegrees(changeX));
      latitude.set(clamp(latitude.get() + toSurfaceDegrees(changeY), -MAX_LATITUDE, MAX_LATITUDE));
    })
    .onEnd(({ velocityX }) => {
      if (!isReducedMotion) longitude.set(withDecay({ velocity: -toSurfaceDegrees(velocityX), deceleration: 0.994 }));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)));
  const tap = Gesture.Tap().onEnd(({ x, y }) => scheduleOnRN(selectMarker, findTappedMarker(layouts.get(), x, y)));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas description={messages.scene}>
          <StarBackdrop {...size} />
          <MoonGlobe view={view} subsolarPoint={subsolarPoint} />
          {markers.map((marker, index) => (
            <FeatureMarker
              key={marker.id}
              marker={marker}
              layouts={layouts}
              index={index}
              font={font}
              isSelected={index === selectedIndex}
            />
          ))}
          <Rect width={size.width} height={SCRIM_HEIGHT}>
            <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: SCRIM_HEIGHT }} colors={SCRIM_COLORS} />
          </Rect>
        </SceneCanvas>
      </View>
    </GestureDetector>
  );
}
