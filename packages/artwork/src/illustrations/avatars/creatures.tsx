import type { ReactElement } from 'react';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { PALETTE } from '../../parts/core/palette';
import { AvatarFrame } from './parts/AvatarFrame';
import { Cheeks, Eyes, FEATURE_COLOR, OpenMouth } from './parts/features';

export function Frog(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.violet}>
      <ellipse cy={3} rx={28} ry={19} fill="#4FD67F" />
      <MirroredPair>
        <circle cx={13.5} cy={-14} r={10.5} fill="#4FD67F" />
        <circle cx={13.5} cy={-14} r={7} fill={PALETTE.white} />
        <circle cx={3} cy={-1} r={1} fill="#1F8F5F" />
      </MirroredPair>
      <Eyes x={13} y={-13.5} radius={4.4} />
      <Cheeks x={20} y={4} />
      <OpenMouth y={4} scale={1.2} />
    </AvatarFrame>
  );
}

export function Owl(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.orange} collarColor={PALETTE.sky}>
      <ellipse cy={3} rx={26} ry={26} fill="#A86B4C" />
      <MirroredPair>
        <path d="M0-10Q8-24 23-27 25-18 19-13Z" fill="#7C4640" />
        <circle cx={11} cy={-2} r={12.5} fill={PALETTE.cream} />
        <circle cx={11} cy={-2} r={7.6} fill={PALETTE.gold} />
      </MirroredPair>
      <path d="M-13 17q3 4 6 0M-3 21q3 4 6 0M7 17q3 4 6 0" fill="none" stroke="#F5D2A6" strokeWidth={1.8} />
      <path d="M-4.5 6Q0 1 4.5 6L0 14Z" fill={PALETTE.orange} />
      <Eyes y={-2} radius={5.2} />
    </AvatarFrame>
  );
}

export function Penguin(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.cyan} collarColor={PALETTE.coral}>
      <ellipse cy={1} rx={26.5} ry={26} fill="#161A45" stroke="#6A7FD6" strokeWidth={1.2} />
      <path d="M0-7C-7-23-22-13-22 4-22 18-10 25 0 25S22 18 22 4C22-13 7-23 0-7Z" fill={PALETTE.white} />
      <path d="M-6 7H6Q3 14 0 14T-6 7Z" fill={PALETTE.orange} />
      <path d="M-7.5 7Q0-1 7.5 7 0 11-7.5 7Z" fill="#FFB43D" />
      <Eyes x={10} y={-2} />
      <Cheeks x={15} y={8} />
    </AvatarFrame>
  );
}

export function Robot(): ReactElement {
  return (
    <AvatarFrame ringColor={PALETTE.blue}>
      <path d="M0-18V-29" stroke={PALETTE.metal} strokeWidth={2.4} />
      <circle cy={-30} r={4} fill={PALETTE.gold} />
      <rect x={-29} y={-6} width={58} height={14} rx={4} fill={PALETTE.gold} />
      <rect x={-24} y={-20} width={48} height={41} rx={11} fill={PALETTE.coral} />
      <MirroredPair>
        <circle cx={10.5} cy={-4} r={7} fill={PALETTE.cyan} stroke={PALETTE.white} strokeWidth={2.2} />
      </MirroredPair>
      <path d="M-11 8H11Q11 16 4 16H-4Q-11 16-11 8Z" fill={PALETTE.white} />
      <path d="M-4 8v8M4 8v8" stroke={PALETTE.coral} strokeWidth={1.2} />
      <Eyes x={10.5} y={-4} />
    </AvatarFrame>
  );
}

export function Alien(): ReactElement {
  return (
    <AvatarFrame ringColor="#D45BE8">
      <MirroredPair>
        <path d="M9-17Q11-25 16-27" fill="none" stroke="#A6E84F" strokeWidth={2.8} />
        <circle cx={16.5} cy={-28} r={4} fill={PALETTE.pink} />
        <path d="M22-4 32-8Q31 4 22 6Z" fill="#7FCB45" />
      </MirroredPair>
      <path d="M0-21C34-21 29 23 0 23S-34-21 0-21Z" fill="#A6E84F" />
      <MirroredPair>
        <circle cx={12} r={6.4} fill={PALETTE.white} />
      </MirroredPair>
      <circle cy={-10} r={6} fill={PALETTE.white} />
      <circle cy={-9.5} r={3.5} fill={FEATURE_COLOR} />
      <circle cx={-1} cy={-10.8} r={1.2} fill={PALETTE.white} />
      <Eyes x={11.5} y={0} />
      <Cheeks x={15} y={10} />
      <OpenMouth y={9} scale={0.8} />
    </AvatarFrame>
  );
}
