import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { LIVERY } from '../../parts/rockets/livery';
import { StarshipUpperStage } from '../../parts/rockets/StarshipUpperStage';

const TILE_COLUMN_COUNT = 7;

function TileCloseUp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={54} fill={PALETTE.orange} />
      <Clip shape={<circle r={54} />}>
        {createRange(TILE_COLUMN_COUNT ** 2).map((index) => {
          const row = Math.floor(index / TILE_COLUMN_COUNT);
          const x = ((index % TILE_COLUMN_COUNT) + (row % 2) / 2) * 26 - 91;
          return (
            <path
              key={index}
              d={`M${x} ${row * 22.5 - 81}l11.7 6.750v13.500l-11.7 6.75-11.7-6.750v-13.500Z`}
              fill={index % 3 === 0 ? LIVERY.carbon : PALETTE.indigo}
            />
          );
        })}
        <Glow x={-30} y={44} radius={70} color={PALETTE.coral} opacity={0.6} />
      </Clip>
      <circle r={54} fill="none" stroke={PALETTE.white} strokeWidth={5} />
    </Group>
  );
}
/** Compressed air wraps the underside of the ship and trails upward. */
function PlasmaSheath(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#FF7EC800', '#FF7EC860', PALETTE.pink]}>
        <path d="M-190-150Q-190 56-90 60H90Q190 56 190-150Z" />
      </Gradient>
      <Gradient colors={['#FF8A3D00', '#FF8A3D90', PALETTE.gold]}>
        <path d="M-164-90Q-166 46-90 49H90Q166 46 164-90Z" />
      </Gradient>
      <path d="M-146 6Q-134 42-90 42H90Q134 42 146 6" fill="none" stroke={PALETTE.cream} strokeWidth={5} />
      <path
        d="M-156-30-162-80M-100-50V-96M-40-40V-110M30-44V-84M156-30 162-80"
        stroke={PALETTE.cream}
        strokeWidth={2.5}
        strokeOpacity={0.5}
      />
    </Group>
  );
}

export function HeatShield(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={83} tone="ember" />
      <Earth x={240} y={800} radius={410} latitude={-30} />
      <Glow x={170} y={330} radius={190} color={PALETTE.pink} opacity={0.5} />
      <Group x={184} y={290} rotation={20}>
        <PlasmaSheath />
        <StarshipUpperStage x={126} rotation={-90} scale={5} isMirrored />
      </Group>
      <path d="M222 314 290 220" stroke={PALETTE.white} strokeWidth={2.5} />
      <circle cx={222} cy={314} r={4} fill={PALETTE.white} />
      <TileCloseUp x={316} y={178} />
    </SceneFrame>
  );
}
