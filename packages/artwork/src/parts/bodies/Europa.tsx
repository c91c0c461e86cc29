import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { Mottling, RayCrater } from './surface';

const MAJOR_RIDGES_PATH = 'M-96-38Q-10-28 78 66M-74 72Q-20-14 72-72M-100 20Q0 48 100-8M-30-98Q-8-20-28 98';

export function Europa(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F4EEE6" haloColor="#CDE7FF">
      <Mottling seed={2} count={9} maxRadius={32} color="#D5E7F7" opacity={0.8} />
      <Mottling seed={17} count={13} maxRadius={20} color="#E2B48C" opacity={0.45} />
      <g fill="none" stroke="#BE6844">
        <path d={MAJOR_RIDGES_PATH} strokeWidth={7} strokeOpacity={0.2} />
        <path d={MAJOR_RIDGES_PATH} strokeWidth={2.6} />
        <path
          d="M-74-66Q10-70 96-26M24-96Q64-20 44 90M-90 44Q-20 50 30 96M-66-74Q-78 0-52 84M-50 62q12-14 26-4 12-14 28-4 14-14 28-4 12-14 28-8M-90-8Q-30-14 10-84M4 4Q50-26 98 20"
          strokeWidth={1.1}
          strokeOpacity={0.7}
        />
        <path d={MAJOR_RIDGES_PATH} stroke="#FBE3CB" strokeWidth={0.6} />
      </g>
      <RayCrater x={30} y={60} radius={3} rayLength={22} />
    </Sphere>
  );
}
