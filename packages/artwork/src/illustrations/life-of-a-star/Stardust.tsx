import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { Star } from '../../parts/deep-sky/Star';
import { Inset } from '../../parts/diagram/Inset';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';

const RIBBON_PATH = 'M76 160C200 120 300 220 220 270S60 380 200 400 380 330 400 270';

function DustRibbon(): ReactElement {
  return (
    <g>
      {[46, 26, 10].map((width) => (
        <path fill="none" key={width} d={RIBBON_PATH} stroke={PALETTE.gold} strokeWidth={width} opacity={0.2} />
      ))}
      {[-14, -5, 6, 15].map((offset) => (
        <path
          fill="none"
          key={offset}
          d={RIBBON_PATH}
          transform={`translate(${offset} ${offset})`}
          stroke={PALETTE.cream}
          strokeWidth={3 + offset / 12}
          strokeDasharray={`0 ${30 + offset} 0 13`}
        />
      ))}
    </g>
  );
}

function Bone(): ReactElement {
  return (
    <g>
      <g transform="rotate(-35)" fill={PALETTE.white}>
        <rect x={-18} y={-5} width={36} height={10} />
        {[-19, 19].map((x) => (
          <g key={x}>
            <circle cx={x} cy={-5} r={7} />
            <circle cx={x} cy={5} r={7} />
          </g>
        ))}
      </g>
    </g>
  );
}

export function Stardust(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={27} tone="magenta" />
      <Nebula x={76} y={164} radius={70} />
      <Hills y={425} height={26} color="#6A3FC0" />
      <DustRibbon />
      <Star x={76} y={162} radius={13} color={PALETTE.cream} hasSpikes glowScale={4} />
      <Glow x={196} y={310} radius={130} color={PALETTE.gold} opacity={0.55} />
      <Person x={196} y={420} scale={2} pose="cheer" hairStyle="puffs" skinTone="dark" clothingColor={PALETTE.sky} />
      <Sparkle x={196} y={326} radius={14} color={PALETTE.cream} />
      <Inset x={66} y={306} radius={36} color={PALETTE.blue}>
        <Bone />
      </Inset>
      <Inset x={334} y={324} radius={36} color="#FFD9E4">
        <ShadedShape path="M0-26C30 6 18 24 0 24S-30 6 0-26Z" color="#F0435A" />
      </Inset>
      <Inset x={312} y={170} radius={36} color="#146E78">
        <ShadedShape path="M-18 18Q-26-22 22-22 24 24-18 18Z" color={PALETTE.green} />
        <path d="M-22 22 10-10" stroke={PALETTE.cream} strokeWidth={2.5} />
      </Inset>
    </SceneFrame>
  );
}
