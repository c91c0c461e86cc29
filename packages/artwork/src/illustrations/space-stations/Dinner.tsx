import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { StationInterior } from '../../parts/spacecraft/StationInterior';

function WaterBall(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#C9FAFF', '#2FA0F5']} direction="diagonal">
        <path d="M-21 1C-22-11-12-20 0-20S20-12 21-1 13 19 1 20-20 13-21 1Z" />
      </Gradient>
      <path d="M-13-5q1-8 9-9" fill="none" stroke={PALETTE.white} strokeWidth={3} />
      <circle cx={7} cy={8} r={3} fill={PALETTE.white} opacity={0.5} />
    </Group>
  );
}

function DrinkPouch(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-30V-48L-12-58" fill="none" stroke={PALETTE.white} strokeWidth={4} />
      <ShadedShape path="M-22-32H22Q17 0 22 32H-22Q-17 0-22-32Z" color={PALETTE.lightMetal}>
        <path d="M0-14Q16 8 0 12-16 8 0-14Z" fill={PALETTE.blue} />
        <path d="M-22-26H22M-22 26H22" stroke={PALETTE.midMetal} strokeWidth={2} />
      </ShadedShape>
    </Group>
  );
}

function Tortilla(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(8).map((index) => (
        <Group key={index} {...getPolarPoint(33, 195 + index * 21.5)}>
          <circle r={9} fill={index % 3 === 1 ? '#F0384A' : PALETTE.green} />
        </Group>
      ))}
      <ShadedShape path="M-38 6C-38-42 38-42 38 6Z" color="#FFE0A0" depth={3}>
        <path d="M-18-6h1M-2-18h2M14-8h1M-2-3h1" stroke="#E0A050" strokeWidth={4} />
      </ShadedShape>
    </Group>
  );
}

export function Dinner(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={['#8A2F8F', '#FF8F70']} />
      <Person
        x={54}
        y={468}
        rotation={12}
        scale={2.35}
        age="adult"
        pose="wave"
        skinTone="tan"
        hairStyle="hijab"
        accessoryColor={PALETTE.cream}
        outfit="winter-coat"
        clothingColor={PALETTE.blue}
      />
      <WaterBall x={258} y={168} scale={1.5} />
      <WaterBall x={200} y={170} scale={0.55} />
      <WaterBall x={306} y={198} scale={0.5} />
      <DrinkPouch x={338} y={274} rotation={-6} />
      <Tortilla x={236} y={348} rotation={-16} scale={1.3} />
    </SceneFrame>
  );
}
