import type { ReactElement } from 'react';
import { Io } from '../../parts/bodies/Io';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';

const PARTICLE_PATH = 'M334 208C330 110 190 90 166 214';

export function JupiterAurora(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={66} tone="midnight" />
      <Jupiter x={160} y={356} radius={164} />
      <Glow x={160} y={214} radius={120} color={PALETTE.blue} opacity={1} />
      <ellipse cx={160} cy={220} rx={70} ry={20} fill="#2A3FC0" opacity={0.65} />
      <Gradient colors={['#7CF3FF00', '#7CF3FFB0']}>
        {createRange(90).map((index) => {
          const { x, y } = getPolarPoint(70, index * 4);
          const height = 26 + ((index * 7) % 5) * 4;
          return <rect key={index} x={158 + x} y={220 + y * 0.29 - height} width={4} height={height} />;
        })}
      </Gradient>
      <OrbitPath x={160} y={220} radius={70} radiusY={20} color="#DDFBFF" width={4.5} opacity={1} />
      <path d={PARTICLE_PATH} fill="none" stroke="#FFC83D30" strokeWidth={14} />
      <path d={PARTICLE_PATH} fill="none" stroke="#FFEE94" strokeWidth={5} strokeDasharray="0.1 12" />
      <Io x={336} y={250} radius={31} />
      <Glow x={334} y={210} radius={28} color={PALETTE.orange} opacity={1} />
      <path d="M322 223 330 209H338L347 223Z" fill="#D8642F" />
      <path d="M333 208q-6-18-16-4M335 208q6-18 16-4" fill="none" stroke={PALETTE.cream} strokeWidth={2.4} />
    </SceneFrame>
  );
}
