import type { ReactElement } from 'react';
import { PALETTE } from '../core/palette';
import { Sphere } from '../core/Sphere';
import { Rings, type Ring, type RingedBodyProps } from './Rings';
import { CloudBands, type CloudBand } from './surface';

const BANDS: CloudBand[] = [
  [-82, '#DDB273'],
  [-64, '#F3D595'],
  [-46, '#E5B96F'],
  [-30, '#FBE3A9'],
  [-8, '#FFEFC6'],
  [12, '#EDC47E'],
  [40, '#F8DDA0'],
  [64, '#DDB273'],
];

// The Cassini Division is the gap between radii 183 and 192.
const RINGS: Ring[] = [
  { innerRadius: 122, outerRadius: 142, color: '#A8866E' },
  { innerRadius: 141, outerRadius: 160, color: '#EBC88A' },
  { innerRadius: 159, outerRadius: 183, color: '#FFEDC2' },
  { innerRadius: 169, outerRadius: 171, color: '#EFD29B' },
  { innerRadius: 192, outerRadius: 211, color: '#E0BC84' },
  { innerRadius: 213, outerRadius: 218, color: '#C4A078' },
];

export function Saturn({ tilt = -18, ringOpening = 0.3, hasRings = true, ...body }: RingedBodyProps): ReactElement {
  return (
    <Rings {...body} tilt={tilt} ringOpening={ringOpening} hasRings={hasRings} rings={RINGS}>
      <Sphere {...body} tilt={tilt} color="#BFA37C" haloColor="#F3D595">
        <CloudBands bands={BANDS} waveHeight={0.6} streakCount={3} />
        {hasRings && (
          <path
            d={`M-205 0A205 ${205 * ringOpening} 0 0 0 205 0`}
            fill="none"
            stroke={PALETTE.shadow}
            strokeOpacity={0.4}
            strokeWidth={6 + 36 * ringOpening}
          />
        )}
      </Sphere>
    </Rings>
  );
}
