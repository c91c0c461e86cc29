import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { GoldStar } from '../../parts/scenery/symbols';
import { CrateredGround, Hills, Rock } from '../../parts/scenery/terrain';

function Petal(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M14-10Q52-30 94-2 60 22 14 8Z" fill={PALETTE.darkMetal} />
      <path d="M14-10Q52-30 94-2 54 6 14 2Z" fill={PALETTE.white} />
      <path d="M26-6L80-4" fill="none" stroke={PALETTE.metal} strokeWidth={2} />
    </Group>
  );
}

function LunaCapsule(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cx={14} cy={14} rx={96} ry={16} fill={PALETTE.shadow} opacity={0.3} />
      <path
        d="M-16-48L-66-118M16-48L66-118M-8-52L-26-128M8-52L26-128"
        fill="none"
        stroke={PALETTE.lightMetal}
        strokeWidth={1.8}
      />
      <Petal y={-6} rotation={-16} scale={0.85} />
      <Petal y={-6} rotation={16} scale={0.85} isMirrored />
      <Sphere y={-22} radius={38} color={PALETTE.lightMetal}>
        <path d="M-100 10Q0 50 100 10" fill="none" stroke={PALETTE.darkMetal} strokeWidth={9} />
        <GoldStar x={-10} y={-26} scale={0.5} color={PALETTE.coral} />
      </Sphere>
      <rect x={-8} y={-80} width={16} height={24} rx={4} fill={PALETTE.gold} />
      <circle cy={-70} r={4.5} fill={PALETTE.navy} />
      <Petal y={4} rotation={12} />
      <Petal y={4} rotation={-12} isMirrored />
    </Group>
  );
}

export function Luna9(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={51} tone="blue" />
      <Earth x={342} y={150} radius={28} longitude={50} />
      <path d="M272 178q14 6 16 22M286 166q18 8 20 26" fill="none" stroke={PALETTE.cyan} strokeWidth={3} />
      <Hills y={300} height={34} seed={2} color={PALETTE.darkMetal} />
      <CrateredGround y={286} depth={154} seed={8} />
      <LunaCapsule x={176} y={350} scale={1.4} />
      <Rock x={356} y={420} scale={1.3} />
      <Rock x={34} y={428} scale={0.8} />
    </SceneFrame>
  );
}
