import { Circle, ColorMatrix, Group, LinearGradient, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { TexturedGlobe } from '../../../../components/scene/TexturedGlobe';
import { getSmoothStep } from '../../../../platform/interpolation.rules';
import type { Point } from '../../../../platform/point.rules';
import { FLIGHT_UNITS } from '../flight.constants';
import { getAirFraction } from '../scene-frame.rules';
import { getEarthView } from '../scenery.rules';
import type { FrameProps } from './frame-props.types';

const SKY_BOUNDS = { x: -FLIGHT_UNITS.width / 2, y: 0, ...FLIGHT_UNITS };
const TOP = { x: 0, y: 0 };
const HORIZON = { x: 0, y: 440 };
const BOTTOM = { x: 0, y: FLIGHT_UNITS.height };
const LOW_SKY_COLORS = ['#2474E8', '#4FB4FA', '#A8E4FF', '#FFE3C2'];
const HIGH_SKY_COLORS = ['#14126699', '#1F2AA6E6', '#2F6BE8', '#8FDBFF'];
const SEA_COLORS = ['#7FD4FA', '#2F8FE8', '#2266D1'];
/** Brightens and saturates the photographic map to match the drawings around it. */
const VIVID_COLOR_MATRIX = [
  [1.5, -0.3, -0.1, 0, 0],
  [-0.2, 1.4, -0.1, 0, 0.12],
  [-0.2, -0.65, 1.7, 0, 0.2],
  [0, 0, 0, 1, 0],
].flat();
const AIR_COLOR = '#4CC3FF24';
const AIR_BAND_WIDTHS = [84, 54, 32, 16, 6];
/** Earth's radius, in drawing units, below which the air bands shrink with it. */
const FULL_AIR_RADIUS = 700;

type AirBandProps = { center: DerivedValue<Point>; radius: DerivedValue<number>; width: number };

function AirBand({ center, radius, width }: AirBandProps): ReactElement {
  const outerRadius = useDerivedValue(
    () => radius.get() + (width / 2) * Math.min(1, radius.get() / FULL_AIR_RADIUS + 0.15),
  );
  return <Circle c={center} r={outerRadius} color={AIR_COLOR} />;
}

/** Two skies fade to the stars behind them, while the flat sea curves and clears into the globe. */
export function SkyAndEarth({ frame }: FrameProps): ReactElement {
  const view = useDerivedValue(() => getEarthView(frame.get()));
  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const radius = useDerivedValue(() => view.get().radius);
  const subsolarPoint = useDerivedValue(() => ({ latitude: 23, longitude: view.get().longitude - 35 }));
  const lowSkyOpacity = useDerivedValue(() => getAirFraction(frame.get().altitude) ** 3);
  const highSkyOpacity = useDerivedValue(() => 1 - getSmoothStep(frame.get().altitude, 15_000, 90_000));
  const seaOpacity = useDerivedValue(() => 1 - getSmoothStep(frame.get().altitude, 8000, 60_000));
  const airOpacity = useDerivedValue(() => 1 - lowSkyOpacity.get());

  return (
    <>
      <Rect {...SKY_BOUNDS} opacity={highSkyOpacity}>
        <LinearGradient start={TOP} end={HORIZON} colors={HIGH_SKY_COLORS} />
      </Rect>
      <Rect {...SKY_BOUNDS} opacity={lowSkyOpacity}>
        <LinearGradient start={TOP} end={HORIZON} colors={LOW_SKY_COLORS} />
      </Rect>
      <Group opacity={airOpacity}>
        {AIR_BAND_WIDTHS.map((width) => (
          <AirBand key={width} center={center} radius={radius} width={width} />
        ))}
      </Group>
      <Group>
        <ColorMatrix matrix={VIVID_COLOR_MATRIX} />
        <TexturedGlobe view={view} subsolarPoint={subsolarPoint} texture="earth-day" hasAtmosphere />
      </Group>
      <Circle c={center} r={radius} opacity={seaOpacity}>
        <LinearGradient start={HORIZON} end={BOTTOM} colors={SEA_COLORS} />
      </Circle>
    </>
  );
}
