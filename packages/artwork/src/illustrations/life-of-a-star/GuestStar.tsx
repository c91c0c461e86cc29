import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Mountains } from '../../parts/scenery/terrain';

function TowerLevel(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-44} y={-44} width={88} height={44} fill="#D9454F" />
      <rect x={24} y={-44} width={20} height={44} fill={PALETTE.shadow} opacity={0.2} />
      {[-32, -8, 16].map((x) => (
        <rect key={x} x={x} y={-30} width={16} height={22} rx={3} fill="#FFE6A8" />
      ))}
      <ShadedShape path="M-76-54Q-46-46-30-72H30Q46-46 76-54 70-36 50-38H-50Q-70-36-76-54Z" color="#1F7C8C" />
      {[-68, 68].map((x) => (
        <ellipse key={x} cx={x} cy={-33} rx={5} ry={7} fill={PALETTE.gold} />
      ))}
    </Group>
  );
}

function Terrace(): ReactElement {
  return (
    <g>
      <path d="M0 376H400M0 392H400" stroke="#B8384F" strokeWidth={5} />
      {createRange(9).map((index) => (
        <path key={index} d={`M${index * 48 + 8} 368V406`} stroke="#D9454F" strokeWidth={7} />
      ))}
      <Gradient colors={['#F5D2B0', '#C9909A']}>
        <rect y={404} width={400} height={36} />
      </Gradient>
    </g>
  );
}

export function GuestStar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2C62D6', '#62B2F5', '#FFE0BE', '#FFC9A8']} />
      <Star x={290} y={176} radius={11} color={PALETTE.cream} hasSpikes glowScale={4} tilt={45} />
      <Star x={290} y={176} radius={15} color={PALETTE.white} hasSpikes glowScale={4.4} />
      <Mountains y={366} height={100} color="#8FA5E0" seed={5} hasSnow={false} />
      <Cloud x={350} y={340} opacity={0.85} />
      <Cloud x={176} y={196} scale={0.55} opacity={0.8} />
      <Terrace />
      <path d="M80 214V180" stroke={PALETTE.gold} strokeWidth={5} />
      <TowerLevel x={80} y={270} scale={0.78} />
      <TowerLevel x={80} y={334} scale={0.92} />
      <TowerLevel x={80} y={408} scale={1.06} />
      <Person
        x={218}
        y={428}
        age="adult"
        outfit="robe"
        hairStyle="bun"
        hasBeard
        pose="point"
        clothingColor={PALETTE.purple}
        skinTone="light"
      />
      <Person
        x={338}
        y={430}
        age="adult"
        outfit="robe"
        hairStyle="bun"
        pose="point"
        isMirrored
        clothingColor="#1FA67F"
        scale={0.94}
        expression="wonder"
      />
    </SceneFrame>
  );
}
