import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sphere } from '../core/Sphere';

/** A sphere of radius 34 at (-45, 0), with antennas that trail to x = 95. */
export function Sputnik(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-36-16 95-22M-36 16 95 22" stroke={PALETTE.midMetal} strokeWidth={1.8} />
      <Sphere x={-45} radius={34} color={PALETTE.metal} haloColor={PALETTE.sky}>
        <path d="M-6-100Q-46 0-6 100" fill="none" stroke={PALETTE.darkMetal} strokeWidth={5} />
        <ellipse cx={-48} cy={-42} rx={14} ry={26} transform="rotate(38 -48 -42)" fill={PALETTE.white} />
      </Sphere>
      <path d="M-46-24 84-62M-46 24 84 62" stroke={PALETTE.white} strokeWidth={2.2} />
      <path d="M-46-24-29-29M-46 24-29 29" stroke={PALETTE.lightMetal} strokeWidth={6} />
    </Group>
  );
}
