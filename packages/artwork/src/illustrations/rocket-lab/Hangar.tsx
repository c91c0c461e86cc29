import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { Frame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { Cloud } from '../../parts/scenery/Cloud';

const DOOR_PATH = 'M306 384V150a94 94 0 0 1 188 0V384Z';

function Lamp({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={140}>
      <Gradient colors={[`${PALETTE.cream}44`, `${PALETTE.cream}00`]}>
        <path d="M-13 0H13L62 200H-62Z" />
      </Gradient>
      <path d="M0-140V-10" stroke="#4A52AD" strokeWidth={2} />
      <circle r={6} fill={PALETTE.cream} />
      <path d="M-16 0a16 15 0 0 1 32 0Z" fill={PALETTE.gold} />
    </Group>
  );
}

/** The rocket stands at (400, 400). */
export function Hangar(): ReactElement {
  return (
    <Frame width={800} height={460} density={2.5}>
      <Sky width={800} height={460} colors={['#171B5A', '#2B2F8C']} />
      {createRange(20).map((index) => (
        <path
          key={index}
          d={`M${index * 40} 0V384M0 ${index * 40 - 376}H800`}
          stroke={PALETTE.sky}
          strokeOpacity={0.09}
        />
      ))}
      <path d={DOOR_PATH} fill="none" stroke="#4A52AD" strokeWidth={14} />
      <Clip shape={<path d={DOOR_PATH} />}>
        <Sky width={800} height={390} colors={['#1C1470', '#4526B0', '#9A4BD0', '#F27FB4', '#FFC98A']} />
        <Starfield seed={3} width={800} height={220} />
        <Cloud x={330} y={300} scale={0.6} color="#FFC4DD" />
        <Cloud x={478} y={250} scale={0.5} color="#F2A9DD" />
        <path d="M300 384V366Q350 348 400 368T500 360V384Z" fill="#5A35B0" />
      </Clip>
      {[70, 170, 630, 730].map((x) => (
        <LaunchTower
          key={x}
          x={x}
          y={384}
          scale={1.5}
          levelCount={9}
          color="#5A62C0"
          armLength={16}
          isMirrored={x > 400}
        />
      ))}
      <Lamp x={254} />
      <Lamp x={546} />
      <Tycho x={540} y={214} scale={0.36} rotation={-10} />
      <Gradient colors={['#4A52AD', '#232868']}>
        <rect y={384} width={800} height={76} />
      </Gradient>
      <Glow x={400} y={400} radius={110} color={PALETTE.pink} opacity={0.3} />
      <ellipse cx={400} cy={407} rx={76} ry={14} fill={PALETTE.navy} />
      <ellipse cx={400} cy={401} rx={76} ry={13} fill={PALETTE.midMetal} />
      <ellipse
        cx={400}
        cy={401}
        rx={64}
        ry={9}
        fill="none"
        stroke={PALETTE.gold}
        strokeWidth={3}
        strokeDasharray="10 8"
      />
    </Frame>
  );
}
