import { colors } from '@orbitling/ui';
import { Circle, Group, Oval, RadialGradient, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../components/scene/Sprite';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import { ORIGIN } from '../../../platform/point.rules';
import type { MapLayout } from './map-layout.rules';
import { MapLabel } from './MapLabel';
import { probeMapMessages as messages } from './probe-map.messages';
import type { MapBody } from './probe-map.types';

const HELIOSPHERE_COLORS = ['#9B7BFF00', '#7B8CFF24', '#6FC4FF59', '#6FC4FF00'];
const HELIOSPHERE_STOPS = [0.2, 0.75, 0.98, 1];
const SUN_GLOW_COLORS = ['#FFB03DA0', '#FF8A3D28', '#FF8A3D00'];
const ORBIT_OPACITY = 0.3;
/** In points. A larger orbit is far outside the scene, or looks like a straight line. */
const MAX_ORBIT_RADIUS = 12_000;

type LayoutProps = { layout: DerivedValue<MapLayout> };
type BodyProps = LayoutProps & { body: MapBody; index: number };

export function Heliosphere({ layout, font }: LayoutProps & { font: SkFont | null }): ReactElement {
  const center = useDerivedValue(() => ({ x: layout.get().sun.x, y: layout.get().sun.y }));
  const radius = useDerivedValue(() => layout.get().heliosphere.radius);
  const opacity = useDerivedValue(() => (radius.get() < MAX_ORBIT_RADIUS ? 1 : 0));
  const labelBox = useDerivedValue(() => layout.get().heliosphere.label);
  return (
    <Group opacity={opacity}>
      <Circle c={center} r={radius}>
        <RadialGradient c={center} r={radius} colors={HELIOSPHERE_COLORS} positions={HELIOSPHERE_STOPS} />
      </Circle>
      <MapLabel text={messages.heliosphere} box={labelBox} font={font} />
    </Group>
  );
}

export function Sun({ layout }: LayoutProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y, size } = layout.get().sun;
    return [{ translateX: x }, { translateY: y }, { scale: size }];
  });
  return (
    <Group transform={transform}>
      <Circle c={ORIGIN} r={1.3}>
        <RadialGradient c={ORIGIN} r={1.3} colors={SUN_GLOW_COLORS} />
      </Circle>
      <Sprite asset="objects/sun" width={1} />
    </Group>
  );
}

export function BodyOrbit({ layout, body, index }: BodyProps): ReactElement {
  const { eccentricity, periapsisDirection } = body.orbit;
  const radius = useDerivedValue(() => Math.min(layout.get().bodies[index]?.orbitRadius ?? 0, MAX_ORBIT_RADIUS));
  const transform = useDerivedValue(() => {
    const { x, y } = layout.get().bodies[index]?.focus ?? layout.get().sun;
    return [{ translateX: x }, { translateY: y }, { rotate: periapsisDirection }];
  });
  const bounds = useDerivedValue(() => {
    const minorRadius = radius.get() * Math.sqrt(1 - eccentricity ** 2);
    return { x: -radius.get() * (1 + eccentricity), y: -minorRadius, width: 2 * radius.get(), height: 2 * minorRadius };
  });
  const opacity = useDerivedValue(
    () => ORBIT_OPACITY * getRangeFraction(radius.get(), MAX_ORBIT_RADIUS, MAX_ORBIT_RADIUS / 2),
  );
  return (
    <Group transform={transform} opacity={opacity}>
      <Oval rect={bounds} style="stroke" strokeWidth={1} color={colors.foreground.muted} />
    </Group>
  );
}

export function BodyMarker({ layout, body, index, font }: BodyProps & { font: SkFont | null }): ReactElement {
  const { id, name, size } = body;
  const transform = useDerivedValue(() => {
    const { x = 0, y = 0, scale = 1 } = layout.get().bodies[index] ?? {};
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const opacity = useDerivedValue(() => (layout.get().bodies[index]?.isVisible ? 1 : 0));
  const labelBox = useDerivedValue(() => layout.get().bodies[index]?.label ?? null);
  return (
    <>
      <Group transform={transform} opacity={opacity}>
        <Sprite asset={`objects/${id}`} width={size} />
      </Group>
      <MapLabel text={name} box={labelBox} font={font} />
    </>
  );
}
