import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { SMALL_WORLD_CARDS } from '../../parts/cards/small-world-cards';
import { Group } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { MarsRover } from '../../parts/landers/MarsRover';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Ball } from './parts/Ball';
import { CardSubject } from './parts/CardSubject';
import { CenteredFrame } from './parts/CenteredFrame';

export function MeteorCrater(): ReactElement {
  return (
    <CenteredFrame>
      <ShadedShape path="M-98 10Q-92-40 0-42 92-40 98 10 84 50 0 50-84 50-98 10Z" color="#D9935C" />
      <ellipse cy={-3} rx={84} ry={37} fill="#FFD9A0" />
      <Clip shape={<ellipse cy={-3} rx={78} ry={32} />}>
        <rect x={-80} y={-40} width={160} height={80} fill="#8F4B45" />
        <ellipse cx={8} cy={7} rx={74} ry={30} fill="#B8664A" />
        <ellipse cx={12} cy={16} rx={68} ry={27} fill="#D9935C" />
        <ellipse cx={4} cy={20} rx={40} ry={15} fill="#F0BC84" />
      </Clip>
      <path d="M-72 30h4M-40 41h6M20 43h4M58 35h6" stroke="#6FA35C" strokeWidth={5} />
    </CenteredFrame>
  );
}

export function Hawaii(): ReactElement {
  const coast =
    'M-44-86Q-30-86-12-68 24-62 44-38L46-18 56-16Q60-2 78 10 62 32 30 42 4 54-6 72L-20 86Q-30 74-48 66-52 50-48 32L-66-14Q-66-28-52-34L-38-54Q-50-72-44-86Z';
  return (
    <CenteredFrame>
      <Group x={-6}>
        <path d={coast} stroke={PALETTE.blue} strokeWidth={24} strokeOpacity={0.6} />
        <path d={coast} stroke={PALETTE.sky} strokeWidth={11} />
        <path d={coast} stroke={PALETTE.cream} strokeWidth={3} />
        <ShadedShape path={coast} color="#3DC47F" depth={6}>
          {[
            { x: 4, y: -30, radius: 23 },
            { x: -12, y: 18, radius: 31 },
          ].map((volcano) => (
            <g key={volcano.x}>
              <path d={getBlobPath({ ...volcano, seed: 2 })} fill="#A3B85C" />
              <path d={getBlobPath({ ...volcano, seed: 3, radius: volcano.radius * 0.62 })} fill="#A9764F" />
              <path d={getBlobPath({ ...volcano, seed: 4, radius: 5 })} fill={PALETTE.white} />
            </g>
          ))}
          <Ball x={28} y={24} radius={5} color={PALETTE.orange} />
        </ShadedShape>
      </Group>
    </CenteredFrame>
  );
}

export function Perseverance(): ReactElement {
  return (
    <CenteredFrame>
      <MarsRover y={55} />
    </CenteredFrame>
  );
}

export function Bennu(): ReactElement {
  return (
    <CenteredFrame>
      <CardSubject scale={1.1}>{SMALL_WORLD_CARDS.bennu.subject}</CardSubject>
    </CenteredFrame>
  );
}

export function RosettaComet(): ReactElement {
  return (
    <CenteredFrame>
      <CardSubject scale={1.05}>{SMALL_WORLD_CARDS.churyumovGerasimenko.subject}</CardSubject>
    </CenteredFrame>
  );
}

export function Arrokoth(): ReactElement {
  return (
    <CenteredFrame>
      <CardSubject scale={0.95} rotation={69}>
        {SMALL_WORLD_CARDS.arrokoth.subject}
      </CardSubject>
    </CenteredFrame>
  );
}
