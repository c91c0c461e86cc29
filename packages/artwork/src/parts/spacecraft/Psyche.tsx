import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { AntennaDish, FoilBox, SolarWing, Truss } from './hardware';

/** 190 × 95 units around the origin, with cross-shaped wings and a Hall thruster plume. */
export function Psyche(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={36} radius={26} color={PALETTE.sky} />
      <Gradient colors={[PALETTE.cyan, '#4CC3FF00']}>
        <path d="M-5 22H5L11 62H-11Z" />
      </Gradient>
      {[0, 180].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <path d="M12 0H26M59-24V24" stroke={PALETTE.metal} strokeWidth={2.4} />
          <SolarWing x={22} length={72} width={22} />
          {[-24, 24].map((y) => (
            <SolarWing key={y} x={46} y={y} length={24} width={22} panelCount={1} />
          ))}
        </Group>
      ))}
      <Truss x={-13} y={-18} rotation={262} length={30} width={3} />
      <Truss x={13} y={-18} rotation={278} length={30} width={3} />
      <FoilBox y={2} width={30} height={40} colors={[PALETTE.midMetal, '#565CA3']} />
      <FoilBox x={-3} y={6} width={12} height={12} />
      <AntennaDish y={-18} scale={0.36} />
    </Group>
  );
}
