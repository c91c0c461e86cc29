import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';

const INDICATOR_COLORS = [PALETTE.coral, PALETTE.gold, PALETTE.green];

function EquipmentRack(props: TransformProps): ReactElement {
  return (
    <Group {...props}>
      <rect width={88} height={58} rx={9} fill={PALETTE.lightMetal} />
      <rect x={8} y={9} width={44} height={28} rx={5} fill={PALETTE.indigo} />
      <path d="M13 25h8l4-9 6 15 4-8h11" fill="none" stroke={PALETTE.cyan} strokeWidth={2} />
      {INDICATOR_COLORS.map((color, index) => (
        <rect key={color} x={61} y={10 + index * 10} width={18} height={6} rx={3} fill={color} />
      ))}
      <path d="M22 47H66" stroke={PALETTE.blue} strokeWidth={5} />
    </Group>
  );
}

/** Padded walls and equipment racks that fill a `SceneFrame`. */
export function StationInterior({ colors }: { colors: string[] }): ReactElement {
  return (
    <g>
      <Sky colors={colors} />
      {createRange(15).map((index) => (
        <rect
          key={index}
          x={(index % 5) * 98 - 40}
          y={Math.floor(index / 5) * 104 + 90}
          width={88}
          height={94}
          rx={16}
          fill={PALETTE.white}
          fillOpacity={0.09}
        />
      ))}
      <Glow x={200} y={240} radius={230} color={PALETTE.white} opacity={0.22} />
      <path d="M0 0H400V80H0ZM0 402H400V440H0Z" fill={PALETTE.shadow} opacity={0.45} />
      {createRange(4).map((index) => (
        <g key={index}>
          <EquipmentRack x={index * 98 + 9} y={10} opacity={0.25} />
          <EquipmentRack x={index * 98 + 9} y={411} />
        </g>
      ))}
      <path d="M40 80H160M240 80H360" stroke={PALETTE.cream} strokeWidth={5} />
    </g>
  );
}
