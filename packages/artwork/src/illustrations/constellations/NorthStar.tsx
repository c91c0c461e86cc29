import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { Star } from '../../parts/deep-sky/Star';
import { Arrow } from '../../parts/diagram/Arrow';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Sea } from '../../parts/scenery/terrain';

const POLARIS = { x: 265, y: 149 };

function StarTrails(): ReactElement {
  return (
    <g>
      {createRange(44).map((index) => {
        const radius = 24 + index * 5.5;
        const start = getPolarPoint(radius, index * 137.5);
        const end = getPolarPoint(radius, index * 137.5 + 42);
        return (
          <path
            fill="none"
            key={index}
            d={`M${POLARIS.x + start.x} ${POLARIS.y + start.y}A${radius} ${radius} 0 0 1 ${POLARIS.x + end.x} ${POLARIS.y + end.y}`}
            stroke={PALETTE.cyan}
            strokeWidth={1.5}
            strokeOpacity={0.28}
          />
        );
      })}
    </g>
  );
}

function SailingShip(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-20-20V-138M26-20V-112M52-24 84-40" stroke="#6B3D45" strokeWidth={4} />
      <ShadedShape path="M-44-122H4Q22-84 6-44H-46Q-30-84-44-122Z" color={PALETTE.cream} depth={8} />
      <ShadedShape path="M14-102H44Q60-74 46-44H16Q28-74 14-102Z" color={PALETTE.cream} depth={6} />
      <path d="M-20-140 6-134-20-127Z" fill={PALETTE.coral} />
      <ShadedShape path="M-72-42H-42V-28H64Q54 4 30 4H-46Q-68-6-72-42Z" color="#B9694A" />
      {[-34, -10, 14, 36].map((x) => (
        <circle key={x} cx={x} cy={-15} r={4} fill={PALETTE.gold} />
      ))}
      <path
        fill="none"
        d="M-66 3q10 7 20 0 10 7 20 0 10 7 20 0 10 7 20 0 10 7 20 0 10 7 20 0"
        stroke={PALETTE.cyan}
        strokeWidth={4}
      />
    </Group>
  );
}

export function NorthStar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#08143F', '#0F3A70', '#1D8FA0']} />
      <Starfield seed={13} height={340} starCount={50} />
      <StarTrails />
      <Constellation name="big-dipper" x={105} y={280} rotation={50} unitsPerDegree={5.8} />
      <Arrow from={{ x: 180, y: 283 }} to={{ x: 255, y: 165 }} color={PALETTE.pink} width={3} isDashed />
      <Star {...POLARIS} radius={5} color={PALETTE.cream} hasSpikes glowScale={3} />
      <Sea y={358} depth={82} color="#1A5FB0" />
      <SailingShip x={302} y={402} rotation={-3} />
    </SceneFrame>
  );
}
