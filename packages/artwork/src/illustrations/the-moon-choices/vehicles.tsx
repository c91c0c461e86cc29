import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sailboat as SailboatPart } from '../../parts/scenery/Sailboat';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Bus } from '../../parts/scenery/vehicles';

export function Buggy(): ReactElement {
  return (
    <TileFrame>
      <path d="M44 106L58 56H112L140 104M122 104L112 86" fill="none" stroke={PALETTE.lightMetal} strokeWidth={7} />
      <path d="M70 80L76 108" fill="none" stroke={PALETTE.coral} strokeWidth={12} />
      <ShadedShape path="M16 132V100H64L76 114H112L126 98Q184 102 186 132Z" color={PALETTE.green} depth={7} />
      {[50, 152].map((x) => (
        <Group key={x} x={x} y={138}>
          <circle r={25} fill={PALETTE.darkMetal} />
          <circle r={12} fill={PALETTE.white} />
        </Group>
      ))}
    </TileFrame>
  );
}

export function SchoolBus(): ReactElement {
  return (
    <TileFrame>
      <Bus x={100} y={140} scale={1.14} />
    </TileFrame>
  );
}

export function Bicycle(): ReactElement {
  return (
    <TileFrame>
      {[46, 154].map((x) => (
        <Group key={x} x={x} y={124}>
          <path
            d="M-30 0H30M0-30V30M-21-21 21 21M21-21-21 21"
            fill="none"
            stroke={PALETTE.darkMetal}
            strokeWidth={1.5}
          />
          <circle r={33} fill="none" stroke={PALETTE.lightMetal} strokeWidth={7} />
        </Group>
      ))}
      <path
        d="M46 124L78 78H138L94 124ZM94 124L73 64M154 124L132 54"
        fill="none"
        stroke={PALETTE.coral}
        strokeWidth={7}
      />
      <path d="M62 62H86M120 50h16q10 2 8 12" fill="none" stroke={PALETTE.gold} strokeWidth={8} />
      <circle cx={94} cy={124} r={9} fill={PALETTE.gold} />
    </TileFrame>
  );
}

export function Sailboat(): ReactElement {
  return (
    <TileFrame>
      <SailboatPart x={98} y={170} scale={1.6} />
      <path
        d="M20 176q13 10 27 0 13 10 27 0 13 10 27 0 13 10 27 0 13 10 27 0 13 10 27 0"
        fill="none"
        stroke={PALETTE.sky}
        strokeWidth={8}
      />
    </TileFrame>
  );
}
