import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const ORBIT_ASPECT_RATIO = 0.72;
const PLANETS = [
  { Planet: Mercury, orbitRadius: 62, angle: 8, radius: 10 },
  { Planet: Venus, orbitRadius: 82, angle: 150, radius: 17 },
  { Planet: Earth, orbitRadius: 104, angle: 72, radius: 22 },
  { Planet: Mars, orbitRadius: 124, angle: 200, radius: 15 },
  { Planet: Jupiter, orbitRadius: 150, angle: 318, radius: 43 },
  { Planet: Saturn, orbitRadius: 174, angle: 128, radius: 34 },
  { Planet: Uranus, orbitRadius: 196, angle: 232, radius: 26 },
  { Planet: Neptune, orbitRadius: 216, angle: 46, radius: 26 },
];

export function SunFamily(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={31} />
      <Group x={200} y={266}>
        {PLANETS.map(({ orbitRadius }) => (
          <g key={orbitRadius}>
            <ellipse rx={orbitRadius} ry={orbitRadius * ORBIT_ASPECT_RATIO} fill={PALETTE.violet} opacity={0.06} />
            <OrbitPath radius={orbitRadius} radiusY={orbitRadius * ORBIT_ASPECT_RATIO} opacity={0.4} width={1.2} />
          </g>
        ))}
        <Sun radius={38} coronaScale={3} />
        {PLANETS.map(({ Planet, orbitRadius, angle, radius }) => {
          const { x, y } = getPolarPoint(orbitRadius, angle);
          return <Planet key={orbitRadius} x={x} y={y * ORBIT_ASPECT_RATIO} radius={radius} lightAngle={angle + 180} />;
        })}
      </Group>
      <Comet x={236} y={96} radius={5} tailAngle={-72} />
    </SceneFrame>
  );
}
