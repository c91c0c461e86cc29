import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { getBlobPath } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

/** The limb of a Sun 109 times as wide as the Earth in this scene. */
const LIMB_PATH = 'M0 148A2616 2616 0 0 1 400 148';

function Photosphere(): ReactElement {
  const random = createRandom(7);
  const surface = <path d={`${LIMB_PATH}V440H0Z`} />;
  return (
    <g>
      <Glow x={200} y={250} radius={340} color={PALETTE.orange} opacity={1} />
      <path d={LIMB_PATH} fill="none" stroke="#FF6A3D48" strokeWidth={56} />
      <path d={LIMB_PATH} fill="none" stroke="#FF8A2E90" strokeWidth={24} />
      <Gradient colors={['#FF9A2B', '#FFC233', '#FFD84D', '#FFE376']}>{surface}</Gradient>
      <Clip shape={surface}>
        {createRange(700).map((seed) => (
          <path
            key={seed}
            d={getBlobPath({ seed, x: random() * 400, y: 140 + random() * 300, radius: 2 + random() * 4 })}
            fill={seed % 3 === 0 ? '#FF942038' : '#FFFBD948'}
          />
        ))}
      </Clip>
    </g>
  );
}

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
      <Photosphere />
      <Sunspot seed={3} x={150} y={280} />
      <Sunspot seed={6} x={268} y={368} scale={0.45} />
      <Sunspot seed={9} x={44} y={196} scale={0.28} />
      <Sunspot seed={2} x={204} y={404} scale={0.18} />
      <circle cx={292} cy={262} r={33} fill={PALETTE.navy} stroke={PALETTE.white} strokeWidth={3} />
      <Earth x={292} y={262} radius={24} />
    </SceneFrame>
  );
}
