import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const TOWER_BASES = [
  { x: 30, y: 330 },
  { x: 120, y: 282 },
  { x: 280, y: 282 },
  { x: 370, y: 330 },
  { x: 310, y: 392 },
  { x: 90, y: 392 },
];

function KarstHill({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-70 0C-44-30-40-100 0-100S44-30 70 0Z" color={color} depth={14} />
    </Group>
  );
}

function Dish(): ReactElement {
  return (
    <g>
      <ellipse cx={200} cy={336} rx={162} ry={62} fill="#39528F" />
      <Gradient colors={['#8F9BD6', PALETTE.white]}>
        <ellipse cx={200} cy={328} rx={160} ry={58} />
      </Gradient>
      <Clip shape={<ellipse cx={200} cy={328} rx={160} ry={58} />}>
        {createRange(24).map((index) => {
          const { x, y } = getPolarPoint(200, index * 15);
          return <path key={index} d={`M200 356l${x} ${y * 0.6}`} stroke={PALETTE.darkMetal} strokeOpacity={0.6} />;
        })}
        {[36, 76, 118].map((radius) => (
          <ellipse
            key={radius}
            cx={200}
            cy={356 - radius * 0.17}
            rx={radius}
            ry={radius * 0.36}
            fill="none"
            stroke={PALETTE.darkMetal}
          />
        ))}
      </Clip>
      <ellipse cx={200} cy={328} rx={160} ry={58} fill="none" stroke={PALETTE.white} strokeWidth={5} />
      {TOWER_BASES.map(({ x, y }) => (
        <g key={x}>
          <path d={`M${x - 5} ${y}l5-78 5 78Z`} fill={PALETTE.cream} />
          <path d={`M${x} ${y - 76} 200 272`} stroke={PALETTE.indigo} strokeWidth={1.2} />
        </g>
      ))}
      <ShadedShape path="M188 266H212L208 282H192Z" color={PALETTE.coral} />
    </g>
  );
}

export function GiantEar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#232A8C', '#7A7BE0', '#FFC9B0', '#FFC9B0']} />
      <Starfield seed={85} height={150} starCount={40} />
      <Star x={200} y={126} radius={6} hasSpikes color={PALETTE.cream} glowScale={3} />
      {createRange(4).map((index) => (
        <path
          fill="none"
          key={index}
          d={`M${184 - index * 12} ${146 + index * 18}q${16 + index * 12} ${12 + index * 5} ${32 + index * 24} 0`}
          stroke={PALETTE.white}
          strokeWidth={3}
          strokeDasharray="5 7"
          opacity={0.8}
        />
      ))}
      {[20, 110, 200, 296, 384].map((x) => (
        <KarstHill key={x} x={x} y={300} scale={0.6 + Math.abs(x - 200) / 330} color="#5FA8B0" />
      ))}
      <Hills y={296} height={34} peakCount={4} color="#2FA87F" />
      <Dish />
      <KarstHill x={10} y={456} color="#1A8070" />
      <KarstHill x={392} y={460} color="#1A8070" />
    </SceneFrame>
  );
}
