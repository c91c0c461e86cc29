import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { Venus } from '../../parts/bodies/Venus';
import { Frame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const SUN_POSITION = { x: 250, y: 72 };
const ORBIT_FLATTENING = 0.4;

const PLANETS = [
  { Body: Mercury, orbitRadius: 48, angle: 170, radius: 5 },
  { Body: Venus, orbitRadius: 68, angle: -18, radius: 8.5 },
  { Body: Earth, orbitRadius: 92, angle: 128, radius: 13 },
  { Body: Mars, orbitRadius: 116, angle: 18, radius: 9 },
  { Body: Jupiter, orbitRadius: 152, angle: 203, radius: 25 },
  { Body: Saturn, orbitRadius: 204, angle: 67, radius: 23 },
  { Body: Uranus, orbitRadius: 228, angle: 206, radius: 10 },
  { Body: Neptune, orbitRadius: 268, angle: 90, radius: 10 },
];

export function SolarSystem(): ReactElement {
  return (
    <Frame width={400} height={200}>
      <Space seed={8} width={400} height={200} />
      <Group {...SUN_POSITION}>
        <Glow radius={130} color={PALETTE.orange} opacity={0.4} />
        {PLANETS.map(({ orbitRadius }) => (
          <OrbitPath
            key={orbitRadius}
            x={0}
            y={0}
            radius={orbitRadius}
            radiusY={orbitRadius * ORBIT_FLATTENING}
            width={1}
            opacity={0.3}
          />
        ))}
      </Group>
      <Glow x={60} y={190} radius={210} color={PALETTE.night} opacity={1} />
      <Group {...SUN_POSITION}>
        <Sun radius={30} />
        {PLANETS.map(({ Body, orbitRadius, angle, radius }) => {
          const { x, y } = getPolarPoint(orbitRadius, angle);
          return <Body key={orbitRadius} x={x} y={y * ORBIT_FLATTENING} radius={radius} lightAngle={angle + 180} />;
        })}
      </Group>
    </Frame>
  );
}
