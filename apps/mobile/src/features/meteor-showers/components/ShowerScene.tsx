import {
  AnimatedText,
  radii,
  sizes,
  spacing,
  textStyles,
  useIsReducedMotion,
  useLayout,
  type Size,
} from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { GestureArea } from '../../../components/scene/GestureArea';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneFrame } from '../../../components/scene/useSceneFrame';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { useSmoothedValue } from '../../../components/scene/useSmoothedValue';
import { clampValue } from '../../../platform/interpolation.rules';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { formatSceneReadout, meteorShowersMessages as messages } from '../meteor-showers.messages';
import type { ShowerForecast } from '../meteor-showers.types';
import { getStreakCount } from '../meteor-streaks.rules';
import { getMeteorCount } from '../shower-forecast.rules';
import { createSkyNight, getShowerView } from '../shower-sky.rules';
import { NightSky } from './NightSky';
import { Radiant } from './Radiant';
import { SkyMoon } from './SkyMoon';

/** The size of the campsite picture, the height of its horizon and the color of its bottom edge. */
const GROUND = { width: 1100, height: 200, horizonHeight: 136, color: '#0C1033' };
/** At the default font scale. The ground rises by as much as the readout grows. */
const READOUT_HEIGHT = textStyles.captionStrong.lineHeight;
const MAX_AZIMUTH_OFFSET = 40;
const DEGREES_PER_POINT = 0.25;

type ShowerSceneProps = {
  size: Size;
  forecast: ShowerForecast;
  location: ObserverLocation;
  sampleIndex: SharedValue<number>;
};

export function ShowerScene({
  size: { width, height },
  forecast,
  location,
  sampleIndex,
}: ShowerSceneProps): ReactElement {
  const { shower, samples, moonPhase } = forecast;
  const isReducedMotion = useIsReducedMotion();
  const { fontScale, isStacked } = useLayout();
  const labelScale = useLabelScale();
  const groundOffset = READOUT_HEIGHT * (fontScale - 1);
  const topInset = useSceneTopInset();
  const skyTop = topInset - spacing.x2;
  const horizonY = height - GROUND.horizonHeight - groundOffset;
  const night = useMemo(
    () => createSkyNight(forecast, location.latitude, { width, skyTop, horizonY }),
    [forecast, horizonY, location.latitude, skyTop, width],
  );
  const rateTexts = samples.map(messages.sampleRate);
  const streakCounts = samples.map(getMeteorCount).map(getStreakCount);

  const seconds = useSharedValue(0);
  const azimuthOffset = useSharedValue(0);
  const position = useSmoothedValue(sampleIndex);
  const view = useDerivedValue(() => getShowerView(night, position.get(), azimuthOffset.get()));
  const streakCount = useDerivedValue(() => streakCounts[sampleIndex.get()] ?? 0);
  const readout = useDerivedValue(() =>
    formatSceneReadout(rateTexts[sampleIndex.get()] ?? '', view.get().azimuth, { isShort: isStacked }),
  );

  useSceneFrame((elapsedSeconds) => {
    'worklet';
    if (streakCount.get() > 0) seconds.set(seconds.get() + elapsedSeconds);
  }, !isReducedMotion);

  const pan = Gesture.Pan().onChange(({ changeX }) => {
    azimuthOffset.set(
      clampValue(azimuthOffset.get() - changeX * DEGREES_PER_POINT, -MAX_AZIMUTH_OFFSET, MAX_AZIMUTH_OFFSET),
    );
  });

  return (
    <GestureArea gesture={pan}>
      <SceneCanvas description={messages.scene(shower.name, location.cityName)}>
        <NightSky view={view} horizonY={horizonY} constellationId={shower.constellationId} />
        <SkyMoon view={view} phase={moonPhase} latitude={location.latitude} />
        <Radiant
          labelScale={labelScale}
          topInset={topInset}
          view={view}
          shower={shower}
          streakCount={streakCount}
          seconds={isReducedMotion ? null : seconds}
        />
      </SceneCanvas>
      <View style={styles.groundFill} />
      <Illustration
        asset="sky-events/campsite"
        style={[styles.ground, { left: (width - GROUND.width) / 2, bottom: groundOffset }]}
      />
      <AnimatedText
        text={readout}
        label={messages.sceneReadout}
        variant="captionStrong"
        align="center"
        style={styles.readout}
      />
    </GestureArea>
  );
}

const styles = StyleSheet.create({
  groundFill: { position: 'absolute', bottom: 0, width: '100%', height: radii.sheet, backgroundColor: GROUND.color },
  ground: { position: 'absolute', width: GROUND.width, height: GROUND.height },
  readout: { position: 'absolute', bottom: radii.sheet + sizes.touchTarget + spacing.x4 },
});
