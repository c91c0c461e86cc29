import { durationsMs, useIsReducedMotion, useLayout } from '@orbitling/ui';
import { useEffect, useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { useAnimateValue } from '../../../components/scene/useAnimateValue';
import { unwrapDegrees } from '../../../platform/angle.rules';
import { clampValue } from '../../../platform/interpolation.rules';
import { useIsScreenActive } from '../../../platform/useIsScreenActive';
import type { Night } from '../constellations.types';
import { clampScale, getDragTurn, getInitialCamera } from './camera.rules';
import type { CameraState } from './chart-layout.rules';

const FLIGHT_TIMING = { duration: 900, easing: Easing.inOut(Easing.cubic) };
const ZOOM_TIMING = { ...FLIGHT_TIMING, duration: durationsMs.transition };
const DECELERATION = 0.994;

export type ChartCamera = Record<keyof CameraState, SharedValue<number>> & {
  /** Drag and pinch. */
  gesture: SimultaneousGesture;
  moveTo: (destination: CameraState) => void;
  zoomBy: (factor: number) => void;
};

export function useChartCamera(night: Night): ChartCamera {
  const isReducedMotion = useIsReducedMotion();
  const animateValue = useAnimateValue();
  const isScreenActive = useIsScreenActive();
  const initial = getInitialCamera(night, useLayout().height);
  const azimuth = useSharedValue(initial.azimuth);
  const altitude = useSharedValue(initial.altitude);
  const scale = useSharedValue(initial.scale);
  const minute = useSharedValue(initial.minute);

  useEffect(() => {
    if (!isScreenActive) [azimuth, altitude].forEach((angle) => cancelAnimation(angle));
  }, [altitude, azimuth, isScreenActive]);

  return useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const turn = getDragTurn({ x: changeX, y: changeY }, altitude.get(), scale.get());
        azimuth.set(azimuth.get() + turn.azimuth);
        altitude.set(clampValue(altitude.get() + turn.altitude, -90, 90));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isReducedMotion) return;
        const velocity = getDragTurn({ x: velocityX, y: velocityY }, altitude.get(), scale.get());
        azimuth.set(withDecay({ velocity: velocity.azimuth, deceleration: DECELERATION }));
        altitude.set(withDecay({ velocity: velocity.altitude, deceleration: DECELERATION, clamp: [-90, 90] }));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clampScale(scale.get() * scaleChange)));

    function moveTo(destination: CameraState): void {
      animateValue(azimuth, unwrapDegrees(destination.azimuth, azimuth.get()), FLIGHT_TIMING);
      animateValue(altitude, destination.altitude, FLIGHT_TIMING);
      animateValue(scale, destination.scale, FLIGHT_TIMING);
      animateValue(minute, destination.minute, FLIGHT_TIMING);
    }

    function zoomBy(factor: number): void {
      animateValue(scale, clampScale(scale.get() * factor), ZOOM_TIMING);
    }

    return { azimuth, altitude, scale, minute, gesture: Gesture.Simultaneous(pan, pinch), moveTo, zoomBy };
  }, [altitude, animateValue, azimuth, isReducedMotion, minute, scale]);
}
