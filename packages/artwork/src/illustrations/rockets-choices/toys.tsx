import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { Balloon } from '../how-rockets-work/parts/Balloon';

export function RedBalloon(): ReactElement {
  return (
    <TileFrame>
      <Balloon x={102} y={94} scale={1.2} rotation={16} />
    </TileFrame>
  );
}

export function Kite(): ReactElement {
  return (
    <TileFrame>
      <path d="M88 136Q84 172 56 164T20 186" fill="none" stroke={PALETTE.white} strokeWidth={3} />
      <path d="M68 152 86 172 88 156 66 170ZM34 156 48 176 52 158 30 174Z" fill={PALETTE.pink} />
      <path d="M136 12 168 76 88 138 70 46Z" fill={PALETTE.coral} />
      <path d="M136 12 119 61 168 76ZM70 46 119 61 88 138Z" fill={PALETTE.gold} />
      <path d="M136 12 88 138M70 46 168 76" stroke={PALETTE.cream} strokeWidth={3} />
    </TileFrame>
  );
}

const PANEL_COLORS = [PALETTE.coral, PALETTE.gold, PALETTE.blue];

export function BeachBall(): ReactElement {
  return (
    <TileFrame>
      <Sphere x={100} y={100} radius={72} color={PALETTE.white}>
        <Group x={-22} y={-30}>
          {PANEL_COLORS.map((color, index) => (
            <path
              key={color}
              d="M0 0Q70-40 150 0L75 130Q70 40 0 0Z"
              fill={color}
              transform={`rotate(${index * 120})`}
            />
          ))}
          <circle r={15} fill={PALETTE.white} />
        </Group>
      </Sphere>
    </TileFrame>
  );
}
