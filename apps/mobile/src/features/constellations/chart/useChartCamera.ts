import { durationsMs, useIsReducedMotion, useLayout } from '@orbitling/ui';
import { useEffect, useMemo } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsScreenActive } from '../../../platform/useIsScreenActive';
import type { Night } from '../constellations.types';
import { clampScale, getDragTurn, getInitialCamera, getNearestAzimuth } from './camera.rules';
import type { CameraState } from './chart-layout.rules';

const FLIGHT_DURATION_MS = 900;
const DECELERATION = 0.994;

export type ChartCamera = Record<keyof CameraState, SharedValue<number>> & {
  /** Drag and pinch. */
  gesture: SimultaneousGesture;
  moveTo: (destination: CameraState) => void;
  zoomBy: (factor: number) => void;
};

export function useChartCamera(night: Night): ChartCamera {
  const isReducedMotion = useIsReducedMotion();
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
        altitude.set(clamp(altitude.get() + turn.altitude, -90, 90));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (isReducedMotion) return;
        const velocity = getDragTurn({ x: velocityX, y: velocityY }, altitude.get(), scale.get());
        azimuth.set(withDecay({ velocity: velocity.azimuth, deceleration: DECELERATION }));
        altitude.set(withDecay({ velocity: velocity.altitude, deceleration: DECELERATION, clamp: [-90, 90] }));
      });
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clampScale(scale.get() * scaleChange)));

    function animateValue(value: SharedValue<number>, target: number, duration: number): void {
      value.set(isReducedMotion ? target : withTiming(target, { duration, easing: Easing.inOut(Easing.cubic) }));
    }

    function moveTo(destination: CameraState): void {
      animateValue(azimuth, getNearestAzimuth(destination.azimuth, azimuth.get()), FLIGHT_DURATION_MS);
      animateValue(altitude, destination.altitude, FLIGHT_DURATION_MS);
      animateValue(scale, destination.scale, FLIGHT_DURATION_MS);
      animateValue(minute, destination.minute, FLIGHT_DURATION_MS);
    }

    function zoomBy(factor: number): void {
      animateValue(scale, clampScale(scale.get() * factor), durationsMs.transition);
    }

    return { azimuth, altitude, scale, minute, gesture: Gesture.Simultaneous(pan, pinch), moveTo, zoomBy };
  }, [altitude, azimuth, isReducedMotion, minute, scale]);
}
