import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const ORBIT = { x: 236, y: 272, radius: 140, radiusY: 104 };
const SUN = { x: ORBIT.x - Math.sqrt(ORBIT.radius ** 2 - ORBIT.radiusY ** 2), y: ORBIT.y };
const POSITIONS = [
  { angle: 180, radius: 10, tailLength: 104 },
  { angle: 250, radius: 8, tailLength: 72 },
  { angle: 110, radius: 8, tailLength: 72 },
  { angle: 310, radius: 6, tailLength: 34 },
  { angle: 40, radius: 5, tailLength: 24 },
];

export function CometTails(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={613} />
      <OrbitPath {...ORBIT} width={2} isDashed />
      <Sun {...SUN} radius={24} />
      {[-78, -28, 24, 78].map((rotation) => (
        <Group key={rotation} {...SUN} rotation={rotation}>
          <Arrow from={{ x: 42, y: 0 }} to={{ x: 70, y: 0 }} color={PALETTE.gold} width={2.5} />
        </Group>
      ))}
      {POSITIONS.map(({ angle, ...size }) => {
        const direction = getPolarPoint(1, angle);
        const x = ORBIT.x + direction.x * ORBIT.radius;
        const y = ORBIT.y + direction.y * ORBIT.radiusY;
        return (
          <Comet key={angle} x={x} y={y} {...size} tailAngle={(Math.atan2(y - SUN.y, x - SUN.x) * 180) / Math.PI} />
        );
      })}
    </SceneFrame>
  );
}
