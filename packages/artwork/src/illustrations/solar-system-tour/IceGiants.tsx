import type { ReactElement } from 'react';
import { Neptune } from '../../parts/bodies/Neptune';
import { Pluto } from '../../parts/bodies/Pluto';
import { Uranus } from '../../parts/bodies/Uranus';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';

function TychoInScarf(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Tycho pose="puzzled" />
      <path d="M-46 42Q0 66 46 42M30 54Q56 70 58 98" fill="none" stroke={PALETTE.coral} strokeWidth={20} />
      <path d="M-24 44-28 60M4 47V62M44 76l14-7" fill="none" stroke={PALETTE.cream} strokeWidth={5} />
    </Group>
  );
}

export function IceGiants(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={36} tone="midnight" />
      <Star x={26} y={124} radius={5} color="#FFE483" hasSpikes glowScale={6} />
      <Uranus x={134} y={220} radius={62} lightAngle={232} />
      <Glow x={286} y={330} radius={160} color={PALETTE.blue} opacity={0.6} />
      <Neptune x={286} y={330} radius={88} />
      <path
        d="M186 304Q250 322 330 296c20-8 10-28-4-20M216 372Q290 388 376 354c18-8 8-26-5-18M178 340q26 8 54 8"
        fill="none"
        stroke="#DDF4FFC0"
        strokeWidth={3.5}
      />
      <TychoInScarf x={76} y={384} scale={0.42} rotation={-8} />
      <Pluto x={338} y={152} radius={15} lightAngle={185} />
    </SceneFrame>
  );
}
