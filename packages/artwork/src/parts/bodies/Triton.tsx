import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Sphere, type BodyProps } from '../core/Sphere';
import { Mottling } from './surface';

const GEYSERS = [
  { x: -54, y: 46 },
  { x: -18, y: 36 },
  { x: -22, y: 72 },
  { x: 16, y: 56 },
  { x: 46, y: 38 },
];

export function Triton(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#B5D8D2" haloColor="#F5D3DA">
      <Mottling seed={6} count={100} maxRadius={7} color="#8DB8BC" opacity={0.7} />
      <path d="M-76-56Q-10-44 46 10M-30 8Q0-50 50-82" fill="none" stroke="#DDF1EA" strokeWidth={3} />
      <path d="M-104 16Q-84-2-64 12T-28 8 10 10 50 4 104 6V104H-104Z" fill="#F9D3D2" stroke="#FFF1EC" strokeWidth={7} />
      {GEYSERS.map(({ x, y }) => (
        <Group key={x} x={x} y={y}>
          <path d="M0 0Q10-14 24-14 20-3 0 0Z" fill="#B98C9F" />
          <circle r={2.5} fill="#6B4A6E" />
        </Group>
      ))}
    </Sphere>
  );
}
