import type { ReactElement } from 'react';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Sky, Starfield } from '../../parts/core/sky';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { H3 } from '../../parts/rockets/H3';
import { LongMarch5 } from '../../parts/rockets/LongMarch5';
import { Lvm3 } from '../../parts/rockets/Lvm3';

const LAUNCHERS = [
  { Rocket: Lvm3, x: 84, rotation: -5 },
  { Rocket: LongMarch5, x: 200, rotation: 0 },
  { Rocket: H3, x: 314, rotation: 5 },
];

export function AsianLaunchers(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1C124F', '#5A2496', '#E8609A', '#FFB08A']} />
      <Starfield seed={80} height={260} starCount={60} />
      <Moon x={58} y={142} radius={24} />
      <Mars x={262} y={136} radius={24} />
      <CloudBank y={362} seed={6} colors={['#FFB8C0', '#D870B0']} />
      {LAUNCHERS.map(({ Rocket, ...transform }) => (
        <Group key={transform.x} {...transform} y={330} scale={3.4}>
          {[-4, 4].map((x) => (
            <ExhaustFlame key={x} x={x} width={3.2} length={22} />
          ))}
          <Rocket />
        </Group>
      ))}
      <CloudBank y={398} seed={9} colors={['#FFF0E4', '#FFB8D0']} />
    </SceneFrame>
  );
}
