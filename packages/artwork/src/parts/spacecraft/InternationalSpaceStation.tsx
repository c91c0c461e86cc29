import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { SolarWing, StationModule, Truss } from './hardware';

const ARRAY_COLORS = ['#FFC45C', '#D9702E'];
const ARRAY_OFFSETS = [-86, -64, 64, 86];

function ArrayPair(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-4.6, 4.6].flatMap((x) =>
        [90, 270].map((rotation) => (
          <SolarWing
            key={`${x},${rotation}`}
            x={x}
            rotation={rotation}
            length={60}
            width={8}
            panelCount={4}
            colors={ARRAY_COLORS}
          />
        )),
      )}
      <rect x={-5} y={-5} width={10} height={10} rx={2} fill={PALETTE.lightMetal} />
    </Group>
  );
}

/** 190 × 125 units around the origin. */
export function InternationalSpaceStation(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-34, -26, 26, 34].map((x) => (
        <SolarWing
          key={x}
          x={x}
          y={3}
          rotation={90}
          length={32}
          width={6.5}
          panelCount={4}
          colors={[PALETTE.white, PALETTE.metal]}
        />
      ))}
      <rect x={-90} y={-3.5} width={180} height={7} fill={PALETTE.darkMetal} />
      <Truss x={-90} length={180} width={7} />
      {ARRAY_OFFSETS.map((x) => (
        <ArrayPair key={x} x={x} />
      ))}
      {[0, 180].map((rotation) => (
        <SolarWing key={rotation} y={48} rotation={rotation} length={29} width={7} />
      ))}
      <StationModule y={49} width={28} height={9} rotation={90} />
      <StationModule y={24} width={26} height={10} rotation={90} />
      <StationModule x={-13} y={-31} width={18} height={11} />
      <StationModule x={16} y={-31} width={25} height={11} />
      <StationModule y={-28} width={24} height={12} rotation={90} />
      <StationModule y={-2} width={30} height={13} rotation={90} />
      <path d="M-2-40-5-47V-55H5V-47L2-40Z" fill={PALETTE.white} />
      <path d="M-42-4-46-24-32-42" fill="none" stroke={PALETTE.white} strokeWidth={2} />
    </Group>
  );
}
