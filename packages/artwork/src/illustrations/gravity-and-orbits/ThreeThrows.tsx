import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Sea } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';

const HAND = { x: 112, y: 196 };
const LANDING_Y = 366;
const THROWS = [
  { landingX: 176, color: PALETTE.coral },
  { landingX: 264, color: PALETTE.gold },
  { landingX: 356, color: PALETTE.purple },
];

function Cliff(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-10 0H112L104 40 116 70 106 104 128 170H-10Z" color="#E0A27E" depth={14}>
        <path d="M0 48H60M40 82H96M0 116H50" stroke="#B9776E" strokeWidth={5} />
      </ShadedShape>
      <path d="M0-6H108Q122-4 116 10 100 22 84 12 64 26 44 13 20 24 0 14Z" fill="#3DBE84" />
    </Group>
  );
}

function Fence(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-38H106M0-18H106" stroke="#C98555" strokeWidth={5} />
      <path d="M10 0V-46M42 0V-46M74 0V-46M106 0V-46" stroke="#A9683F" strokeWidth={7} />
    </Group>
  );
}

export function ThreeThrows(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#35A7E8', '#A5E8F5', '#FFF6DA']} />
      <Cloud x={320} y={172} scale={0.9} />
      <Cloud x={190} y={140} scale={0.45} />
      <Clip shape={<circle cx={150} cy={1130} r={810} />}>
        <Sea y={320} depth={120} />
      </Clip>
      <Cliff y={286} />
      {THROWS.map(({ landingX, color }) => (
        <g key={color}>
          <DottedTrail
            path={`M${HAND.x} ${HAND.y}Q${(HAND.x + landingX) / 2} ${HAND.y} ${landingX} ${LANDING_Y}`}
            color={color}
          />
          <Group x={landingX} y={LANDING_Y}>
            <ellipse cy={12} rx={27} ry={6} fill={PALETTE.white} fillOpacity={0.7} />
            <path d="M-19 6-26-5M19 6 26-5" stroke={PALETTE.white} strokeWidth={4} />
            <Sphere radius={14} color={color} />
          </Group>
        </g>
      ))}
      <Person
        x={66}
        y={284}
        scale={1.35}
        pose="wave"
        skinTone="brown"
        hairStyle="curly"
        clothingColor={PALETTE.orange}
      />
      <Fence y={292} />
    </SceneFrame>
  );
}
