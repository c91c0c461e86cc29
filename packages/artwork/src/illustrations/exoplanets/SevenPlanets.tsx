import type { ReactElement } from 'react';
import { Mottling } from '../../parts/bodies/surface';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Star } from '../../parts/deep-sky/Star';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { darkenColor, lightenColor } from '../../parts/scenery/colors';

const HOST_STAR = { x: 56, y: 164 };
const PLANETS = [
  { distance: 76, angle: 62, radius: 14, color: '#E8683F' },
  { distance: 108, angle: 22, radius: 16, color: '#E8A05C' },
  { distance: 142, angle: 58, radius: 15, color: '#C98F8A' },
  { distance: 188, angle: 18, radius: 23, color: '#5AA5D6' },
  { distance: 224, angle: 50, radius: 30, color: '#8F9BE0' },
  { distance: 272, angle: 21, radius: 34, color: '#8FC9C4' },
  { distance: 338, angle: 41, radius: 29, color: '#DDE2FA' },
];

export function SevenPlanets(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={47} tone="midnight" />
      <circle
        cx={HOST_STAR.x}
        cy={HOST_STAR.y}
        r={230}
        fill="none"
        stroke={PALETTE.green}
        strokeWidth={128}
        opacity={0.3}
      />
      {PLANETS.map(({ distance }) => (
        <OrbitPath key={distance} {...HOST_STAR} radius={distance} opacity={0.25} />
      ))}
      <Star {...HOST_STAR} radius={44} color="#FF4F3D" />
      <Group {...HOST_STAR}>
        {PLANETS.map(({ distance, angle, radius, color }) => (
          <Sphere
            key={distance}
            {...getPolarPoint(distance, angle)}
            radius={radius}
            color={color}
            lightAngle={angle + 180}
          >
            <Mottling seed={distance} count={14} maxRadius={28} color={darkenColor(color)} />
            <Mottling seed={angle} count={12} maxRadius={14} color={lightenColor(color, 0.5)} />
          </Sphere>
        ))}
      </Group>
      <Tycho x={334} y={162} scale={0.4} rotation={-14} pose="think" />
    </SceneFrame>
  );
}
