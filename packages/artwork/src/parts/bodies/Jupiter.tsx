import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Sphere, type BodyProps } from '../core/Sphere';
import { CloudBands, type CloudBand } from './surface';

const BANDS: CloudBand[] = [
  [-76, '#E2B78C'],
  [-60, '#FBE8C8'],
  [-48, '#DD9C68'],
  [-38, '#FFF0D6'],
  [-24, '#CC6F45'],
  [-4, '#FDE6BF'],
  [18, '#D88050'],
  [38, '#FFF0D6'],
  [56, '#DDA06E'],
  [68, '#F3D5AC'],
  [82, '#BE9478'],
];

function GreatRedSpot(): ReactElement {
  return (
    <Group x={22} y={38} rotation={-3} scale={0.7}>
      <path d="M-52 1C-30 0-28-19 0-19S30-2 48 0C30 4 26 17 0 17S-30 4-52 1Z" fill="#FFF0D6" />
      <ellipse rx={22} ry={14} fill="#DF5238" />
      <ellipse rx={15} ry={8.8} fill="#F47F56" />
      <path d="M-10 1C-9-6 9-6 9 0 8 5-3 4-2 0" fill="none" stroke="#D24634" strokeWidth={2.6} />
    </Group>
  );
}

export function Jupiter(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#BE9478" haloColor="#F3C99A">
      <CloudBands bands={BANDS} waveHeight={4.5} streakCount={5} />
      <GreatRedSpot />
      {[-46, -26, -6].map((x) => (
        <ellipse key={x} cx={x} cy={62 + x / 24} rx={4.4} ry={2.6} fill="#FFF9EC" />
      ))}
    </Sphere>
  );
}
