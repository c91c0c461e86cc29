import type { ReactElement } from 'react';
import { Rings, type Ring } from '../bodies/Rings';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import type { BodyProps } from '../core/Sphere';

const DISK_RINGS: Ring[] = [
  { innerRadius: 222, outerRadius: 250, color: '#D9456B' },
  { innerRadius: 186, outerRadius: 224, color: '#FF7A3D' },
  { innerRadius: 148, outerRadius: 188, color: '#FFB83D' },
  { innerRadius: 112, outerRadius: 150, color: '#FFF0BE' },
  { innerRadius: 203, outerRadius: 207, color: '#FFC86B' },
];

/** The far side of the disk, which gravitational lensing shows above and below the shadow. */
const LENSED_ARCS = [
  { radius: 150, color: '#D9456B' },
  { radius: 141, color: '#FF7A3D' },
  { radius: 128, color: '#FFB83D' },
  { radius: 114, color: '#FFF0BE' },
];

/** `radius` is that of the shadow. The accretion disk reaches 2.5 radii. */
export function BlackHole({
  x,
  y,
  radius,
  tilt = -12,
  hasDisk = true,
}: BodyProps & { hasDisk?: boolean }): ReactElement {
  return (
    <Group x={x} y={y} scale={radius / 100} rotation={tilt}>
      <Glow radius={hasDisk ? 250 : 180} color={hasDisk ? PALETTE.orange : PALETTE.violet} opacity={1} />
      <Rings radius={100} rings={DISK_RINGS} ringOpening={0.17} hasRings={hasDisk}>
        {hasDisk &&
          LENSED_ARCS.map((arc) => (
            <circle key={arc.radius} cy={(100 - arc.radius) * 0.3} r={arc.radius} fill={arc.color} />
          ))}
        {hasDisk && <path d="M-190 0Q-122-10-108-62L0 0 108-62Q122-10 190 0Z" fill="#FFB83D" />}
        {hasDisk && <path d="M-150 0Q-108-10-98-56L0 0 98-56Q108-10 150 0Z" fill="#FFF0BE" />}
        <circle r={100} fill="#07061F" />
        <circle r={93} fill="none" stroke={hasDisk ? '#FFD98A' : PALETTE.violet} strokeWidth={2} />
      </Rings>
    </Group>
  );
}
