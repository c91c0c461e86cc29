import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const PILLARS_PATH =
  'M6 440Q30 360 22 290 12 240 30 200 24 164 52 162T76 204Q66 250 80 300 86 340 96 330 104 290 98 262 98 228 120 232T136 272Q130 330 144 360 154 340 152 320 160 296 176 308T182 350Q184 400 198 440Z';
const YOUNG_STARS = [
  { x: 52, y: 190 },
  { x: 44, y: 254 },
  { x: 118, y: 258 },
  { x: 58, y: 326 },
  { x: 166, y: 330 },
  { x: 112, y: 366 },
];

export function Infrared(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#123A70', '#1FA0A0', '#E8B060']} width={200} />
      <Glow x={90} y={200} radius={110} color={PALETTE.cream} opacity={0.5} />
      <path d={PILLARS_PATH} fill="none" stroke={PALETTE.gold} strokeWidth={12} opacity={0.35} />
      <ShadedShape path={PILLARS_PATH} color="#8A4540" depth={12} />
      <Group x={200}>
        <Space seed={7} width={200} starCount={150} />
        <path
          d={PILLARS_PATH}
          fill={PALETTE.coral}
          fillOpacity={0.35}
          stroke={PALETTE.pink}
          strokeWidth={8}
          strokeOpacity={0.25}
        />
        {YOUNG_STARS.map((star) => (
          <Star key={star.y} {...star} radius={6.5} color={PALETTE.gold} hasSpikes glowScale={4} />
        ))}
      </Group>
      <path d="M200 0V440" stroke={PALETTE.white} strokeWidth={3} />
    </SceneFrame>
  );
}
