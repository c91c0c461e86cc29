import { useIsReducedMotion } from '@orbitling/ui';
import { useCallback, useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import type { SurfacePoint } from '../../../components/scene/globe-projection.rules';
import { useSceneFrame } from '../../../components/scene/useSceneFrame';
import { clampValue } from '../../../platform/interpolation.rules';
import type { StationFix } from '../spacecraft.schema';
import { getGroundPoint, type StationOrbit } from './orbit.rules';

/** The feed's interval plus its timeout. */
const MAX_PREDICTION_SECONDS = 13;
/** The station covers less than a point a second at full zoom, so more redraws would only drain the battery. */
const REDRAWS_PER_SECOND = 8;
const ORIGIN_FIX = { latitude: 0, longitude: 0, timestamp: 0 };

/** The point under the station. While `isLive`, it moves along `orbit` until the next fix arrives. */
export function useStationPoint(
  fix: StationFix | undefined,
  orbit: StationOrbit | null,
  isLive: boolean,
): DerivedValue<SurfacePoint> {
  const isReducedMotion = useIsReducedMotion();
  const { latitude, longitude, timestamp } = fix ?? ORIGIN_FIX;
  const shownTimestamp = useSharedValue(timestamp);
  useEffect(() => shownTimestamp.set(timestamp), [shownTimestamp, timestamp]);

  const advanceTime = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      shownTimestamp.set(shownTimestamp.get() + elapsedSeconds);
    },
    [shownTimestamp],
  );
  useSceneFrame(advanceTime, isLive && orbit !== null && !isReducedMotion);

  const offsetSeconds = useDerivedValue(() => {
    const seconds = clampValue(shownTimestamp.get() - timestamp, 0, MAX_PREDICTION_SECONDS);
    return Math.round(seconds * REDRAWS_PER_SECOND) / REDRAWS_PER_SECOND;
  });
  return useDerivedValue(() => (orbit ? getGroundPoint(orbit, offsetSeconds.get()) : { latitude, longitude }));
}
