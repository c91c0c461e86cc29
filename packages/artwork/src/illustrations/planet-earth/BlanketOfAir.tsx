import type { ReactElement } from 'react';
import { Meteor } from '../../parts/bodies/Meteor';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Pine, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Mountains } from '../../parts/scenery/terrain';
import { Airplane, Car } from '../../parts/scenery/vehicles';

const AIR_BANDS = [
  { top: 176, color: '#22308F' },
  { top: 204, color: '#2750C4' },
  { top: 234, color: '#3380EC' },
  { top: 268, color: '#54B2FA' },
  { top: 306, color: '#8CD8FF' },
  { top: 346, color: '#CDF2FF' },
];

function HotAirBalloon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-9 38-6 52M9 38 6 52" fill="none" stroke="#8A5240" strokeWidth={1.5} />
      <ShadedShape path="M-10 40C-52 6-38-38 0-38S52 6 10 40Z" color={PALETTE.coral}>
        <ellipse rx={22} ry={44} fill={PALETTE.cream} />
        <ellipse rx={9} ry={44} fill={PALETTE.orange} />
      </ShadedShape>
      <rect x={-8} y={50} width={16} height={12} rx={3} fill="#B0703F" />
    </Group>
  );
}

export function BlanketOfAir(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={12} tone="midnight" />
      {AIR_BANDS.map(({ top, color }) => (
        <circle key={top} cx={200} cy={860} r={860 - top} fill={color} />
      ))}
      <OrbitPath x={200} y={860} radius={684} color={PALETTE.cyan} width={2.5} opacity={0.9} isDashed half="far" />
      <Tycho x={306} y={140} scale={0.4} rotation={10} pose="cheer" />
      <Meteor x={232} y={222} radius={4.5} />
      <path d="M150 318Q190 310 222 304" fill="none" stroke="#FFFFFF90" strokeWidth={4} />
      <Airplane x={272} y={298} scale={0.66} rotation={-7} />
      <Mountains x={150} y={412} width={250} height={88} peakCount={3} seed={3} depth={28} />
      <Cloud x={360} y={356} scale={0.6} />
      <Cloud x={160} y={362} scale={0.5} />
      <Cloud x={14} y={362} scale={0.6} />
      <Gradient colors={['#5FDD8C', '#1F9C78']}>
        <path d="M0 424Q200 356 400 424V440H0Z" />
      </Gradient>
      <HotAirBalloon x={84} y={326} scale={0.9} />
      <House x={190} y={412} scale={0.4} />
      <Tree x={154} y={412} scale={0.32} />
      <Pine x={232} y={416} scale={0.3} />
      <Pine x={252} y={422} scale={0.36} />
      <Car x={110} y={426} scale={0.32} />
    </SceneFrame>
  );
}
