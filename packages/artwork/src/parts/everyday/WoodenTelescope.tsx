import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

/** The origin is on the ground and the pivot is at y = -120. */
export function WoodenTelescope({ tubeWidth, ...transform }: TransformProps & { tubeWidth: number }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-120V-34M-30 0Q-20-30 0-36 20-30 30 0M0-36V2" fill="none" stroke="#8A4B3C" strokeWidth={7} />
      <circle cy={-62} r={7} fill="#B56A45" />
      <Group y={-120} rotation={-32}>
        <Gradient colors={['#E39A5B', '#9A4C3A']}>
          <rect x={-52} y={-tubeWidth / 2} width={140} height={tubeWidth} rx={3} />
        </Gradient>
        {[-54, -22, 40, 82].map((x) => (
          <rect key={x} x={x} y={-tubeWidth / 2 - 1.5} width={7} height={tubeWidth + 3} rx={2} fill={PALETTE.gold} />
        ))}
        <circle r={5} fill={PALETTE.gold} />
      </Group>
    </Group>
  );
}
