import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Swirl } from '../../parts/bodies/Swirl';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Hills } from '../../parts/scenery/terrain';

const BAND_COLORS = [
  '#DD9C68',
  '#FBE8C8',
  '#B95B44',
  '#D88050',
  '#F3C795',
  '#FFF0D6',
  '#EFCFA6',
  '#DDA06E',
  '#B98270',
  '#8E6480',
];
const VORTEX_COLORS = ['#FFF6E4', '#F6B585', '#D94B38', '#EE7450', '#D24634', '#F58D5E'];
const EDDIES = [
  { x: 40, y: 140, scale: 1.1 },
  { x: 116, y: 128, scale: 0.8 },
  { x: 290, y: 140, scale: 1 },
  { x: 364, y: 166, scale: 0.7 },
  { x: 50, y: 392, scale: 1 },
  { x: 160, y: 408, scale: 0.7 },
  { x: 330, y: 404, scale: 1.1 },
];

function Vortex(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-190 10C-130-10-110-104 0-104S130-30 250-10C130 10 110 102 0 102S-120 20-190 10Z" fill="#C9744F" />
      {VORTEX_COLORS.map((color, index) => (
        <ellipse
          key={color}
          rx={128 - index * 17}
          ry={94 - index * 12}
          fill={color}
          transform={`rotate(${-index * 4})`}
        />
      ))}
      <Swirl scale={2} color="#B8362F" />
      <path
        d="M-84-14Q-70-58-10-62M84 14Q70 58 10 62M-104 24Q-86 66-40 74M104-24Q86-66 40-74"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={3}
        strokeOpacity={0.7}
      />
    </Group>
  );
}

export function GreatRedSpot(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#8E5A66', '#DD9C68']} />
      {BAND_COLORS.map((color, index) => (
        <Hills key={color} y={56 + index * 42} seed={index + 2} height={24} peakCount={5} color={color} />
      ))}
      {EDDIES.map((eddy) => (
        <Swirl key={eddy.x} {...eddy} color={PALETTE.cream} />
      ))}
      <Vortex x={120} y={266} rotation={-5} scale={0.86} />
      <Glow x={330} y={282} radius={100} color={PALETTE.shadow} />
      <Earth x={314} y={268} radius={74} />
    </SceneFrame>
  );
}
