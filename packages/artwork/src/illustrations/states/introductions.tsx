import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Confetti } from '../../parts/scenery/Confetti';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CheckDisc, Diploma, GoldStar, Heart } from '../../parts/scenery/symbols';
import { StateFrame } from './parts/StateFrame';

export function Certificate(): ReactElement {
  return (
    <StateFrame color={PALETTE.gold}>
      <Confetti x={180} y={100} radius={88} />
      <Diploma x={196} y={114} scale={1.2} rotation={7} />
      <Tycho pose="cheer" x={78} y={110} scale={0.62} rotation={-8} />
    </StateFrame>
  );
}

export function Reminder(): ReactElement {
  return (
    <StateFrame color={PALETTE.orange}>
      <Group x={202} y={104} rotation={14}>
        <circle cy={-50} r={7} fill="none" stroke={PALETTE.orange} strokeWidth={5} />
        <circle cx={5} cy={40} r={12} fill={PALETTE.orange} />
        <ShadedShape
          path="M0-46C40-46 28 4 43 22Q52 36 38 36H-38Q-52 36-43 22C-28 4-40-46 0-46Z"
          color={PALETTE.gold}
          depth={8}
        >
          <path d="M-46 20H46" stroke={PALETTE.orange} strokeWidth={4} />
        </ShadedShape>
        <Sparkle x={-2} y={-10} radius={15} color={PALETTE.white} />
        <path d="M38-44q10 10 11 26M-38-44q-10 10-11 26" fill="none" stroke={PALETTE.cyan} strokeWidth={4} />
      </Group>
      <Tycho x={84} y={112} scale={0.62} />
    </StateFrame>
  );
}

const SHIELD_PATH = 'M0-60Q22-44 48-42C52 10 38 44 0 62-38 44-52 10-48-42Q-22-44 0-60Z';

export function Privacy(): ReactElement {
  return (
    <StateFrame color={PALETTE.green}>
      <Tycho x={88} y={102} scale={0.64} rotation={-8} />
      <Group x={200} y={112} rotation={5}>
        <ShadedShape path={SHIELD_PATH} color={PALETTE.white} />
        <Group scale={0.82}>
          <ShadedShape path={SHIELD_PATH} color={PALETTE.green} depth={10} />
        </Group>
        <Heart scale={0.46} color={PALETTE.white} />
      </Group>
    </StateFrame>
  );
}

export function Backup(): ReactElement {
  return (
    <StateFrame color={PALETTE.sky}>
      <Group x={198} y={136}>
        <path d="M-48-22-36-38H36L48-22Z" fill={PALETTE.purple} />
        <Diploma x={-12} y={-34} scale={0.54} rotation={-14} />
        <GoldStar x={26} y={-36} scale={0.46} rotation={14} />
        <ShadedShape path="M-48-22H48V28Q48 40 36 40H-36Q-48 40-48 28Z" color={PALETTE.violet} depth={7} />
        <rect x={-53} y={-25} width={106} height={14} rx={6} fill="#C9B8FF" />
        <CheckDisc y={13} scale={0.36} />
        <path d="M4-106v30m-12-11 12 12 12-12" fill="none" stroke={PALETTE.cyan} strokeWidth={7} />
      </Group>
      <Tycho x={82} y={92} scale={0.62} rotation={-4} />
    </StateFrame>
  );
}

export function CalmSky(): ReactElement {
  return (
    <StateFrame color={PALETTE.sky}>
      <Group x={198} y={72}>
        <Glow radius={68} color={PALETTE.gold} />
        {createRange(12).map((index) => (
          <Group key={index} rotation={index * 30}>
            <path d="M0-46v-7" stroke={PALETTE.gold} strokeWidth={5} />
          </Group>
        ))}
        <Gradient colors={['#FFE483', '#FFB43D']}>
          <circle r={37} />
        </Gradient>
        <path d="M-21-4q6 7 13 0M8-4q6 7 13 0M-7 12q7 7 14 0" fill="none" stroke="#96492A" strokeWidth={3} />
      </Group>
      <Cloud x={226} y={136} scale={0.62} />
      <Tycho pose="sleep" x={92} y={112} scale={0.62} rotation={-8} />
      <Cloud x={98} y={186} scale={1.05} color="#C9B8FF" isMirrored />
    </StateFrame>
  );
}
