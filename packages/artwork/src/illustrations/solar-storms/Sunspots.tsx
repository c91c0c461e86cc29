import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

function Sunspot({ seed, ...transform }: TransformProps & { seed: number }): ReactElement {
  const penumbra = getBlobPath({ seed, radius: 84, roughness: 0.32, pointCount: 15 });
  return (
    <Group {...transform}>
      <Glow radius={120} color="#F5772A" />
      <Clip shape={<path d={penumbra} />}>
        <path d={penumbra} fill="#E06A24" />
        {createRange(44).map((index) => (
          <Group key={index} rotation={(index * 360) / 44}>
            <path d={`M30-4 ${70 + ((index * 7) % 5) * 6} 0 30 4Z`} fill="#A83E2C" />
          </Group>
        ))}
      </Clip>
      <Gradient colors={['#3A1445', '#64203F']} direction="radial">
        <path d={getBlobPath({ seed, radius: 46 })} />
      </Gradient>
    </Group>
  );
}

export function Sunspots(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={51} tone="ember" />
      <Sun x={120} y={370} radius={270} coronaScale={1.3} />
      <Sunspot seed={3} x={150} y={280} />
      <Sunspot seed={6} x={268} y={368} scale={0.45} />
      <Sunspot seed={9} x={44} y={196} scale={0.28} />
      <Sunspot seed={2} x={204} y={404} scale={0.18} />
      <circle cx={292} cy={262} r={33} fill={PALETTE.navy} stroke={PALETTE.white} strokeWidth={3} />
      <Earth x={292} y={262} radius={24} />
    </SceneFrame>
  );
}
