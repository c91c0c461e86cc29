import type { ReactElement, ReactNode } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Candle } from '../../parts/everyday/Candle';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const INK_COLOR = '#74403C';

function Parchment({ children, ...transform }: TransformProps & { children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-106} y={-64} width={224} height={142} rx={6} fill={PALETTE.deepShadow} fillOpacity={0.35} />
      <Gradient colors={[PALETTE.cream, '#EFCB94']} direction="diagonal">
        <path d="M-112-70H30L36-63 40-70H112V52L94 70H-112V10L-105 5-112 0Z" />
      </Gradient>
      <path d="M112 52H94V70Z" fill="#CFA06A" />
      <path
        d="M-92 54q8-5 16 0t16 0 16 0 16 0M-14 54q8-5 16 0t16 0 16 0"
        fill="none"
        stroke={INK_COLOR}
        strokeWidth={1.5}
        strokeOpacity={0.45}
      />
      <g fill="#F3CE88" stroke={INK_COLOR} strokeWidth={3}>
        {children}
      </g>
    </Group>
  );
}

function Quill(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M0-30C-30-70-20-110 4-134 24-96 22-60 0-30Z" color={PALETTE.white} />
      <path d="M0-20 2-112" fill="none" stroke={PALETTE.midMetal} strokeWidth={2} />
      <ShadedShape path="M-10-24H10V-14Q26-10 24 14H-24Q-26-10-10-14Z" color="#3A4294" />
    </Group>
  );
}

export function PlanetWithEars(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3B1E55', '#8A4848', '#A65E45']} />
      {[70, 160, 250, 340, 420].map((y) => (
        <path
          d={`M0 ${y}H400M20 ${y + 30}q60-10 120 0t200 0`}
          fill="none"
          stroke={PALETTE.deepShadow}
          strokeWidth={2}
          key={y}
          strokeOpacity={0.2}
        />
      ))}
      <Parchment x={140} y={194} rotation={-7}>
        <circle cx={-50} cy={-8} r={17} />
        <circle cx={50} cy={-8} r={17} />
        <circle cy={-8} r={34} />
      </Parchment>
      <Parchment x={256} y={338} rotation={6}>
        <Group y={-8} rotation={-16}>
          <ellipse rx={84} ry={26} />
          <ellipse rx={58} ry={14} fill={PALETTE.cream} />
          <path d="M-33 11A35 35 0 1 1 33 11Q0 17-33 11ZM-25 25Q0 45 25 25" />
        </Group>
      </Parchment>
      <Candle x={332} y={238} scale={1.2} />
      <Quill x={66} y={404} rotation={6} scale={0.9} />
    </SceneFrame>
  );
}
