import type { ReactElement } from 'react';
import { Earth } from '../bodies/Earth';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

const FIELD_LINES =
  'M0-36C-50-74-78-30-78 0S-50 74 0 36M0-36C-36-56-58-26-58 0S-36 56 0 36M0-36C30-70 110-40 110 0S30 70 0 36M0-36C14-104 190-44 190 0S14 104 0 36';
const BOUNDARY_PATH = 'M300-140C60-140-98-116-98 0S60 140 300 140';

/** Earth, of radius 40 at the origin, inside its magnetic field. The Sun is to the left. */
export function Magnetosphere(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#4CC3FF70', '#3B6DF040', '#3B6DF010']} direction="horizontal">
        <path d={BOUNDARY_PATH} />
      </Gradient>
      <path d={BOUNDARY_PATH} fill="none" stroke="#7CF3FF38" strokeWidth={14} />
      <path d={BOUNDARY_PATH} fill="none" stroke={PALETTE.cyan} strokeWidth={3.5} />
      <path d={FIELD_LINES} fill="none" stroke="#7CF3FFA0" strokeWidth={2} />
      <Earth radius={40} latitude={0} lightAngle={180} />
      {[-35, 35].map((y) => (
        <g key={y}>
          <Glow y={y} radius={30} color={PALETTE.green} opacity={1} />
          <ellipse cy={y} rx={16} ry={5} fill="none" stroke="#B8FFD9" strokeWidth={3.5} />
        </g>
      ))}
    </Group>
  );
}
