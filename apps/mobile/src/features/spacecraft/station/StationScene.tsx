import { colors, type Size } from '@orbitling/ui';
import { Circle } from '@shopify/react-native-skia';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { useMemo, type ReactElement } from 'react';
import { EarthScene } from '../../../components/scene/EarthScene';
import { GlobeMarker } from '../../../components/scene/GlobeMarker';
import { Sprite } from '../../../components/scene/Sprite';
import { getSubsolarPoint } from '../../../components/scene/subsolar-point.rules';
import type { GlobeCamera } from '../../../components/scene/useGlobeCamera';
import { useSceneDisc } from '../../../components/scene/useSceneDisc';
import { useNow } from '../../../platform/useNow';
import type { StationFixes } from '../spacecraft.schema';
import { getStationOrbit, ORBIT_RADIUS_RATIO } from './orbit.rules';
import { stationMessages as messages } from './station.messages';
import { StationTrack } from './StationTrack';
import { useStationPoint } from './useStationPoint';

const MARKER_RADIUS_RATIO = 0.21;
const MAX_MARKER_RADIUS = 48;

type StationSceneProps = { size: Size; camera: GlobeCamera; fixes: StationFixes | null; isLive: boolean };

/** Day and night are those of the latest fix, so that a cached position keeps its own sunlight. */
export function StationScene({ size, camera, fixes, isLive }: StationSceneProps): ReactElement {
  const now = useNow();
  const orbit = useMemo(() => fixes && getStationOrbit(fixes), [fixes]);
  const point = useStationPoint(fixes?.latest, orbit, isLive);
  const radius = Math.min(useSceneDisc(size).radius * MARKER_RADIUS_RATIO, MAX_MARKER_RADIUS);

  return (
    <EarthScene
      size={size}
      camera={camera}
      subsolarPoint={getSubsolarPoint(fixes ? fromUnixTime(fixes.latest.timestamp) : now)}
      description={messages.scene}
      renderOverlay={(view) => (
        <>
          {orbit && <StationTrack orbit={orbit} view={view} />}
          {fixes && (
            <GlobeMarker view={view} point={point} distanceRatio={ORBIT_RADIUS_RATIO}>
              <Circle cx={0} cy={0} r={radius} color={colors.background.label} />
              <Circle cx={0} cy={0} r={radius} style="stroke" strokeWidth={2} color={colors.foreground.primary} />
              <Sprite asset="spacecraft/iss" width={radius * 1.65} />
            </GlobeMarker>
          )}
        </>
      )}
    />
  );
}
