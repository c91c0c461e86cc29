import type { ReactElement } from 'react';
import { getBlobPath, scatterPoints } from '../../parts/bodies/shapes';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { Eye } from './parts/Eye';
import { MirroredPair } from '../../parts/core/MirroredPair';

const INSECT_COLOR = '#3A2560';
const INSECT_LIMB_COLOR = '#A792D9';

export function Ant(): ReactElement {
  return (
    <CenteredFrame>
      <path
        d="M-4 4-28 14-44 46h-8M6 6 0 26-8 46h-8M14 4 34 20 42 46h8M56-24 62-48 88-42M50-24 46-48 68-58"
        fill="none"
        stroke="#F0925C"
        strokeWidth={4}
      />
      <path d="M0 4-16 22-26 42M10 6 16 24 14 44M18 0 46 14 62 40" fill="none" stroke="#B85A44" strokeWidth={4} />
      <Ball x={-22} y={-2} radius={8} color="#E8703F" />
      <ShadedShape path="M-90 10C-84-34-26-34-26-2-26 24-66 30-90 10Z" color="#E8703F">
        <path d="M-70-20Q-60 2-68 24M-50-26Q-40 0-48 24" fill="none" stroke="#B85A44" strokeWidth={3} />
      </ShadedShape>
      <ShadedShape path="M-16 0Q-10-14 4-14 24-28 36-10 30 12-16 6Z" color="#E8703F" />
      <ShadedShape path="M32-14C34-38 72-36 78-4 66 12 32 8 32-14Z" color="#E8703F" />
      <Eye x={59} y={-15} radius={6} />
    </CenteredFrame>
  );
}

export function Ladybug(): ReactElement {
  return (
    <CenteredFrame>
      <Group rotation={90}>
        <MirroredPair>
          <path
            d="M50-24 72-38 76-54M60 14 82 14 90 26M50 52 70 64 72 80M14-78Q20-94 34-94"
            fill="none"
            stroke={INSECT_LIMB_COLOR}
            strokeWidth={5}
          />
        </MirroredPair>
        <ellipse cy={-54} rx={40} ry={32} fill={INSECT_COLOR} />
        <ShadedShape path="M0-52C90-60 90 86 0 86S-90-60 0-52Z" color="#FF5252" depth={7} />
        <MirroredPair>
          <g fill={INSECT_COLOR}>
            <circle cy={-38} r={12} />
            <circle cx={40} cy={-14} r={9} />
            <circle cx={24} cy={20} r={13} />
            <circle cx={36} cy={54} r={9} />
            <rect y={-52} width={1.6} height={138} />
          </g>
          <circle cx={18} cy={-68} r={9} fill={PALETTE.white} />
          <Eye x={18} y={-70} radius={5} />
        </MirroredPair>
      </Group>
    </CenteredFrame>
  );
}

function MonarchWing({ outline, veins, color }: { outline: string; veins: string; color: string }): ReactElement {
  return (
    <ShadedShape path={outline} color={color} depth={0}>
      <g fill="none" stroke={INSECT_COLOR}>
        <path d={veins} strokeWidth={2.4} />
        <path d={outline} strokeWidth={16} />
        <path d={outline} stroke={PALETTE.white} strokeWidth={7} strokeDasharray="0.1 11" />
      </g>
    </ShadedShape>
  );
}

export function Butterfly(): ReactElement {
  return (
    <CenteredFrame>
      <MirroredPair>
        <MonarchWing
          outline="M2-2H58C82 24 62 66 34 64 14 60 4 30 2-2Z"
          veins="M4 0 66 24M4 0 54 52M4 0 30 62"
          color="#FFAE3D"
        />
        <MonarchWing
          outline="M2-8C20-48 66-68 86-62 98-50 78-14 66 4H2Z"
          veins="M4-4 76-56M30-22 82-36M22-14 72-14"
          color={PALETTE.orange}
        />
        <path d="M2-26Q6-48 18-56" fill="none" stroke={INSECT_LIMB_COLOR} strokeWidth={2.6} />
      </MirroredPair>
      <ellipse cy={10} rx={7} ry={32} fill="#5A4190" />
      <Ball y={-24} radius={9} color="#5A4190" />
    </CenteredFrame>
  );
}

export function Cat(): ReactElement {
  const furColor = '#FFA64D';
  const stripeColor = '#D9772F';
  return (
    <CenteredFrame>
      <g fill="none" strokeWidth={12}>
        <path d="M-22 12-16 32-20 48h4M36 12 48 48h4" stroke={stripeColor} />
        <path d="M-38-6C-70-4-58-44-84-42M-32 10-42 32-42 48h4M30 12 26 48h4" stroke={furColor} />
      </g>
      <ShadedShape path="M-46 2Q-46-20-20-20H34Q54-16 50 6 46 26 24 25H-22Q-46 24-46 2Z" color={furColor}>
        <path d="M-26-22v16M-10-22v20M6-22v16" stroke={stripeColor} strokeWidth={6} />
      </ShadedShape>
      <Group x={58} y={-20}>
        <MirroredPair>
          <path d="M6-20 24-35 26-8Z" fill={furColor} />
          <path d="M13-19 21-27 22-13Z" fill={PALETTE.pink} />
        </MirroredPair>
        <ellipse rx={28} ry={23} fill="#FFB566" />
        <ellipse cy={11} rx={13} ry={9} fill={PALETTE.cream} />
        <MirroredPair>
          <Eye x={11} y={-2} radius={4.4} />
          <path d="M15 9 32 6M15 13 31 16" stroke={PALETTE.white} strokeWidth={1.2} />
          <path d="M0 8Q1 16 7 13" fill="none" stroke={stripeColor} strokeWidth={1.6} />
        </MirroredPair>
        <path d="M-4 5H4L0 10Z" fill={PALETTE.coral} />
      </Group>
    </CenteredFrame>
  );
}

export function Giraffe(): ReactElement {
  const patchColor = '#C9733A';
  return (
    <CenteredFrame>
      <path d="M-28 26-22 56-24 87M6 26 4 87" fill="none" stroke="#D99F45" strokeWidth={6} />
      <path
        d="M-46 4Q-56 14-55 36M33-76 31-88M40-76 41-88M2-16 25-68"
        fill="none"
        stroke={patchColor}
        strokeWidth={4}
      />
      <ShadedShape
        path="M-48 8Q-46-8-24-10L4-16 26-68Q30-80 42-77L60-67Q64-57 55-56L42-57 28 4Q28 18 24 28V90H16L12 34Q-8 38-26 32L-35 56-33 90H-41L-45 54-44 34Q-50 22-48 8Z"
        color="#FFCB5C"
        depth={3}
      >
        {scatterPoints(4, 64, 62).map(({ x, y }, index) => (
          <path key={x} d={getBlobPath({ seed: index, x, y: y - 8, radius: 5.4, pointCount: 6 })} fill={patchColor} />
        ))}
        <rect x={-50} y={84} width={80} height={6} fill={patchColor} />
      </ShadedShape>
      <path d="M30-72Q20-82 16-76 20-68 30-69Z" fill="#FFCB5C" />
      <Eye x={43} y={-69} radius={2.8} />
    </CenteredFrame>
  );
}

export function Tyrannosaurus(): ReactElement {
  const leg = 'M-18-6Q0-20 12-2 14 12 2 22L-1 36 13 39V44H-12V22Q-22 10-18-6Z';
  return (
    <CenteredFrame>
      <Group x={20}>
        <path d={leg} fill="#24936B" />
      </Group>
      <path d="M62-22 86-26 82-13Z" fill="#8A2F55" />
      <path d="M68-22l3 5 2-6 3 5 2-6 3 5 2-6 3 5 1-6Z" fill={PALETTE.white} />
      <ShadedShape
        path="M-90-12Q-56-8-30-20 0-34 30-25 40-26 44-36 50-46 66-44L86-39Q92-33 89-25L64-21 84-14Q82-7 72-8L54-10Q46 8 26 13 0 20-24 8-60 4-90-12Z"
        color="#4FD18B"
      >
        <path d="M-48-16l2 8M-32-22l3 10M-16-28l3 11M0-30l2 11M16-30v11" stroke="#24936B" strokeWidth={4.5} />
      </ShadedShape>
      <ShadedShape path={leg} color="#3FC17F" depth={3} />
      <path d="M38 0 44 11 52 10M52 10l2 4" fill="none" stroke="#7BE3A8" strokeWidth={4} />
      <Eye x={61} y={-34} radius={3.2} />
    </CenteredFrame>
  );
}
