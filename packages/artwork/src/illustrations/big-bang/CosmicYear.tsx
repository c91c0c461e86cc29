import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const MONTH_COLORS = [
  '#FFC83D',
  '#FFA23D',
  '#FF7F57',
  '#FF6B8A',
  '#F070C4',
  '#C477F0',
  '#9B7BFF',
  '#6F8BFF',
  '#4CB0FF',
  '#45D0E0',
  '#3DDCB0',
  '#6FE07A',
];
const ROW_POSITIONS = [172, 274, 378];

function MonthPath(): ReactElement {
  return (
    <g>
      <path
        fill="none"
        d="M60 172H330C396 172 396 274 330 274H70C4 274 4 378 70 378H350"
        stroke={PALETTE.cream}
        strokeWidth={32}
        opacity={0.25}
      />
      {MONTH_COLORS.map((color, index) => {
        const row = Math.floor(index / 4);
        const column = row === 1 ? 3 - (index % 4) : index % 4;
        return (
          <Group key={color} x={86 + column * 78} y={ROW_POSITIONS[row]} isMirrored={row === 1}>
            <path d="M-36-11H26L37 0 26 11H-36L-27 0Z" fill={color} stroke={color} strokeWidth={3} />
          </Group>
        );
      })}
    </g>
  );
}

function Dinosaur(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-52-14Q-34-16-24-30-6-44 10-34L12-62Q12-76 26-74 42-70 36-61L26-58Q30-28 18-16V0H7V-12H-10V0H-21V-13Q-36-6-52-14Z"
        color={PALETTE.green}
        depth={3}
      />
      <circle cx={26} cy={-68} r={2} fill={PALETTE.navy} />
      <path d="M-16-27Q-6-35 4-28" fill="none" stroke="#1F9C7C" strokeWidth={4} strokeDasharray="0 8" />
    </Group>
  );
}

export function CosmicYear(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={72} />
      <MonthPath />
      <Star x={56} y={160} radius={17} color={PALETTE.gold} hasSpikes tilt={45} />
      <Star x={56} y={160} radius={17} color={PALETTE.cream} hasSpikes glowScale={2.6} />
      <Star x={112} y={138} radius={7} color={PALETTE.sky} hasSpikes />
      <SpiralGalaxy x={190} y={136} radius={30} inclination={50} color={PALETTE.pink} />
      <SpiralGalaxy x={246} y={226} radius={56} inclination={58} color={PALETTE.sky} />
      <Sun x={66} y={338} radius={22} />
      <Earth x={110} y={346} radius={17} lightAngle={180} />
      <Dinosaur x={320} y={366} scale={0.75} />
      <Person x={366} y={372} scale={0.52} pose="wave" hairStyle="puffs" skinTone="dark" isMirrored />
    </SceneFrame>
  );
}
