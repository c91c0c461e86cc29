import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { FoilBox, SolarWing } from './hardware';

/** 195 × 115 units around the origin, with cross-shaped wings and a long magnetometer boom. */
export function Juice(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M4 18 14 44 6 70M-36-40H36M0-40V-20" fill="none" stroke={PALETTE.lightMetal} strokeWidth={1.8} />
      <circle cx={6} cy={70} r={3.5} fill={PALETTE.gold} />
      {[0, 180].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <SolarWing x={17} length={80} width={19} />
          {[-21, 21].map((y) => (
            <SolarWing key={y} x={43.7} y={y} length={26.7} width={19} panelCount={1} />
          ))}
        </Group>
      ))}
      <FoilBox width={36} height={46} />
      <circle cy={-2} r={15} fill={PALETTE.white} />
      <circle cx={1} cy={-1} r={11} fill={PALETTE.lightMetal} />
      <circle cy={-2} r={3} fill={PALETTE.darkMetal} />
    </Group>
  );
}
