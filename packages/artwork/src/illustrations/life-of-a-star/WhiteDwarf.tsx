import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const GAS_SHELLS = [
  { radius: 88, color: '#C23C8F' },
  { radius: 76, color: PALETTE.coral },
  { radius: 64, color: PALETTE.gold },
  { radius: 52, color: '#2FC0B5' },
  { radius: 40, color: '#2450C9' },
];

function GasShells(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={124} color={PALETTE.pink} opacity={0.6} />
      {GAS_SHELLS.map(({ radius, color }) => (
        <g key={radius}>
          {createRange(3).map((index) => (
            <path
              key={index}
              d={getBlobPath({
                seed: radius + index,
                x: 0,
                y: 0,
                radius: radius - index * 4,
                roughness: 0.2,
                pointCount: 22,
              })}
              fill={color}
              opacity={0.38}
            />
          ))}
        </g>
      ))}
    </Group>
  );
}

function Elephant(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M-52-58Q-66-48-62-30" stroke={PALETTE.darkMetal} strokeWidth={4} />
      <path d="M-24-30H-6V0H-24ZM24-30H42V0H24Z" fill="#7780C4" />
      <ShadedShape path="M-46 0Q-72-88-6-90 46-92 40-40L28-26V0H6V-24H-22V0Z" color={PALETTE.midMetal} depth={6} />
      <circle cx={44} cy={-72} r={29} fill="#B9C0EE" />
      <path fill="none" d="M62-64Q92-44 92-86" stroke="#B9C0EE" strokeWidth={14} />
      <path d="M32-92C-8-110-8-44 22-44Q38-52 32-92Z" fill={PALETTE.darkMetal} />
      <path d="M26-86C2-96 4-56 20-54Q30-60 26-86Z" fill="#F2A9D0" />
      <circle cx={54} cy={-78} r={3.4} fill={PALETTE.navy} />
      <path fill="none" d="M56-52Q62-40 74-42" stroke={PALETTE.cream} strokeWidth={5} />
      <path d="M-40-2h12M11-2h12" stroke={PALETTE.cream} strokeWidth={4} strokeDasharray="1 5" />
    </Group>
  );
}

function Seesaw(): ReactElement {
  return (
    <g>
      <ShadedShape path="M200 372 230 424H170Z" color={PALETTE.coral} depth={8} />
      <rect x={26} y={368} width={348} height={11} rx={5} fill={PALETTE.gold} />
      <circle cx={200} cy={374} r={4} fill={PALETTE.shadow} />
    </g>
  );
}

function Teaspoon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Star y={-16} radius={11} color="#DDF1FF" />
      <path d="M-19-13H18L62-20Q68-16 62-13L18-8Q0 8-19-13Z" fill={PALETTE.midMetal} />
    </Group>
  );
}

export function WhiteDwarf({ hasLeaderLines = true }: { hasLeaderLines?: boolean }): ReactElement {
  return (
    <SceneFrame>
      <Space seed={26} tone="blue" />
      <GasShells x={205} y={190} />
      <Star x={205} y={190} radius={5} color={PALETTE.white} hasSpikes glowScale={4.5} />
      {hasLeaderLines && <path d="M218 185 282 156" stroke={PALETTE.white} strokeWidth={1.5} />}
      <Hills y={420} height={22} color="#2AA58F" />
      <Seesaw />
      <Elephant x={88} y={368} />
      <Teaspoon x={304} y={370} scale={1.3} />
      <Bush x={360} y={440} />
      <Bush x={30} y={444} />
    </SceneFrame>
  );
}
