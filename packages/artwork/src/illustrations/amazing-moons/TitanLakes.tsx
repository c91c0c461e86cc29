import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { HuygensLander } from '../../parts/landers/HuygensLander';
import { Parachute } from '../../parts/landers/Parachute';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';

function Rain(): ReactElement {
  const random = createRandom(3);
  return (
    <g>
      {createRange(40).map((index) => (
        <path
          d={`M${226 + random() * 160} ${200 + random() * 116}l-2 8`}
          fill="none"
          stroke={PALETTE.cream}
          strokeWidth={1.8}
          key={index}
          strokeOpacity={0.65}
        />
      ))}
    </g>
  );
}

export function TitanLakes(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#8A3F3F', '#E5853A', '#FFCB6B', '#FFCB6B']} />
      <Glow x={50} y={170} radius={80} color={PALETTE.cream} opacity={0.5} />
      <Mountains y={308} height={60} color="#D17F45" hasSnow={false} />
      <Hills y={316} height={12} color="#B8643A" />
      <Gradient colors={['#7A3F52', '#3B2050']}>
        <path d="M400 312H230C150 318 250 334 190 346S220 384 400 390Z" />
      </Gradient>
      <path d="M200 346C130 350 150 326 100 326S60 316 40 314" fill="none" stroke="#6A3750" strokeWidth={5} />
      <path d="M260 330h50M320 346h56M236 358h60" fill="none" stroke="#F0A558" strokeWidth={2.5} />
      <Rain />
      <Cloud x={270} y={204} color="#FBD49A" />
      <Cloud x={356} y={196} scale={1.1} color="#F3BC80" />
      <Hills y={412} height={30} seed={6} color="#85432F" />
      {[24, 84, 150, 230, 300, 372].map((x, index) => (
        <Rock key={x} x={x} y={416 + (index % 3) * 9} scale={0.5 + (index % 3) * 0.25} color="#E8B584" />
      ))}
      <Group x={112} y={272} scale={1.1} rotation={7}>
        <Parachute />
        <HuygensLander y={22} scale={0.7} />
      </Group>
    </SceneFrame>
  );
}
