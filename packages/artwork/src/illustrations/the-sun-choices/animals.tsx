import type { ReactElement } from 'react';
import { BlueWhale } from '../../parts/animals/BlueWhale';
import { EmperorPenguin } from '../../parts/animals/EmperorPenguin';
import { RunningFox } from '../../parts/animals/RunningFox';
import { TileFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function Backdrop(): ReactElement {
  return (
    <g>
      <circle cx={100} cy={100} r={92} fill="#A8DCF5" />
    </g>
  );
}

export function Fox(): ReactElement {
  return (
    <TileFrame>
      <Backdrop />
      <RunningFox x={104} y={146} scale={0.72} />
    </TileFrame>
  );
}

export function Penguin(): ReactElement {
  return (
    <TileFrame>
      <Backdrop />
      <EmperorPenguin x={98} y={170} scale={1.4} />
    </TileFrame>
  );
}

export function Whale(): ReactElement {
  return (
    <TileFrame>
      <Backdrop />
      <BlueWhale x={95} y={102} scale={0.54} />
    </TileFrame>
  );
}

export function Owl(): ReactElement {
  return (
    <TileFrame>
      <Backdrop />
      <path d="M48 162H152" fill="none" stroke="#8A5240" strokeWidth={8} />
      <ShadedShape path="M58 38 80 50Q100 44 120 50L142 38Q156 160 100 160T58 38Z" color="#B8744A" depth={7}>
        <ellipse cx={100} cy={138} rx={27} ry={32} fill="#FFE2A0" />
      </ShadedShape>
      {[80, 120].map((x) => (
        <g key={x}>
          <circle cx={x} cy={82} r={21} fill={PALETTE.cream} />
          <circle cx={x} cy={82} r={10} fill={PALETTE.night} />
          <circle cx={x - 3} cy={78} r={3} fill={PALETTE.white} />
        </g>
      ))}
      <path d="M92 94H108L100 110Z" fill={PALETTE.orange} />
      <path d="M84 160h6M110 160h6" fill="none" stroke={PALETTE.gold} strokeWidth={8} />
    </TileFrame>
  );
}
