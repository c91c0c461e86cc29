import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Clip, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

const HORIZON_RADIUS = 520;

/** Earth's limb from low orbit, 480 units wide and 200 deep. The origin is the top of the curve. */
export function EarthHorizon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[26, 15, 6].map((altitude) => (
        <circle
          key={altitude}
          cy={HORIZON_RADIUS}
          r={HORIZON_RADIUS + altitude}
          fill={PALETTE.sky}
          opacity={0.5 - altitude / 64}
        />
      ))}
      <Clip shape={<circle cy={HORIZON_RADIUS} r={HORIZON_RADIUS} />}>
        <Gradient colors={['#5CCBFF', '#2F86F0', '#2A46C4']}>
          <rect x={-320} width={640} height={260} />
        </Gradient>
        <path
          d="M-240 40Q-150 14-96 24T-84 44Q-124 52-92 66T-120 96Q-170 104-150 130T-250 170ZM70 22Q120 12 240 52V130Q170 120 164 94T104 68Q74 60 92 46T70 22ZM-6 104q40-12 56 8t-24 26-32-34Z"
          fill={PALETTE.green}
        />
        <path d="M-200 62q40-24 64-14t-14 24-50-10ZM130 46q40-2 60 22-44 8-60-22Z" fill="#D8E27A" />
        <path
          d="M-60 16H0M-34 23H34M20 58H84M48 66H110M-170 88H-112M-146 96H-70M-50 76H-22M110 112H170M-80 150H-10M60 164H130"
          stroke={PALETTE.white}
          strokeWidth={7}
          opacity={0.85}
        />
      </Clip>
    </Group>
  );
}
