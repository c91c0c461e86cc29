import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Crater } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { OrionCapsule } from '../../parts/landers/OrionCapsule';

const CRATERS = [
  { x: -8, y: -68, radius: 15 },
  { x: 28, y: -82, radius: 9 },
  { x: -44, y: -62, radius: 9 },
  { x: -28, y: -86, radius: 7 },
  { x: 32, y: -58, radius: 7 },
  { x: 2, y: -91, radius: 5 },
  { x: -68, y: -57, radius: 5 },
  { x: 47, y: -70, radius: 4 },
];
const CRATER_COLORS = { rim: '#ECECFF', wall: '#8C8FC8', floor: '#B4B7E0' };

export function Artemis2(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={57} tone="blue" />
      <Earth x={346} y={148} radius={22} />
      <path d="M326 166Q300 196 246 208" fill="none" stroke={PALETTE.cyan} strokeWidth={2.5} strokeDasharray="1 8" />
      <Sphere x={270} y={560} radius={250} color={PALETTE.metal} lightAngle={250}>
        {CRATERS.map((crater) => (
          <Crater key={crater.x} {...crater} colors={CRATER_COLORS} />
        ))}
      </Sphere>
      <OrionCapsule x={160} y={222} scale={1.55} rotation={-28} />
    </SceneFrame>
  );
}
