import type { ReactElement } from 'react';
import { Asteroid } from '../bodies/Asteroid';
import { Callisto } from '../bodies/Callisto';
import { Charon } from '../bodies/Charon';
import { Enceladus } from '../bodies/Enceladus';
import { Europa } from '../bodies/Europa';
import { Ganymede } from '../bodies/Ganymede';
import { Io } from '../bodies/Io';
import { Jupiter } from '../bodies/Jupiter';
import { Mars } from '../bodies/Mars';
import { Moon } from '../bodies/Moon';
import { Neptune } from '../bodies/Neptune';
import { Pluto } from '../bodies/Pluto';
import { Saturn } from '../bodies/Saturn';
import { Crater, CraterField } from '../bodies/surface';
import { Titan } from '../bodies/Titan';
import { Triton } from '../bodies/Triton';
import { Group } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sphere } from '../core/Sphere';
import { Cloud } from '../scenery/Cloud';
import { EuropaClipper } from '../spacecraft/EuropaClipper';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';

const MIMAS_CRATER_COLORS = { rim: '#F1F0FA', wall: '#8886B2', floor: '#B3B2D2' };
const STICKNEY_COLORS = { rim: '#D9BFAE', wall: '#6B5268', floor: '#94797C' };

function Mimas(): ReactElement {
  return (
    <Sphere x={92} y={152} radius={62} color="#CFCEE4">
      <CraterField seed={21} count={56} maxRadius={8} colors={MIMAS_CRATER_COLORS} />
      <Crater x={24} y={-20} radius={33} colors={MIMAS_CRATER_COLORS} />
    </Sphere>
  );
}

function Phobos(): ReactElement {
  return (
    <Group x={98} y={96} scale={0.78} rotation={-12}>
      <Asteroid radius={100} seed={9} color="#B59C90" />
      <path d="M4-22Q30-30 54-24M8-6Q36-10 64-2M4 12Q30 12 56 22" fill="none" stroke="#8C7278" strokeWidth={2.5} />
      <Crater x={-36} y={-6} radius={33} colors={STICKNEY_COLORS} />
    </Group>
  );
}

function VolcanicPlume(): ReactElement {
  return (
    <Group x={66} y={90} rotation={-28}>
      <Gradient colors={['#D9F7FF', '#7CD3FF99']}>
        <path d="M-28 12C-24-32 24-32 28 12Z" />
      </Gradient>
      <path d="M0 4Q-10-30-20 4M0 4Q10-30 20 4M0 4V-16" fill="none" stroke={PALETTE.white} strokeWidth={1.4} />
    </Group>
  );
}

export const MOON_CARDS = {
  moon: {
    background: <Backdrop tone="azure" motif="ripples" seed={10} />,
    subject: <Moon x={100} y={116} radius={70} phase={0.5} />,
    foreground: (
      <>
        <Cloud x={30} y={214} scale={0.9} color="#B4C4FF" />
        <Cloud x={160} y={236} scale={1.1} color="#DDE4FF" />
      </>
    ),
  },
  phobos: {
    background: (
      <Backdrop tone="violet" motif="streaks" seed={11}>
        <Mars x={130} y={290} radius={112} tilt={-50} />
      </Backdrop>
    ),
    subject: <Phobos />,
  },
  io: {
    background: (
      <Backdrop tone="wine" motif="clouds" seed={12}>
        <Jupiter x={186} y={22} radius={62} tilt={-14} />
      </Backdrop>
    ),
    subject: (
      <>
        <VolcanicPlume />
        <Io x={96} y={146} radius={64} />
      </>
    ),
  },
  europa: {
    background: (
      <Backdrop tone="azure" motif="rays" seed={13}>
        <Jupiter x={24} y={226} radius={52} tilt={12} />
      </Backdrop>
    ),
    subject: <Europa x={104} y={112} radius={68} />,
    foreground: <EuropaClipper x={156} y={198} scale={0.36} rotation={-24} />,
  },
  ganymede: {
    background: (
      <Backdrop tone="teal" motif="ripples" seed={14}>
        <Jupiter x={170} y={30} radius={20} />
      </Backdrop>
    ),
    subject: <Ganymede x={100} y={124} radius={78} />,
  },
  callisto: {
    background: (
      <Backdrop tone="orchid" motif="streaks" seed={15}>
        <Jupiter x={32} y={32} radius={15} />
      </Backdrop>
    ),
    subject: <Callisto x={102} y={128} radius={72} />,
  },
  titan: {
    background: (
      <Backdrop tone="teal" motif="rays" seed={16}>
        <Saturn x={144} y={38} radius={21} ringOpening={0.14} />
      </Backdrop>
    ),
    subject: <Titan x={96} y={140} radius={72} tilt={-12} />,
  },
  enceladus: {
    background: (
      <Backdrop tone="violet" motif="clouds" seed={17}>
        <Saturn x={160} y={28} radius={14} ringOpening={0.14} />
      </Backdrop>
    ),
    subject: <Enceladus x={92} y={104} radius={64} tilt={-16} hasPlumes />,
  },
  mimas: {
    background: (
      <Backdrop tone="azure" motif="clouds" seed={18}>
        <Saturn x={150} y={38} radius={44} tilt={10} ringOpening={0.1} />
      </Backdrop>
    ),
    subject: <Mimas />,
  },
  triton: {
    background: (
      <Backdrop tone="violet" motif="streaks" seed={19}>
        <Neptune x={36} y={38} radius={52} />
      </Backdrop>
    ),
    subject: <Triton x={112} y={144} radius={64} tilt={-14} />,
  },
  charon: {
    background: (
      <Backdrop tone="teal" motif="clouds" seed={20}>
        <Pluto x={158} y={42} radius={26} />
      </Backdrop>
    ),
    subject: <Charon x={90} y={142} radius={64} />,
  },
} satisfies Record<string, CardArt>;
