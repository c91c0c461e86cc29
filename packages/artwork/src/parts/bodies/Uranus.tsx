import type { ReactElement } from 'react';
import { Sphere } from '../core/Sphere';
import { Rings, type Ring, type RingedBodyProps } from './Rings';
import { CloudBands, type CloudBand } from './surface';

const BANDS: CloudBand[] = [
  [-66, '#BDF5F0'],
  [-40, '#A2ECEA'],
  [-6, '#8BE1E6'],
  [34, '#7CD5E2'],
  [68, '#70C8DE'],
];

const RINGS: Ring[] = [
  { innerRadius: 134, outerRadius: 137, color: '#8FB9DE' },
  { innerRadius: 145, outerRadius: 148, color: '#A9D6EC' },
  { innerRadius: 157, outerRadius: 165, color: '#DDFAFF' },
];

export function Uranus({ tilt = -74, ...body }: RingedBodyProps): ReactElement {
  return (
    <Rings {...body} tilt={tilt} rings={RINGS}>
      <Sphere {...body} tilt={tilt} color="#DFFCF7" haloColor="#8BE1E6">
        <CloudBands bands={BANDS} waveHeight={0.5} streakCount={2} />
      </Sphere>
    </Rings>
  );
}
