import type { ReactElement } from 'react';
import { Sphere, type BodyProps } from '../core/Sphere';
import { CloudBands, type CloudBand } from './surface';

const BANDS: CloudBand[] = [
  [-72, '#4A8DF7'],
  [-48, '#62A8FF'],
  [-24, '#4A8DF7'],
  [16, '#569BFC'],
  [44, '#3A72E6'],
  [68, '#4A8DF7'],
];

export function Neptune(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#3F7BEC">
      <CloudBands bands={BANDS} waveHeight={2.5} streakCount={3} />
      <ellipse cx={-22} cy={10} rx={26} ry={15} fill="#3568DC" />
      <ellipse cx={-22} cy={10} rx={19} ry={10} fill="#274CBA" />
      <ellipse cx={34} cy={58} rx={10} ry={5} fill="#274CBA" />
      <path
        d="M-42 26Q-22 33 0 26M-14 35H10M14-38 50-40M30-32 60-35M-62-44-46-42M18 44H30"
        fill="none"
        stroke="#EAF6FF"
        strokeWidth={3.2}
      />
    </Sphere>
  );
}
