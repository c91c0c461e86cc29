import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Star } from '../../parts/deep-sky/Star';
import { Interior } from '../../parts/scenery/Interior';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function Alien(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-30-20V-4M-10-20V0M12-20V0M32-20V-4" stroke="#1FA67F" strokeWidth={17} />
      <path fill="none" d="M-22-60-34-84M0-64V-96M22-60 34-84" stroke={PALETTE.green} strokeWidth={8} />
      <ShadedShape path="M-50-30C-54-84 54-84 50-30Q48-12 0-12T-50-30Z" color={PALETTE.green} depth={6} />
      {[
        { x: -36, y: -88 },
        { x: 0, y: -102 },
        { x: 36, y: -88 },
      ].map(({ x, y }) => (
        <g key={x}>
          <circle cx={x} cy={y} r={15} fill={PALETTE.white} stroke={PALETTE.green} strokeWidth={3} />
          <circle cx={x - 2} cy={y + 1} r={8} fill={PALETTE.navy} />
          <circle cx={x - 5} cy={y - 2} r={2.5} fill={PALETTE.white} />
        </g>
      ))}
      <path d="M-17-46H17A17 17 0 0 1-17-46Z" fill={PALETTE.shadow} />
      <path d="M-8-46h7v6h-7Z" fill={PALETTE.white} />
      <path d="M-32-46h2M30-46h2" stroke={PALETTE.pink} strokeWidth={9} />
    </Group>
  );
}

function Painting(): ReactElement {
  return (
    <g>
      <path d="M200 330 180 424M310 330 330 424M255 120V140" stroke="#A8623F" strokeWidth={9} />
      <rect x={142} y={132} width={226} height={208} rx={8} fill={PALETTE.white} />
      <Gradient colors={['#35207F', '#C9508F']}>
        <rect x={151} y={141} width={208} height={190} rx={4} />
      </Gradient>
      <Star x={326} y={172} radius={15} color="#FF4F3D" />
      <path d="M151 300Q210 276 270 296T359 288V331H151Z" fill={PALETTE.orange} />
      <Alien x={246} y={308} scale={1.15} />
      <path d="M138 344H372" stroke="#C9805A" strokeWidth={10} />
    </g>
  );
}

function PaintPots(): ReactElement {
  return (
    <g>
      {[PALETTE.green, PALETTE.coral, PALETTE.purple].map((color, index) => (
        <g key={color}>
          <rect x={212 + index * 32} y={402} width={24} height={24} rx={5} fill={PALETTE.white} />
          <path d={`M${215 + index * 32} 404h18m-6 0v9`} stroke={color} strokeWidth={7} />
        </g>
      ))}
    </g>
  );
}

export function InventAnAlien(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#4F8FE8', '#B0E4FA']} floorColor="#F0B880" floorY={384} />
      <Painting />
      <PaintPots />
      <Person x={70} y={428} scale={1.7} pose="wave" hairStyle="puffs" skinTone="brown" clothingColor={PALETTE.gold}>
        <path d="M-2 6 12-18" stroke="#A8623F" strokeWidth={2.5} />
        <path d="M12-18 15-23" stroke={PALETTE.green} strokeWidth={5} />
      </Person>
    </SceneFrame>
  );
}
