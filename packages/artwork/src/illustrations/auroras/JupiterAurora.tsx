import type { ReactElement } from 'react';
import { Io } from '../../parts/bodies/Io';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ParticleSpray } from '../../parts/space-weather/ParticleSpray';

const PARTICLE_PATH = 'M314 166C270 110 196 130 186 216';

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
      <Group x={342} y={200} rotation={-40}>
        <Glow y={-42} radius={30} color={PALETTE.orange} opacity={1} />
        <path d="M-18-26-4-39H4L18-26Z" fill="#E8903A" />
        <ParticleSpray
          y={-36}
          rotation={-90}
          scale={0.6}
          innerRadius={6}
          outerRadius={34}
          spreadDegrees={90}
          count={30}
        />
      </Group>
      <Io x={342} y={200} radius={32} />
    </SceneFrame>
  );
}
