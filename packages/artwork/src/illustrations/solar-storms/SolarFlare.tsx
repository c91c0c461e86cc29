import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ParticleSpray } from '../../parts/space-weather/ParticleSpray';
import { PlasmaLoop } from '../../parts/space-weather/PlasmaLoop';

export function SolarFlare(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={53} tone="ember" />
      <Glow x={200} y={440} radius={280} color={PALETTE.orange} />
      <PlasmaLoop path="M36 384C-4 250 122 244 90 368" />
      <PlasmaLoop path="M138 356C130 320 190 312 182 282S120 250 134 216C144 192 180 194 186 218 192 250 134 256 136 284S192 322 186 350" />
      <PlasmaLoop path="M266 356C254 300 280 280 292 246M330 374C344 310 312 284 304 246M290 186C250 116 364 112 316 188" />
      <Sun x={200} y={700} radius={356} coronaScale={1.08} />
      <Glow x={300} y={220} radius={140} color="#FFF3B0" opacity={1} />
      <ParticleSpray x={300} y={220} innerRadius={44} outerRadius={92} spreadDegrees={360} count={50} />
      {createRange(12).map((index) => (
        <Group key={index} x={300} y={220} rotation={index * 30 + 8} scale={index % 2 === 0 ? 1 : 0.62}>
          <path d="M0-9 88 0 0 9Z" fill="#FFF8D0" />
        </Group>
      ))}
      <Glow x={300} y={220} radius={70} color={PALETTE.white} opacity={1} />
      <circle cx={300} cy={220} r={20} fill={PALETTE.white} />
    </SceneFrame>
  );
}
