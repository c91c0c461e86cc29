import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Cloud } from '../../parts/scenery/Cloud';
import { lightenColor } from '../../parts/scenery/colors';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Camera, WirelessSignal } from '../../parts/scenery/symbols';
import { StateFrame } from './parts/StateFrame';

function UnavailableMark(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={19} fill={PALETTE.coral} />
      <path d="M-7-7A10 10 0 0 0 7 7 10 10 0 0 0-7-7L7 7" fill="none" stroke={PALETTE.white} strokeWidth={3.6} />
    </Group>
  );
}

function Connector({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M0-18V18H-10C-34 18-34-18-10-18Z" color={color} />
      <rect x={-3} y={-21} width={7} height={42} rx={3.5} fill={lightenColor(color, 0.4)} />
    </Group>
  );
}

export function Offline(): ReactElement {
  return (
    <StateFrame color={PALETTE.sky}>
      <path
        d="M70 110C30 170 90 176 126 160M222 134Q252 122 226 76"
        fill="none"
        stroke={PALETTE.midMetal}
        strokeWidth={6}
      />
      <Cloud x={214} y={80} scale={0.86} />
      <Tycho pose="puzzled" x={88} y={78} scale={0.62} rotation={-8} />
      <Group x={174} y={147} rotation={-15}>
        <path d="M-24-8h15M-24 8h15" stroke={PALETTE.lightMetal} strokeWidth={5} />
        <Connector x={-24} color={PALETTE.gold} />
        <Connector x={24} color={PALETTE.violet} isMirrored />
        <path d="M5-22v-9M5 22v9" stroke={PALETTE.cyan} strokeWidth={3.4} />
      </Group>
    </StateFrame>
  );
}

export function Locked(): ReactElement {
  return (
    <StateFrame color={PALETTE.gold}>
      <Tycho pose="think" x={88} y={96} scale={0.64} rotation={-6} />
      <Group x={202} y={118} rotation={8}>
        <path d="M-25-26V-44a25 25 0 0 1 50 0V-26" fill="none" stroke={PALETTE.metal} strokeWidth={13} />
        <ShadedShape
          path="M-44-16Q-44-32-28-32H28Q44-32 44-16V26Q44 42 28 42H-28Q-44 42-44 26Z"
          color={PALETTE.gold}
          depth={7}
        />
        <path d="M-5 5a11 11 0 1 1 10 0L8 23H-8Z" fill={PALETTE.shadow} />
        <path d="M-34-4v-10q0-8 8-8" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
      </Group>
    </StateFrame>
  );
}

export function NoCamera(): ReactElement {
  return (
    <StateFrame>
      <Camera x={204} y={100} rotation={8} />
      <UnavailableMark x={238} y={140} />
      <Tycho pose="puzzled" x={84} y={100} scale={0.62} />
    </StateFrame>
  );
}

export function NoWifi(): ReactElement {
  return (
    <StateFrame color={PALETTE.sky}>
      <WirelessSignal x={202} y={76} />
      <Group x={202} y={150}>
        <path d="M-30-12-36-36M30-12 36-36" stroke={PALETTE.darkMetal} strokeWidth={5} />
        <ShadedShape path="M-32-14H32a14 14 0 0 1 0 28H-32a14 14 0 0 1 0-28Z" color={PALETTE.lightMetal} />
        <path d="M-28 0h1M-16 0h1M8 0H28" stroke={PALETTE.darkMetal} strokeWidth={6} />
      </Group>
      <UnavailableMark x={240} y={88} scale={0.9} />
      <Tycho pose="puzzled" x={82} y={102} scale={0.62} rotation={-8} />
    </StateFrame>
  );
}
