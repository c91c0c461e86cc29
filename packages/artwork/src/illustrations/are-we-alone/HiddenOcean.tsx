import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';
import { EuropaClipper } from '../../parts/spacecraft/EuropaClipper';

function IceShell(): ReactElement {
  return (
    <g>
      <Gradient colors={[PALETTE.white, '#A8DDF5', '#6FB5EA']}>
        <path d="M0 236Q200 196 400 236V284L370 276 344 290 310 272 270 282 236 266 200 280 160 268 124 284 90 272 50 290 24 280 0 290Z" />
      </Gradient>
      <path
        fill="none"
        d="M96 224l10 18-10 12 8 20M210 218l-8 20 12 14-4 20M318 226l10 18-8 24"
        stroke="#4F8FD6"
        strokeWidth={2.5}
      />
      <path fill="none" d="M0 240Q200 202 400 240" stroke="#C9805F" strokeWidth={4} strokeDasharray="50 14 20 10" />
    </g>
  );
}

function Vent(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-44} radius={60} color={PALETTE.orange} opacity={0.7} />
      <ShadedShape path="M-26 0-8-44H8L28 0Z" color="#7A55A0" depth={7} />
      <path
        fill="none"
        d="M-3-50q-10-14-2-26t-4-26M6-52q10-14 4-24"
        stroke={PALETTE.cream}
        strokeWidth={4}
        strokeDasharray="0 9"
      />
    </Group>
  );
}

export function HiddenOcean(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={83} tone="midnight" />
      <Jupiter x={308} y={186} radius={74} />
      <EuropaClipper x={120} y={146} scale={0.85} rotation={-8} />
      <Gradient colors={['#2AA5E0', '#1750B0', '#171B66']}>
        <rect y={256} width={400} height={184} />
      </Gradient>
      {createRange(4).map((index) => (
        <path
          fill="none"
          key={index}
          d={`M0 ${306 + index * 24}q50-14 100 0t100 0 100 0 100 0`}
          stroke={PALETTE.cyan}
          strokeWidth={2}
          strokeDasharray={`${40 + index * 9} 46`}
          opacity={0.22}
        />
      ))}
      <IceShell />
      <Vent x={90} y={420} scale={1.1} />
      <Vent x={316} y={420} scale={0.9} />
      <Hills y={426} height={22} peakCount={4} color="#573A8A" />
    </SceneFrame>
  );
}
