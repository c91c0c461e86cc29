import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { SolarWing, StationModule, Truss } from './hardware';

/** 180 × 135 units around the origin. */
export function Tiangong(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} y={-12} isMirrored={isMirrored}>
          <Truss x={56} length={24} />
          {[90, 270].map((rotation) => (
            <SolarWing key={rotation} x={79} rotation={rotation} length={58} width={17} panelCount={4} />
          ))}
          <StationModule x={33} width={54} height={16} />
          <SolarWing x={5} y={26} length={38} width={11} />
          <SolarWing x={4} y={70} length={22} width={7} />
        </Group>
      ))}
      <StationModule y={55} width={24} height={12} rotation={90} />
      <StationModule y={8} width={30} height={12} rotation={90} />
      <StationModule y={31} width={28} height={17} rotation={90} />
      {[0, 180].map((rotation) => (
        <SolarWing key={rotation} y={-39} rotation={rotation} length={23} width={6} />
      ))}
      <StationModule y={-32} width={26} height={10} rotation={90} />
      <circle cy={-12} r={9} fill={PALETTE.white} />
      <circle cy={-12} r={4.5} fill={PALETTE.coral} />
    </Group>
  );
}
