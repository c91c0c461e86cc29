import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

/** Faces left, 300 long, with the origin at its center. */
export function BlueWhale(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-140 0C-140-46-90-62-40-56C20-50 60-14 100-24C112-28 116-40 116-48C104-50 92-60 90-76C106-76 120-70 126-60C134-70 148-72 162-68C156-54 146-48 136-46C138 10 80 62-20 62C-90 62-140 44-140 0Z"
        color="#4A5FE0"
        depth={8}
      >
        <path d="M-145 6Q-100 26-66 14Q-10 52 70 46L0 80H-145Z" fill="#DDF1FF" />
        <path d="M-132 24Q-90 42-44 36M-118 38Q-76 54-24 48" fill="none" stroke="#A9CDF5" strokeWidth={2.5} />
        <path d="M-122-24Q-106-44-76-47" fill="none" stroke="#8CA2FF" strokeWidth={5} />
        <path
          d="M-24-36h.1M-6-28h.1M-20-22h.1M12-20h.1M-2-13h.1M28-10h.1"
          fill="none"
          stroke="#8CA2FF"
          strokeWidth={6}
        />
      </ShadedShape>
      <path d="M-30 28Q-18 78 30 86Q22 50 2 30Z" fill="#3A44BC" />
      <ellipse cx={-54} cy={8} rx={9} ry={5} fill={PALETTE.pink} opacity={0.6} />
      <circle cx={-68} cy={-5} r={6.5} fill={PALETTE.night} />
      <circle cx={-70} cy={-7.5} r={2.2} fill={PALETTE.white} />
    </Group>
  );
}
