import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Rock, Sea } from '../../parts/scenery/terrain';

function Tower(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-36 0-21-160H21L36 0Z" color={PALETTE.white} depth={12}>
        <path d="M-40-20 40-40V-68L-40-48ZM-40-84 40-104V-132L-40-112Z" fill="#F0435A" opacity={0.9} />
      </ShadedShape>
      <path d="M-8 0V-16A8 8 0 0 1 8-16V0Z" fill={PALETTE.indigo} />
      <rect x={-17} y={-196} width={34} height={36} fill={PALETTE.cream} />
      <Glow y={-180} radius={100} color="#FFF0A8" opacity={1} />
      <path d="M-25-195 0-220 25-195Z" fill="#F0435A" />
      <path d="M-28-160H28" stroke={PALETTE.indigo} strokeWidth={7} />
      <Sparkle x={0} y={-179} radius={19} />
    </Group>
  );
}

function Firefly(): ReactElement {
  return (
    <g>
      <Glow x={-12} y={10} radius={34} color="#D8FF6B" />
      <ellipse cx={-10} cy={9} rx={15} ry={10} fill="#E6FF7A" transform="rotate(-20)" />
      <path d="M4 0C-34-8-22-34 4-4-6-38 22-32 6 0Z" fill={PALETTE.cyan} opacity={0.8} />
      <circle cx={6} cy={4} r={9} fill={PALETTE.violet} />
      <circle cx={19} cy={-2} r={8} fill={PALETTE.coral} />
      <circle cx={22} cy={-3} r={2} fill={PALETTE.navy} />
      <path
        fill="none"
        d="M19-10q0-8 6-11M23-9q4-6 10-5M4 12l-1 7M10 12l3 6"
        stroke={PALETTE.lightMetal}
        strokeWidth={1.5}
      />
    </g>
  );
}

export function Lighthouse(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1A4A', '#15508C', '#3FB0B5']} />
      <Starfield seed={42} height={280} starCount={50} />
      <Sea y={340} depth={100} color="#1A62A8" />
      <Gradient colors={['#FFF3B0F0', '#FFF3B018']} direction="horizontal">
        <path d="M120 186 400 112V250L120 202Z" />
      </Gradient>
      <Gradient colors={['#FFF3B040', '#FFF3B0F0']} direction="horizontal">
        <path d="M120 186 0 156V228L120 202Z" />
      </Gradient>
      <ShadedShape path="M0 440V384L60 368H170L204 396 226 440Z" color="#4F4A9E" depth={14} />
      <Tower x={120} y={374} />
      <Rock x={214} y={436} scale={1.3} color="#6A62B8" />
      <Rock x={50} y={410} color="#6A62B8" />
      <Inset x={300} y={280} radius={46} target={{ x: 188, y: 200 }}>
        <Firefly />
      </Inset>
      <circle cx={188} cy={200} r={2.5} fill="#E6FF7A" />
    </SceneFrame>
  );
}
