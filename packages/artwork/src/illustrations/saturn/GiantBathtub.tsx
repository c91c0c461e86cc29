import type { ReactElement } from 'react';
import { Saturn } from '../../parts/bodies/Saturn';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { RubberDuck } from '../../parts/everyday/RubberDuck';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { TiledWall } from '../../parts/scenery/TiledWall';

const BUBBLES = [
  { x: 52, y: 180, radius: 15 },
  { x: 84, y: 142, radius: 9 },
  { x: 330, y: 140, radius: 13 },
  { x: 366, y: 250, radius: 9 },
  { x: 28, y: 232, radius: 7 },
];

function Foam(): ReactElement {
  const random = createRandom(2);
  return (
    <g>
      {createRange(34).map((index) => (
        <circle
          key={index}
          cx={44 + index * 9.4}
          cy={304 - random() * 10}
          r={8 + random() * 10}
          fill={index % 3 === 0 ? '#D5F1FF' : PALETTE.white}
        />
      ))}
    </g>
  );
}

function Bathtub(): ReactElement {
  return (
    <g>
      <ellipse cx={200} cy={422} rx={160} ry={10} fill={PALETTE.shadow} fillOpacity={0.3} />
      <path d="M104 394Q104 414 88 418M296 394Q296 414 312 418" fill="none" stroke={PALETTE.gold} strokeWidth={13} />
      <ShadedShape path="M34 314H366C362 380 330 404 280 404H120C70 404 38 380 34 314Z" color="#FF8FB5" depth={14} />
      <path d="M28 314H372" fill="none" stroke={PALETTE.white} strokeWidth={18} />
      <path d="M64 340Q70 366 92 378" fill="none" stroke={PALETTE.white} strokeWidth={6} strokeOpacity={0.5} />
      <ShadedShape path="M250 308Q250 302 258 302H298Q306 302 306 308V374H250Z" color={PALETTE.purple}>
        <path d="M250 354h56M250 363h56" fill="none" stroke={PALETTE.gold} strokeWidth={3} />
      </ShadedShape>
    </g>
  );
}

export function GiantBathtub(): ReactElement {
  return (
    <SceneFrame>
      <TiledWall colors={['#1B6FA8', '#46C2CF']} />
      <rect y={388} width={400} height={52} fill="#5B4BB8" />
      <Saturn x={196} y={232} radius={80} tilt={-13} />
      <ellipse cx={200} cy={302} rx={162} ry={18} fill={PALETTE.sky} />
      <Foam />
      <RubberDuck x={326} y={270} scale={0.62} isMirrored />
      <Bathtub />
      {BUBBLES.map(({ radius, ...center }) => (
        <Group key={center.x} {...center} scale={radius / 10}>
          <circle r={10} fill={PALETTE.white} fillOpacity={0.3} />
          <path d="M-6-2Q-5-6-1-7" fill="none" stroke={PALETTE.white} strokeWidth={1.8} />
        </Group>
      ))}
    </SceneFrame>
  );
}
