import type { ReactElement } from 'react';
import { StarFace } from '../../parts/characters/StarFace';
import { SceneFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { BlackHole } from '../../parts/deep-sky/BlackHole';

const NOODLE_COLORS = [PALETTE.orange, PALETTE.gold, '#FFE9A8', PALETTE.gold, '#FFE9A8', PALETTE.gold, PALETTE.orange];

function Noodles(): ReactElement {
  return (
    <g>
      {NOODLE_COLORS.map((color, index) => {
        const offset = index - 3;
        return (
          <path
            fill="none"
            key={index}
            d={`M92 ${190 + offset * 12}C160 ${190 + offset * 9} 210 ${196 + offset * 4} 270 ${212 + offset * 5}C${390 - offset * 6} ${246 + offset * 4} ${370 - offset * 5} ${404 - offset * 5} 250 ${400 - offset * 4}C${140 + offset * 4} ${396 - offset * 4} ${140 + offset * 4} ${262 + offset * 2} 240 ${260 + offset * 2}C${320 - offset * 2} 260 ${322 - offset * 2} 362 250 358`}
            stroke={color}
            strokeWidth={4.5}
          />
        );
      })}
    </g>
  );
}

export function SpaghettiStar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={54} tone="magenta" />
      <Glow x={250} y={316} radius={150} color={PALETTE.orange} opacity={0.6} />
      <Glow x={84} y={190} radius={100} color={PALETTE.gold} />
      <Noodles />
      <Gradient colors={['#FFE9A8', PALETTE.gold, '#FFC83D00']} direction="horizontal">
        <path d="M84 142C130 142 150 180 240 204 150 206 130 238 84 238A48 48 0 0 1 84 142Z" />
      </Gradient>
      <StarFace x={82} y={190} scale={1.15} isSurprised />
      <BlackHole x={250} y={318} radius={41} hasDisk={false} />
    </SceneFrame>
  );
}
