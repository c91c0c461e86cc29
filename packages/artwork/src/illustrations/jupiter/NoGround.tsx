import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';
import { Parachute } from '../../parts/landers/Parachute';
import { Cloud } from '../../parts/scenery/Cloud';
import { Specks } from '../../parts/scenery/Specks';
import { Hills } from '../../parts/scenery/terrain';

const CLOUD_LAYERS = [
  { y: 150, color: '#FFF0D6' },
  { y: 178, color: '#F2C08C' },
  { y: 206, color: '#DB8A5C' },
];

function DescentProbe(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Parachute y={2} scale={0.76} />
      <Sphere y={10} radius={22} color={PALETTE.lightMetal}>
        <rect x={-100} y={-8} width={200} height={34} fill={PALETTE.gold} />
        <circle cy={-40} r={18} fill={PALETTE.blue} />
      </Sphere>
    </Group>
  );
}

export function NoGround(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#171B4D', '#5573D6', '#BFD9FF']} height={160} />
      <Starfield seed={3} height={70} starCount={24} />
      {CLOUD_LAYERS.map((layer) => (
        <Hills key={layer.y} {...layer} seed={layer.y} height={22} peakCount={5} />
      ))}
      <Gradient colors={['#DB8A5C00', '#8B3F6B', '#5A2370', '#C93E5C', '#FF8A3D', '#FFE28A']}>
        <rect y={200} width={400} height={240} />
      </Gradient>
      <Cloud x={50} y={150} color={PALETTE.cream} />
      <Cloud x={345} y={168} scale={1.1} color="#FFE2B8" />
      <Cloud x={66} y={250} scale={0.9} color="#B9708A" />
      <Glow x={68} y={270} radius={40} color={PALETTE.gold} />
      <path d="M66 246 54 274H66L59 300 84 266H71L79 246Z" fill="#FFE98F" />
      <Specks seed={1} y={250} height={80} count={40} color="#FFC9C0" />
      <Specks seed={2} y={330} height={110} count={220} color="#FFD9A0" maxRadius={2.6} />
      <Specks seed={5} y={390} height={50} count={300} color={PALETTE.cream} maxRadius={3} />
      <DescentProbe x={196} y={268} scale={1.2} rotation={6} />
      <Arrow from={{ x: 190, y: 322 }} to={{ x: 186, y: 374 }} color={PALETTE.cream} isDashed />
    </SceneFrame>
  );
}
