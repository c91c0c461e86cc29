import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle } from '../../parts/core/sky';
import { Observatory } from '../../parts/scenery/instruments';
import { Pine } from '../../parts/scenery/plants';
import { Mountains } from '../../parts/scenery/terrain';

const TRAIL_COLORS = [PALETTE.cyan, PALETTE.cream, PALETTE.pink, PALETTE.white, PALETTE.gold];
const TRAIL_DEGREES = 45;

function Trails(): ReactElement {
  const random = createRandom(12);
  return (
    <g fill="none">
      {createRange(190).map((index) => {
        const radius = 10 + index * 1.7;
        const startAngle = random() * 360;
        const start = getPolarPoint(radius, startAngle);
        const end = getPolarPoint(radius, startAngle + TRAIL_DEGREES);
        return (
          <path
            key={index}
            d={`M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`}
            stroke={TRAIL_COLORS[index % TRAIL_COLORS.length]}
            strokeWidth={0.6 + random() * 1.5}
            strokeOpacity={0.35 + random() * 0.6}
          />
        );
      })}
    </g>
  );
}

export function StarTrails(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#2B1577', '#8A35B9', PALETTE.coral]} />
      <Group x={150} y={160}>
        <Trails />
        <Sparkle x={0} y={0} radius={7} />
      </Group>
      <Mountains y={420} seed={9} height={84} color="#4A35A5" />
      <path d="M40 440Q170 384 270 386T400 404V440Z" fill={PALETTE.deepShadow} />
      <Observatory x={272} y={396} scale={1.35} />
      <Pine x={36} y={448} scale={0.9} color="#232A78" />
    </SceneFrame>
  );
}
