import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { Balloon } from '../../parts/everyday/Balloon';

export function RedBalloon(): ReactElement {
  return (
    <TileFrame>
      <Balloon x={102} y={94} scale={1.2} rotation={16} />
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
