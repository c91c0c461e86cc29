import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** Faces right, 100 high, with the origin between its feet. */
export function EmperorPenguin(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-22-64Q-46-44-42-20Q-28-32-22-44ZM22-64Q46-48 46-26Q30-34 22-44Z" fill="#2C3078" />
      <path d="M-16-2h10M8-2h11" fill="none" stroke={PALETTE.orange} strokeWidth={6} />
      <ShadedShape path="M-26-9C-37-40-24-62-18-76C-18-106 19-106 19-78C26-62 37-40 26-9Q0 3-26-9Z" color="#3B4296">
        <ellipse cx={5} cy={-33} rx={24} ry={38} fill="#D5DCFA" />
        <Gradient colors={[PALETTE.gold, PALETTE.white, PALETTE.white, PALETTE.white]}>
          <ellipse cx={3} cy={-36} rx={21} ry={35} />
        </Gradient>
        <path d="M-11-84Q-2-80 0-69-14-69-11-84Z" fill={PALETTE.gold} />
      </ShadedShape>
      <path d="M15-89 33-88 16-81Z" fill={PALETTE.orange} />
      <circle cx={7} cy={-88} r={3.8} fill={PALETTE.white} />
      <circle cx={8} cy={-88.6} r={2.2} fill={PALETTE.night} />
    </Group>
  );
}
