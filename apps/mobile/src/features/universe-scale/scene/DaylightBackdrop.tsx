import { colors } from '@orbitling/ui';
import { Group, LinearGradient, Path, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { interpolate, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { ORIGIN } from '../../../platform/point.rules';
import type { Viewport } from '../universe-scale.types';

/** The landscape fades in between the first two zooms, and out between the last two. */
const FADE_ZOOMS = [-3, -1.2, 3, 4.8];
const SKY_COLORS = ['#1E2F96', '#2159C2', '#1A7BB8'];

/** Hills are drawn in a square of this side, which is stretched over the scene. */
const LANDSCAPE_SIZE = 100;
const HORIZON = { x: 0, y: 76 };
const HILLS = [
  { color: '#2A62B0', path: 'M0 72Q10 64 20 69T42 70Q56 60 70 68T100 66V100H0Z' },
  { color: '#177C85', path: 'M0 76Q22 70 46 77T100 74V100H0Z' },
  { color: '#12696B', path: 'M0 88Q28 80 58 86T100 83V100H0Z' },
];

const CLOUD_PATH = 'M-38 14A13 13 0 0 1 -34 -12A23 23 0 0 1 9 -18A16 16 0 0 1 34 -8A11 11 0 0 1 38 14Z';
/** `x` and `y` are fractions of the scene. */
const CLOUDS = [
  { x: 0.14, y: 0.4, scale: 1 },
  { x: 0.86, y: 0.35, scale: 1.3 },
  { x: 0.7, y: 0.53, scale: 0.6 },
];

/** A distant landscape behind the everyday sizes. Its colors are dark enough for white labels. */
export function DaylightBackdrop({ zoom, viewport }: { zoom: SharedValue<number>; viewport: Viewport }): ReactElement {
  const { width, height } = viewport;
  const opacity = useDerivedValue(() => interpolate(zoom.get(), FADE_ZOOMS, [0, 1, 1, 0], 'clamp'));
  return (
    <Group opacity={opacity}>
      <Group transform={[{ scaleX: width / LANDSCAPE_SIZE }, { scaleY: height / LANDSCAPE_SIZE }]}>
        <Rect width={LANDSCAPE_SIZE} height={LANDSCAPE_SIZE}>
          <LinearGradient start={ORIGIN} end={HORIZON} colors={SKY_COLORS} />
        </Rect>
        {HILLS.map(({ color, path }) => (
          <Path key={color} path={path} color={color} />
        ))}
      </Group>
      {CLOUDS.map(({ x, y, scale }) => (
        <Group key={x} transform={[{ translateX: x * width }, { translateY: y * height }, { scale }]}>
          <Path path={CLOUD_PATH} color={colors.foreground.default} opacity={0.12} />
        </Group>
      ))}
    </Group>
  );
}
