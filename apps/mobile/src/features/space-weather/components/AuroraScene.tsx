import { colors, durationsMs, useAnnouncement, useEasedValue, useIsReducedMotion, type Size } from '@orbitling/ui';
import { Circle, Group } from '@shopify/react-native-skia';
import { useCallback, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { CanvasLabel, useLabelFont } from '../../../components/scene/CanvasLabel';
import { EarthScene } from '../../../components/scene/EarthScene';
import { GlobeMarker } from '../../../components/scene/GlobeMarker';
import { getSubsolarPoint } from '../../../components/scene/subsolar-point.rules';
import type { GlobeCamera } from '../../../components/scene/useGlobeCamera';
import { useLabelScale } from '../../../components/scene/useLabelScale';
import { useSceneDisc } from '../../../components/scene/useSceneDisc';
import { useSceneFrame } from '../../../components/scene/useSceneFrame';
import { useNow } from '../../../platform/useNow';
import { useObserverLocation } from '../../observer-location/useObserverLocation';
import { spaceWeatherMessages as messages } from '../space-weather.messages';
import type { Hemisphere } from '../space-weather.types';
import { AuroraOval } from './AuroraOval';

type AuroraSceneProps = {
  size: Size;
  camera: GlobeCamera;
  hemisphere: Hemisphere;
  /** `null` draws no oval. */
  kp: number | null;
  /** `kp` is an example, not a measurement. */
  isPreview: boolean;
};

export function AuroraScene({ size, camera, hemisphere, kp, isPreview }: AuroraSceneProps): ReactElement {
  const isReducedMotion = useIsReducedMotion();
  const labelScale = useLabelScale();
  const font = useLabelFont(labelScale);
  const { centerX, centerY, radius } = useSceneDisc(size);
  const { cityName, latitude, longitude } = useObserverLocation();
  const cityPoint = useDerivedValue(() => ({ latitude, longitude }));
  const subsolarPoint = getSubsolarPoint(useNow());
  const easedKp = useEasedValue(kp ?? 0, { durationMs: isReducedMotion ? 0 : 2 * durationsMs.emphasis });
  useAnnouncement(isPreview ? messages.previewNote : null);

  const seconds = useSharedValue(0);
  const advanceTime = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      seconds.set(seconds.get() + elapsedSeconds);
    },
    [seconds],
  );
  useSceneFrame(advanceTime, kp !== null && !isReducedMotion);

  return (
    <EarthScene
      size={size}
      camera={camera}
      subsolarPoint={subsolarPoint}
      description={messages.scene(hemisphere)}
      renderOverlay={(view) => (
        <>
          {kp !== null && <AuroraOval view={view} subsolarPoint={subsolarPoint} kp={easedKp} seconds={seconds} />}
          <GlobeMarker view={view} point={cityPoint}>
            <Circle cx={0} cy={0} r={6.5} color={colors.background.label} />
            <Circle cx={0} cy={0} r={4} color={colors.foreground.primary} />
            <CanvasLabel text={cityName} font={font} top={9} isSelected />
          </GlobeMarker>
          {kp !== null && (
            <Group transform={[{ translateX: centerX }, { translateY: centerY + radius }]}>
              <CanvasLabel
                text={isPreview ? messages.previewNote : messages.ovalNote(kp)}
                font={font}
                top={-LABEL_HEIGHT * labelScale}
              />
            </Group>
          )}
        </>
      )}
    />
  );
}
