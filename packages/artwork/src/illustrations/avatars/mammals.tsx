import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { PALETTE } from '../../parts/core/palette';
import { AvatarFrame } from './parts/AvatarFrame';
import { Cheeks, Eyes, FEATURE_COLOR, Snout } from './parts/features';

export function Fox(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.sky}>
      <MirroredPair>
        <path d="M24-6Q26-20 21-30 10-26 5-18Z" fill="#E9622B" />
        <path d="M20-12 19.5-24 11-17Z" fill={PALETTE.cream} />
      </MirroredPair>
      <ellipse rx={25} ry={21} fill={PALETTE.orange} />
      <path d="M-28 1q17-3 28 7 11-10 28-7Q20 21.5 0 21.5T-28 1" fill={PALETTE.white} />
      <Eyes />
      <Cheeks y={8} x={16} />
      <Snout />
    </AvatarFrame>
  );
}

export function Panda(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.pink}>
      <MirroredPair>
        <circle cx={18} cy={-19} r={8.5} fill="#141033" stroke="#6A71B5" strokeWidth={1.2} />
      </MirroredPair>
      <ellipse rx={26} ry={22} fill={PALETTE.white} />
      <MirroredPair>
        <Group x={11.5} y={-2} rotation={-28}>
          <ellipse rx={7} ry={9} fill="#38325F" />
        </Group>
        <circle cx={11} cy={-3} r={4.3} fill={PALETTE.white} />
      </MirroredPair>
      <Eyes radius={3.2} x={10.7} />
      <Cheeks y={10} />
      <Snout />
    </AvatarFrame>
  );
}

export function Bear(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.green}>
      <MirroredPair>
        <circle cx={18} cy={-18} r={8.5} fill="#B0703F" />
        <circle cx={18} cy={-18} r={4.5} fill="#F5D2A6" />
      </MirroredPair>
      <ellipse rx={25.5} ry={22} fill="#C4844E" />
      <ellipse cy={9} rx={11.5} ry={9.5} fill="#F9DDB6" />
      <Eyes y={-4} />
      <Cheeks x={18} />
      <Snout />
    </AvatarFrame>
  );
}

export function Cat(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.gold} collarColor={PALETTE.coral}>
      <MirroredPair>
        <path d="M25-4Q26-20 21-29 11-26 5-18Z" fill="#A8A4D6" />
        <path d="M21-12 19.5-23 11-17Z" fill="#FFB3D6" />
      </MirroredPair>
      <ellipse rx={26} ry={21} fill="#BDB9E6" />
      <path d="M0-5Q5 5 14 9 14 21 0 21T-14 9Q-5 5 0-5Z" fill={PALETTE.white} />
      <path d="M0-19v7M-6-18l1 5M6-18l-1 5" stroke="#7C76B8" strokeWidth={2.4} />
      <MirroredPair>
        <circle cx={11} cy={-3} r={5.4} fill="#C4F06B" />
        <path d="M17 6 30 3M17 10 29 12" stroke={PALETTE.white} strokeWidth={1.2} />
      </MirroredPair>
      <Eyes />
      <Snout noseColor={PALETTE.pink} />
    </AvatarFrame>
  );
}

export function Rabbit(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.coral}>
      <MirroredPair>
        <Group x={11} y={-21} rotation={12}>
          <ellipse rx={7} ry={17} fill="#FFF1EA" />
          <ellipse rx={3.4} ry={12} fill="#FFB3D6" />
        </Group>
      </MirroredPair>
      <Group y={6}>
        <ellipse rx={23} ry={19.5} fill="#FFF8F3" />
        <Group y={-2}>
          <rect
            x={-3}
            y={11.5}
            width={6}
            height={5.5}
            rx={1.5}
            fill={PALETTE.white}
            stroke={PALETTE.darkMetal}
            strokeWidth={0.9}
          />
          <Snout noseColor={PALETTE.pink} />
        </Group>
        <Eyes x={10} />
        <Cheeks x={15.5} y={5} />
      </Group>
    </AvatarFrame>
  );
}

export function Tiger(): ReactElement {
  return (
    <AvatarFrame ringColor="#18B5B0">
      <MirroredPair>
        <circle cx={18} cy={-18} r={8} fill="#F08A24" />
        <circle cx={18} cy={-18} r={4.2} fill={PALETTE.cream} />
      </MirroredPair>
      <ellipse rx={26} ry={22} fill="#FFA934" />
      <MirroredPair>
        <path d="M0-20 9-18 0-16ZM0-14 6-12 0-10ZM25-6 17-2 26-1ZM26 3 18 5 24 8Z" fill="#5A2A35" />
        <ellipse cx={6} cy={12} rx={10} ry={8.5} fill={PALETTE.white} />
      </MirroredPair>
      <Eyes />
      <Snout noseColor="#E0506B" />
    </AvatarFrame>
  );
}

export function Koala(): ReactElement {
  return (
    <AvatarFrame ringColor="#B4E04B" collarColor={PALETTE.violet}>
      <MirroredPair>
        <circle cx={21} cy={-13} r={12} fill="#98A3C7" />
        <circle cx={22} cy={-12} r={7} fill="#FFDDEB" />
      </MirroredPair>
      <ellipse cy={1} rx={23.5} ry={21} fill="#B9C3DF" />
      <rect x={-5.5} y={-4} width={11} height={15} rx={5.5} fill="#38325F" />
      <path d="M-2-0.5v3" stroke={PALETTE.darkMetal} strokeWidth={1.8} />
      <path d="M-4.5 14.5q4.5 3.5 9 0" fill="none" stroke={FEATURE_COLOR} strokeWidth={1.6} />
      <Eyes x={12} y={-2} radius={3.4} />
      <Cheeks x={15} y={8} />
    </AvatarFrame>
  );
}
