import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const QUESTION_MARK_STARS = [
  { x: 212, y: 172 },
  { x: 228, y: 140 },
  { x: 264, y: 128 },
  { x: 300, y: 142 },
  { x: 310, y: 178 },
  { x: 288, y: 208 },
  { x: 262, y: 228 },
  { x: 260, y: 258 },
];

function QuestionMark(): ReactElement {
  return (
    <g>
      <polyline
        points={QUESTION_MARK_STARS.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={2.5}
      />
      {QUESTION_MARK_STARS.map((star) => (
        <Star key={star.y} {...star} radius={5} color={PALETTE.cream} hasSpikes glowScale={2.8} />
      ))}
      <Star x={260} y={296} radius={8} hasSpikes glowScale={2.8} />
    </g>
  );
}

function Cat(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M-12-4Q-34-4-28-28" stroke={PALETTE.orange} strokeWidth={6} />
      <ShadedShape path="M-16 0Q-18-26-6-32L-10-56 0-49H8L18-56 16-32Q20-16 14 0Z" color={PALETTE.orange} depth={3} />
      <ellipse cx={4} cy={-39} rx={15} ry={12} fill={PALETTE.orange} />
      <ellipse cx={5} cy={-14} rx={6} ry={11} fill={PALETTE.cream} />
      <path d="M0-42v2M11-42v2M5-35h2" stroke={PALETTE.navy} strokeWidth={3} />
    </Group>
  );
}

export function RooftopHello(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#131558', '#3F35A8', '#D96AA8', '#FFC28A']} />
      <Starfield seed={81} height={270} />
      <QuestionMark />
      <CitySkyline y={410} height={90} color="#55389E" seed={6} />
      <rect y={404} width={400} height={36} fill="#A84A66" />
      <path d="M0 404H400" stroke="#E88A8A" strokeWidth={9} />
      <path d="M0 420H400M-20 433H400" stroke="#8A3560" strokeWidth={7} strokeDasharray="26 16" />
      <Person x={104} y={402} scale={1.55} pose="wave" hairStyle="curly" skinTone="dark" clothingColor={PALETTE.gold} />
      <Cat x={184} y={400} />
      <Tree x={356} y={384} scale={0.8} />
      <ShadedShape path="M338 376H374L368 402H344Z" color={PALETTE.sky} />
      <Bush x={28} y={384} scale={0.8} />
      <ShadedShape path="M6 382H50L46 402H10Z" color={PALETTE.orange} />
    </SceneFrame>
  );
}
