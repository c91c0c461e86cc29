import type { ReactElement } from 'react';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CenteredFrame } from './parts/CenteredFrame';
import { RadialCopies } from './parts/RadialCopies';
import { Specks } from './parts/Specks';

/** A cut piece, 80 units thick. */
export function Hair(): ReactElement {
  return (
    <CenteredFrame>
      <ShadedShape path="M-40-72H40V72a40 14 0 0 1-80 0Z" color="#C07F4A" depth={12}>
        {createRange(9).map((index) => (
          <Group key={index} y={index * 16 - 58} isMirrored={index % 2 === 0}>
            <path d="M-42 0Q-30 10-16 7-4 15 12 9 28 11 42 0" fill="none" stroke="#84492F" strokeWidth={2.2} />
          </Group>
        ))}
        <path d="M-27-48V62" stroke="#F0BC84" strokeOpacity={0.6} strokeWidth={7} />
      </ShadedShape>
      <ellipse cy={-72} rx={40} ry={14} fill="#F0BC84" />
      <ellipse cy={-72} rx={11} ry={4} fill="#A9663C" />
    </CenteredFrame>
  );
}

export function SaltGrain(): ReactElement {
  return (
    <CenteredFrame>
      <g strokeWidth={8}>
        <path d="M0-4 76-44V44L0 86Z" fill={PALETTE.midMetal} stroke={PALETTE.midMetal} />
        <path d="M-2-4-76-44V44L-2 86Z" fill="#D9DCFA" stroke="#D9DCFA" />
        <path d="M0-86 75-46 0-6-75-46Z" fill={PALETTE.white} stroke={PALETTE.white} />
      </g>
      <path
        d="M0-70 44-46 0-22-44-46ZM0-56 18-46 0-36-18-46ZM22 54 58 34V8"
        fill="none"
        stroke={PALETTE.metal}
        strokeWidth={3}
      />
      <path d="M-62-16V16M-62 28v2" stroke={PALETTE.white} strokeWidth={6} />
      <Sparkle x={-28} y={30} radius={13} />
    </CenteredFrame>
  );
}

export function PoppySeed(): ReactElement {
  return (
    <CenteredFrame>
      <ShadedShape
        path="M-90 4C-90-86 90-86 90 4 90 56 48 70 20 52Q0 40-20 52C-48 70-90 56-90 4Z"
        color="#93A4DB"
        depth={10}
      >
        {createRange(48).map((index) => {
          const rowIndex = Math.floor(index / 8);
          return (
            <Group key={index} x={(index % 8) * 27 - 98 + (rowIndex % 2) * 13.5} y={rowIndex * 24 - 60}>
              <path d="M0-13 11-6V6L0 13-11 6V-6Z" fill={PALETTE.shadow} fillOpacity={0.34} />
            </Group>
          );
        })}
      </ShadedShape>
    </CenteredFrame>
  );
}

export function Snowflake(): ReactElement {
  const arm = 'M0 0H86M56-20 42 0 56 20M74-13 64 0 74 13';
  return (
    <CenteredFrame>
      <RadialCopies count={6}>
        <path d={arm} fill="none" stroke="#9EDCFF" strokeWidth={8} />
      </RadialCopies>
      <RadialCopies count={6}>
        <path d="M0 0H30L15 26Z" fill={PALETTE.sky} />
      </RadialCopies>
      <RadialCopies count={6}>
        <path d={`${arm}M30 0 15 26M14 0 7 12`} fill="none" stroke={PALETTE.white} strokeWidth={3.4} />
      </RadialCopies>
    </CenteredFrame>
  );
}

export function Marble(): ReactElement {
  return (
    <CenteredFrame>
      <Sphere radius={80} color="#8FE8E0">
        <path d="M-76 60C-70-50 30 10 72-66 76 50-24-6-76 60Z" fill={PALETTE.orange} />
        <path d="M-76 60C-40-20 50 20 72-66 90 70-20 24-76 60Z" fill={PALETTE.blue} />
        <path d="M-76 60C-44-22 46 22 72-66" fill="none" stroke={PALETTE.cream} strokeWidth={5} />
        <ellipse cx={-38} cy={-54} rx={20} ry={13} fill={PALETTE.white} />
      </Sphere>
    </CenteredFrame>
  );
}

export function Egg(): ReactElement {
  return (
    <CenteredFrame>
      <ShadedShape
        path="M0-90C40-90 68-24 68 20 68 62 38 90 0 90S-68 62-68 20C-68-24-40-90 0-90Z"
        color="#FFDDB0"
        depth={10}
      >
        <Specks count={46} radius={90} speckRadius={2.4} color="#DDA673" />
        <path d="M-46-16Q-38-50-18-66" fill="none" stroke="#FFF6E6" strokeWidth={8} />
      </ShadedShape>
    </CenteredFrame>
  );
}

export function SoccerBall(): ReactElement {
  return (
    <CenteredFrame>
      <Sphere radius={80} color={PALETTE.white} tilt={12}>
        <path d="M0-34 32-10 20 28H-20L-32-10Z" fill={PALETTE.indigo} />
        <RadialCopies count={5}>
          <path d="M0-64 29-79 22-102H-22L-29-79Z" fill={PALETTE.indigo} />
          <path d="M0-34V-64M29-79 66-52" stroke={PALETTE.darkMetal} strokeWidth={3} />
        </RadialCopies>
      </Sphere>
    </CenteredFrame>
  );
}
