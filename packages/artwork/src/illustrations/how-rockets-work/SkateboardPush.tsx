import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Arrow } from '../../parts/diagram/Arrow';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

function Skater(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cy={15} rx={44} ry={3} fill={PALETTE.shadow} fillOpacity={0.2} />
      {[-22, 22].map((x) => (
        <circle key={x} cx={x} cy={9.5} r={3.6} fill={PALETTE.white} stroke={PALETTE.gold} strokeWidth={4} />
      ))}
      <path d="M-39-3Q-35 2.5-28 2.500H28Q35 2.5 39-3" fill="none" stroke={PALETTE.purple} strokeWidth={5} />
      <Person pose="hold" expression="wonder" skinTone="tan" hairStyle="bob" clothingColor={PALETTE.green} />
      <Group y={-84} rotation={4} x={1}>
        <ShadedShape path="M-24 0C-25-30 25-30 24 0Q0-8-24 0Z" color={PALETTE.coral} depth={2.5} />
        <path d="M-9-17-11-11M0-19V-12M9-17 11-11" stroke={PALETTE.cream} strokeWidth={2.5} />
      </Group>
    </Group>
  );
}

export function SkateboardPush(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#8E7BF0', '#FFB0C0', '#FFE3AE', '#FFE3AE']} />
      <Glow x={40} y={230} radius={150} color={PALETTE.cream} />
      <Cloud x={70} y={150} scale={0.7} color="#FFE9EE" />
      <CitySkyline y={330} color="#E0A3C8" height={100} isLit={false} />
      <Hills y={335} height={22} color="#6CCB9A" />
      <Tree x={372} y={345} scale={0.9} />
      <Bush x={30} y={346} />
      <Gradient colors={['#DAD2F7', '#A99DE3']}>
        <rect y={344} width={400} height={96} />
      </Gradient>
      <path d="M0 345H400" stroke={PALETTE.cream} strokeWidth={5} />
      <path d="M250 372h40M244 386h66M232 246h18M228 232h26" stroke={PALETTE.white} strokeWidth={4} />
      <Skater x={150} y={358} scale={2} />
      <Sphere x={298} y={240} radius={36} color={PALETTE.blue} tilt={20}>
        <path d="M-100 0H100M-50-90Q10 0-50 90M50-90Q-10 0 50 90" fill="none" stroke={PALETTE.cyan} strokeWidth={7} />
      </Sphere>
      <Arrow from={{ x: 258, y: 186 }} to={{ x: 366, y: 186 }} color={PALETTE.blue} width={7} />
      <Arrow from={{ x: 98, y: 290 }} to={{ x: 22, y: 290 }} color={PALETTE.purple} width={7} />
    </SceneFrame>
  );
}
