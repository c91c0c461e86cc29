import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';

const INDICATOR_COLORS = [PALETTE.coral, PALETTE.gold, PALETTE.green];

function FloorLocker(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect width={88} height={40} rx={9} fill={PALETTE.white} fillOpacity={0.18} />
      <path d="M12 20V12H44V20" fill="none" stroke={PALETTE.metal} strokeWidth={3.5} />
      {INDICATOR_COLORS.map((color, index) => (
        <circle key={color} cx={58 + index * 9} cy={15} r={2.8} fill={color} />
      ))}
    </Group>
  );
}

/** Padded walls and floor lockers that fill a `SceneFrame`. */
export function StationInterior({ colors }: { colors: string[] }): ReactElement {
  return (
    <g>
      <Sky colors={colors} />
      {createRange(20).map((index) => (
        <rect
          key={index}
          x={(index % 5) * 98 - 40}
          y={Math.floor(index / 5) * 104 - 14}
          width={88}
          height={94}
          rx={16}
          fill={PALETTE.white}
          fillOpacity={0.09}
        />
      ))}
      <Glow x={200} y={240} radius={230} color={PALETTE.white} opacity={0.22} />
      <rect y={402} width={400} height={38} fill={PALETTE.shadow} opacity={0.75} />
      {createRange(4).map((index) => (
        <FloorLocker key={index} x={index * 98 + 9} y={411} />
      ))}
    </g>
  );
}
