import type { ReactElement } from 'react';
import { Swirl } from '../../parts/bodies/Swirl';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';

const BAND_COLORS = ['#F8DDA0', '#E5B96F', '#FBE3A9', '#DDB273', '#C9B287'];
const HEXAGON_LAYERS = [
  { radius: 29, color: '#FFF3D6' },
  { radius: 26, color: '#2F7FB8' },
  { radius: 21, color: '#58B5CF' },
  { radius: 15, color: '#3C8FC9' },
];

function getHexagonPoints(radius: number): string {
  return createRange(6)
    .map((index) => getPolarPoint(radius, index * 60))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function PolarHexagon(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={515} tone="midnight" />
      <g fill="none">
        <circle cx={200} cy={266} r={192} stroke="#A8866E" strokeWidth={20} />
        <circle cx={200} cy={266} r={216} stroke="#EBC88A" strokeWidth={26} />
        <circle cx={200} cy={266} r={243} stroke="#C4A078" strokeWidth={24} />
        <circle cx={200} cy={266} r={282} stroke="#8F7470" strokeWidth={30} />
      </g>
      <Sphere x={200} y={266} radius={146} color="#EDC47E">
        {BAND_COLORS.map((color, index) => (
          <circle key={color} r={92 - index * 12} fill={color} />
        ))}
        {[50, 62, 74, 86].map((radius) => (
          <circle
            key={radius}
            r={radius}
            fill="none"
            stroke={PALETTE.cream}
            strokeWidth={1.4}
            strokeDasharray="26 34 8 40"
          />
        ))}
        {HEXAGON_LAYERS.map(({ radius, color }) => (
          <polygon key={radius} points={getHexagonPoints(radius)} fill={color} stroke={color} strokeWidth={4} />
        ))}
        <circle r={9} fill="#27509E" />
        <Swirl scale={0.42} color={PALETTE.cyan} />
      </Sphere>
    </SceneFrame>
  );
}
