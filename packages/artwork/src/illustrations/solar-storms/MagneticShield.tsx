import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Magnetosphere } from '../../parts/space-weather/Magnetosphere';
import { ParticleSpray } from '../../parts/space-weather/ParticleSpray';

export function MagneticShield(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={55} />
      <Sun x={6} y={150} radius={76} hasSpots coronaScale={2.6} />
      <ParticleSpray x={6} y={150} rotation={29} innerRadius={88} outerRadius={160} spreadDegrees={76} count={70} />
      <Group x={268} y={294} rotation={29} scale={1.12}>
        <Magnetosphere />
        {[-1, 1].map((side) => (
          <g key={side}>
            <Arrow
              from={{ x: -122, y: side * 22 }}
              to={{ x: -6, y: side * 130 }}
              bend={side * -22}
              color={PALETTE.gold}
              width={3.6}
              isDashed
            />
          </g>
        ))}
      </Group>
    </SceneFrame>
  );
}
