import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Gradient } from '../core/paint';
import { Sphere, type BodyProps } from '../core/Sphere';
import { scatterPoints } from './shapes';
import { Crater, Mottling } from './surface';

const CRATER_COLORS = { rim: '#FFFFFF', wall: '#B5CDEC', floor: '#D9E8FA' };
const TIGER_STRIPES_PATH = 'M-58 56Q-40 58-26 88M-38 42Q-10 50 0 90M-10 38Q18 48 24 86M20 38Q44 48 46 76';

function Plumes(): ReactElement {
  return (
    <Gradient colors={['#FFFFFF', '#BDEBFFAA', '#7CD3FF00']}>
      {[-24, -12, 0, 13, 25].map((angle) => (
        <path key={angle} d={`M-2 96H2L17 ${182 - Math.abs(angle)}H-17Z`} transform={`rotate(${angle})`} />
      ))}
    </Gradient>
  );
}

export function Enceladus({ hasPlumes, ...body }: BodyProps & { hasPlumes?: boolean }): ReactElement {
  const northernCraters = scatterPoints(4, 40, 94).filter(({ y }) => y < -22);
  return (
    <g>
      {hasPlumes && (
        <Group x={body.x} y={body.y} scale={body.radius / 100} rotation={body.tilt}>
          <Plumes />
        </Group>
      )}
      <Sphere {...body} color="#EFF7FF" haloColor="#A8DEFF">
        <Mottling seed={7} count={10} maxRadius={26} color="#DCECFC" />
        {northernCraters.map(({ x, y, weight }) => (
          <Crater key={x} x={x} y={y} radius={2 + weight * 6} colors={CRATER_COLORS} />
        ))}
        <g fill="none">
          <path
            d="M-98 6Q-50-14-10 4T96-4M-88 36Q-50 12 0 22T90 28M20-40Q34-14 26 12"
            stroke="#BBDAF5"
            strokeWidth={2}
          />
          <path d={TIGER_STRIPES_PATH} stroke="#B5EAFA" strokeWidth={10} />
          <path d={TIGER_STRIPES_PATH} stroke="#3FB0E6" strokeWidth={3.2} />
        </g>
      </Sphere>
    </g>
  );
}
