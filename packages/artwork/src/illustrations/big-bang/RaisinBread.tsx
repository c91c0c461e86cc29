import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const RAISINS = [
  { x: -28, y: -14 },
  { x: -18, y: -40 },
  { x: 0, y: -24 },
  { x: 16, y: -44 },
  { x: 30, y: -18 },
  { x: 4, y: -7 },
];

function Loaf({ x, expansion, color }: { x: number; expansion: number; color: string }): ReactElement {
  return (
    <g>
      <Group x={x} y={372}>
        <rect x={-52 * expansion} y={-2} width={104 * expansion} height={12} rx={6} fill="#A8623F" />
        <Group scale={expansion}>
          <ShadedShape path="M-40 0C-58-26-40-60 0-60S58-26 40 0Z" color={color} />
          <path fill="none" d="M-34-38Q-26-52-10-54" stroke={PALETTE.cream} strokeWidth={3} opacity={0.7} />
        </Group>
        {RAISINS.map((raisin) => (
          <path
            key={raisin.x}
            d={`M0 ${-24 * expansion}L${raisin.x * expansion} ${raisin.y * expansion}`}
            stroke={PALETTE.white}
            strokeWidth={2}
            strokeDasharray="2 5"
          />
        ))}
        {RAISINS.map((raisin) => (
          <Group key={raisin.x} x={raisin.x * expansion} y={raisin.y * expansion} rotation={raisin.x * 5}>
            <ellipse rx={7.5} ry={5.5} fill="#57236B" />
            <path fill="none" d="M-4-1q3-3 7 0" stroke="#A86BB8" strokeWidth={1.4} />
          </Group>
        ))}
      </Group>
    </g>
  );
}

function KitchenShelf(): ReactElement {
  return (
    <g>
      <rect x={196} y={176} width={184} height={9} rx={4} fill="#A8623F" />
      {[PALETTE.coral, PALETTE.sky, PALETTE.violet].map((color, index) => (
        <g key={color}>
          <rect x={210 + index * 40} y={138} width={30} height={38} rx={7} fill={color} />
          <rect x={213 + index * 40} y={131} width={24} height={9} rx={3} fill={PALETTE.cream} />
          <Sparkle x={225 + index * 40} y={158} radius={8} />
        </g>
      ))}
      <Bush x={350} y={156} scale={0.65} />
      <path d="M336 154H364L360 176H340Z" fill={PALETTE.orange} />
    </g>
  );
}

export function RaisinBread(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#58BFC4', '#C4F0DC']} />
      {createRange(9).map((index) => (
        <path
          key={index}
          d={`M0 ${index * 44}H400M${index * 44 + 24} 0V360`}
          stroke={PALETTE.white}
          strokeWidth={2}
          opacity={0.3}
        />
      ))}
      <KitchenShelf />
      <Person x={92} y={384} scale={2.1} pose="wave" hairStyle="bob" skinTone="brown" clothingColor={PALETTE.coral} />
      <Cloud x={88} y={180} scale={0.8} />
      <rect x={58} y={174} width={60} height={20} rx={5} fill={PALETTE.white} />
      <Gradient colors={['#FFD9A0', '#E8A070']}>
        <rect y={346} width={400} height={94} />
      </Gradient>
      <Loaf x={74} expansion={1} color="#FFEBC4" />
      <Loaf x={280} expansion={2.1} color="#F0A850" />
      <Arrow from={{ x: 130, y: 358 }} to={{ x: 176, y: 358 }} color={PALETTE.purple} width={5} />
      <path
        fill="none"
        d="M250 234q-8-10 0-18t0-18M284 232q-8-10 0-18t0-18M318 238q-8-10 0-18t0-18"
        stroke={PALETTE.white}
        strokeWidth={4}
        opacity={0.8}
      />
    </SceneFrame>
  );
}
