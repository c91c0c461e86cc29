import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, type Point } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { Interior } from '../../parts/scenery/Interior';

/** Positions as fractions of the balloon's radius. */
const STICKERS = [
  { x: 0, y: 0 },
  { x: -0.56, y: -0.36 },
  { x: 0.18, y: -0.66 },
  { x: 0.66, y: -0.04 },
  { x: 0.24, y: 0.62 },
  { x: -0.54, y: 0.42 },
];

function Balloon({ x, y, radius }: Point & { radius: number }): ReactElement {
  return (
    <g>
      <Group x={x} y={y}>
        <path d={`M0 ${radius - 4}l8 14h-16Z`} fill={PALETTE.purple} />
        <Sphere radius={radius} color="#6A45E5">
          <path fill="none" d="M-78-26Q-68-66-30-78" stroke={PALETTE.white} strokeWidth={6} opacity={0.5} />
        </Sphere>
        {STICKERS.map((sticker) => (
          <Group key={sticker.x} x={sticker.x * radius} y={sticker.y * radius} rotation={sticker.x * 200}>
            <circle r={11} fill={PALETTE.cream} />
            <path fill="none" d="M-7 3C-9-6 2-7 2-1M7-3C9 6-2 7-2 1" stroke="#E0458F" strokeWidth={2.2} />
            <circle r={2.6} fill={PALETTE.orange} />
          </Group>
        ))}
      </Group>
    </g>
  );
}

function Bunting(): ReactElement {
  return (
    <g>
      {createRange(9).map((index) => (
        <path
          key={index}
          d={`M${index * 46 - 2} ${32 - (index - 4) ** 2 * 1.6}h38l-19 30Z`}
          fill={[PALETTE.coral, PALETTE.sky, PALETTE.green][index % 3]}
        />
      ))}
    </g>
  );
}

export function BalloonUniverse(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#FFB35C', '#FFE9B0']} floorColor="#4FBDB5" floorY={388} />
      <Bunting />
      <path fill="none" d="M104 300q2 26-10 46M268 326q4 16 16 26" stroke={PALETTE.purple} strokeWidth={2} />
      <Balloon x={104} y={254} radius={42} />
      <Balloon x={268} y={216} radius={104} />
      <Person x={60} y={430} scale={1.2} pose="wave" hairStyle="spiky" skinTone="dark" clothingColor={PALETTE.blue} />
      <Person
        x={318}
        y={432}
        scale={1.12}
        pose="wave"
        isMirrored
        hairStyle="ponytail"
        skinTone="brown"
        clothingColor={PALETTE.coral}
        expression="wonder"
      />
    </SceneFrame>
  );
}
