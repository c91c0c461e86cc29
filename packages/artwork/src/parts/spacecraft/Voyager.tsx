import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { AntennaDish, FOIL_SHADE, FoilBox, StationModule, Truss } from './hardware';

/** 185 × 150 units around the origin. The dish points up. */
export function Voyager(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Truss x={-8} y={10} rotation={128} length={82} width={4} />
      <Truss x={16} y={8} rotation={6} length={60} />
      <Truss x={-16} y={10} rotation={172} length={34} />
      <path d="M4 20 12 86M8 20 58 74" stroke={PALETTE.midMetal} strokeWidth={1.2} />
      {[0, 1, 2].map((index) => (
        <FoilBox
          key={index}
          x={-54 - index * 14}
          y={15 + index * 2}
          rotation={-8}
          width={13}
          height={12}
          colors={[PALETTE.midMetal, '#5E64A8']}
        />
      ))}
      <FoilBox x={52} y={5} width={9} height={10} />
      <StationModule x={80} y={22} width={24} height={9} />
      <FoilBox x={77} y={10} width={14} height={16} colors={[PALETTE.white, PALETTE.midMetal]} />
      <FoilBox y={12} width={46} height={26} colors={['#666CB5', '#3A3F85']} />
      <circle cx={-3} cy={14} r={9} fill={PALETTE.gold} />
      <circle cx={-3} cy={14} r={5.5} fill="none" stroke={FOIL_SHADE} />
      <circle cx={-3} cy={14} r={1.6} fill={FOIL_SHADE} />
      <AntennaDish scale={1.05} />
    </Group>
  );
}
