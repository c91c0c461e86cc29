import type { ReactElement } from 'react';
import { Asteroid } from '../bodies/Asteroid';
import { Ceres } from '../bodies/Ceres';
import { Charon } from '../bodies/Charon';
import { Comet } from '../bodies/Comet';
import { Pluto } from '../bodies/Pluto';
import { Rings } from '../bodies/Rings';
import { getBlobPath, scatterPoints } from '../bodies/shapes';
import { Mottling } from '../bodies/surface';
import { Group } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sphere } from '../core/Sphere';
import { Observatory } from '../scenery/instruments';
import { Rock } from '../scenery/terrain';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';
import { NightHills } from './landscapes';

const BENNU_OUTLINE =
  'M-12-93Q2-100 16-90L52-62 92-14Q100 0 91 15L56 60 14 92Q0 99-14 91L-58 58-92 14Q-99 0-91-15L-56-62Z';
const COMET_NUCLEUS_OUTLINE =
  'M-88-38Q-92-52-74-58-62-88-28-84 8-80 8-46 4-18 26-14L66-22Q94-30 96 2 100 52 56 72 4 90-42 70-72 52-56 18-44-4-60-18Z';

function Haumea(): ReactElement {
  return (
    <Rings
      x={100}
      y={120}
      radius={50}
      tilt={-36}
      ringOpening={0.42}
      rings={[{ innerRadius: 196, outerRadius: 208, color: '#C9E8FF' }]}
    >
      <g transform="translate(100 120) rotate(-36) scale(1 0.56)">
        <Sphere radius={70} color="#EDF0FC" lightAngle={250}>
          <Mottling seed={4} count={26} maxRadius={14} color="#CBD3F0" />
          <path d={getBlobPath({ seed: 3, x: 34, y: -8, radius: 28 })} fill="#C9706B" />
        </Sphere>
      </g>
    </Rings>
  );
}

function Bennu(): ReactElement {
  return (
    <Group x={100} y={120} scale={0.84}>
      <Asteroid radius={100} seed={12} color="#8E879E" outlinePath={BENNU_OUTLINE} />
      {scatterPoints(5, 46, 76).map(({ x, y, weight }) => (
        <Rock key={x} x={x} y={y} scale={0.08 + weight ** 3 * 0.3} rotation={weight * 80 - 40} color="#B3ACC0" />
      ))}
    </Group>
  );
}

function Arrokoth(): ReactElement {
  return (
    <g>
      <circle cx={108} cy={102} r={17} fill="#F7C9A8" />
      <Asteroid
        x={88}
        y={152}
        radius={58}
        seed={5}
        color="#D47F5E"
        outlinePath={getBlobPath({ seed: 2, radius: 102, roughness: 0.12 })}
      />
      <Asteroid
        x={120}
        y={70}
        radius={40}
        seed={8}
        color="#DB8B66"
        outlinePath={getBlobPath({ seed: 6, radius: 102, roughness: 0.14 })}
      />
    </g>
  );
}

function CometJets(): ReactElement {
  return (
    <Gradient colors={['#DFFAFFCC', '#7CF3FF00']} direction="horizontal">
      {[-78, -56, -34].map((angle) => (
        <path key={angle} d="M0-3 124-16V16L0 3Z" transform={`translate(104 134) rotate(${angle})`} />
      ))}
    </Gradient>
  );
}

export const SMALL_WORLD_CARDS = {
  pluto: {
    background: <Backdrop tone="violet" motif="ripples" seed={21} />,
    subject: (
      <>
        <Pluto x={100} y={122} radius={68} />
        <Charon x={36} y={36} radius={18} />
      </>
    ),
  },
  ceres: {
    background: <Backdrop tone="azure" motif="streaks" seed={22} />,
    subject: (
      <>
        <Ceres x={100} y={118} radius={62} />
        <Asteroid x={34} y={204} radius={20} seed={4} />
        <Asteroid x={166} y={38} radius={15} seed={2} />
        <Asteroid x={164} y={202} radius={9} seed={7} />
      </>
    ),
  },
  haumea: { background: <Backdrop tone="orchid" motif="streaks" seed={23} />, subject: <Haumea /> },
  bennu: { background: <Backdrop tone="fire" motif="ripples" seed={24} />, subject: <Bennu /> },
  arrokoth: { background: <Backdrop tone="midnight" motif="rays" seed={25} />, subject: <Arrokoth /> },
  churyumovGerasimenko: {
    background: (
      <Backdrop tone="teal" motif="clouds" seed={26}>
        <CometJets />
      </Backdrop>
    ),
    subject: <Asteroid x={98} y={140} radius={82} seed={3} color="#A5A2BA" outlinePath={COMET_NUCLEUS_OUTLINE} />,
  },
  halleysComet: {
    background: (
      <Backdrop tone="violet" motif="clouds" seed={28}>
        <Glow x={10} y={226} radius={130} color={PALETTE.pink} />
      </Backdrop>
    ),
    subject: <Comet x={48} y={152} radius={20} tailLength={186} tailAngle={-58} />,
    foreground: (
      <NightHills seed={2}>
        <Observatory x={138} y={228} scale={0.42} />
      </NightHills>
    ),
  },
} satisfies Record<string, CardArt>;
