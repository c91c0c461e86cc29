import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';

const BASIN_PATH = 'M14 318Q30 268 190 264T392 312Q404 376 220 392T14 318Z';

function CoolingCrust(): ReactElement {
  return (
    <g transform="translate(0 270) scale(1 0.42)">
      {createRange(40).map((index) => {
        const column = index % 8;
        const row = Math.floor(index / 8);
        return (
          <path
            key={index}
            d={getBlobPath({
              seed: index,
              x: column * 54 + (row % 2) * 26,
              y: row * 60 + 24 + Math.sin(index * 5) * 16,
              radius: 5 + column * 6 + Math.sin(index * 2) * 3,
              roughness: 0.55,
            })}
            fill={index % 3 === 0 ? '#4B3A78' : '#392C66'}
          />
        );
      })}
    </g>
  );
}
function LavaFountain(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-24} radius={80} color={PALETTE.orange} />
      <path d="M-16 0Q-10-30-30-48-8-46-6-30-8-60 2-78 10-56 7-32 14-50 30-50 12-30 16 0Z" fill={PALETTE.orange} />
      <path d="M-8 0Q-2-24 1-50 6-24 9 0Z" fill={PALETTE.cream} />
      <path
        d="M-34-62h.1M-14-76h.1M18-82h.1M36-64h.1M4-94h.1M-42-36h.1M44-38h.1"
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={5}
      />
      <ellipse rx={26} ry={5} fill={PALETTE.cream} />
    </Group>
  );
}

export function LavaSeas(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={35} tone="ember" />
      <Sphere x={300} y={160} radius={42} color={PALETTE.blue} haloColor={PALETTE.sky}>
        <Mottling seed={3} count={14} maxRadius={12} color="#B58B6B" />
        <path
          d="M-70-40h60M-10 4h70M-60 44h50M10-66h30"
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={12}
          opacity={0.8}
        />
      </Sphere>
      <Mountains y={270} height={66} peakCount={6} seed={4} hasSnow={false} color="#A79BD0" />
      <Glow x={130} y={300} radius={210} color={PALETTE.orange} opacity={0.6} />
      <path d={BASIN_PATH} fill="none" stroke="#6F5596" strokeWidth={16} />
      <Gradient direction="horizontal" colors={[PALETTE.gold, PALETTE.orange, '#D6443F']}>
        <path d={BASIN_PATH} />
      </Gradient>
      <Clip shape={<path d={BASIN_PATH} />}>
        <CoolingCrust />
      </Clip>
      <LavaFountain x={104} y={314} scale={1.25} />
      <Hills y={424} height={36} seed={6} peakCount={3} color="#6E63AE" />
      <Rock x={48} y={428} scale={1.2} />
      <Rock x={340} y={434} scale={0.8} />
    </SceneFrame>
  );
}
