import type { ReactElement } from 'react';
import { Moon } from '../bodies/Moon';
import { Person } from '../characters/Person';
import { createRandom, createRange } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky, Sparkle, Starfield } from '../core/sky';
import { Nebula } from '../deep-sky/Nebula';
import { OrbitPath } from '../diagram/OrbitPath';
import { CitySkyline, House } from '../scenery/buildings';
import { Backdrop } from './Backdrop';
import { CARD_SIZE, type CardArt } from './card-art';
import { NightHills } from './landscapes';

type BurstProps = { seed: number; count: number; radius: number; halfWidth: number; colors: string[] };

function Burst({ seed, count, radius, halfWidth, colors }: BurstProps): ReactElement {
  const random = createRandom(seed);
  return (
    <Gradient colors={colors} direction="horizontal">
      {createRange(count).map((index) => (
        <path
          key={index}
          d={`M0 ${-halfWidth} ${radius * (0.68 + random() * 0.32)} 0 0 ${halfWidth}Z`}
          transform={`rotate(${((index + random() * 0.5) * 360) / count})`}
        />
      ))}
    </Gradient>
  );
}

function TotalEclipse(): ReactElement {
  return (
    <Group x={100} y={100}>
      <Glow radius={112} color="#BFD4FF" opacity={1} />
      <Burst seed={2} count={14} radius={104} halfWidth={30} colors={[PALETTE.white, '#E4ECFF88', '#BFD4FF00']} />
      <Burst seed={5} count={56} radius={98} halfWidth={4} colors={[PALETTE.white, '#FFFFFFBB', '#BFD4FF22']} />
      <circle r={47} fill={PALETTE.white} />
      <path d="M42 18h.1M-20 41h.1M-45-8h.1" stroke="#FF5F9E" strokeWidth={6} />
      <circle r={44.5} fill="#100C3D" />
      <Glow x={32} y={-32} radius={30} color={PALETTE.cream} opacity={1} />
      <Sparkle x={32} y={-32} radius={26} />
    </Group>
  );
}

function Supernova(): ReactElement {
  return (
    <Group x={100} y={120}>
      <Nebula radius={100} seed={8} colors={['#B03FD0', '#FF5F8F']} />
      <Burst seed={1} count={18} radius={112} halfWidth={15} colors={[PALETTE.gold, PALETTE.orange, PALETTE.pink]} />
      <OrbitPath radius={94} radiusY={26} tilt={-22} color={PALETTE.cyan} width={4} opacity={0.9} half="far" />
      <Burst seed={4} count={13} radius={72} halfWidth={14} colors={[PALETTE.white, PALETTE.cream, PALETTE.gold]} />
      <Glow radius={54} color={PALETTE.white} opacity={1} />
      <OrbitPath radius={94} radiusY={26} tilt={-22} color={PALETTE.cyan} width={4} opacity={0.9} half="near" />
    </Group>
  );
}

const CURTAIN_RAY_COUNT = 60;

function AuroraCurtain({ baseY, seed }: { baseY: number; seed: number }): ReactElement {
  const random = createRandom(seed);
  return (
    <Gradient colors={['#FF7EC800', '#C06BF566', '#3DDC97CC', '#A8FFD4']}>
      {createRange(CURTAIN_RAY_COUNT).map((index) => {
        const progress = index / (CURTAIN_RAY_COUNT - 1);
        const bottom = baseY + 15 * Math.sin(progress * 8 + seed) - progress * 30;
        const height = 26 + 48 * Math.sin(progress * Math.PI) + random() * 16;
        return <rect key={index} x={progress * 198 - 2} y={bottom - height} width={5} height={height} rx={2.5} />;
      })}
    </Gradient>
  );
}

const SHOWER_RADIANT = { x: 170, y: 16 };
const SHOWER_METEORS = [
  { angle: 134, distance: 184, radius: 6.5, color: PALETTE.gold },
  { angle: 160, distance: 152, radius: 4, color: PALETTE.cyan },
  { angle: 110, distance: 138, radius: 4.4, color: PALETTE.green },
  { angle: 88, distance: 118, radius: 3, color: PALETTE.pink },
  { angle: 176, distance: 104, radius: 2.2, color: PALETTE.cream },
  { angle: 148, distance: 92, radius: 2, color: PALETTE.pink },
];

function MeteorShower(): ReactElement {
  return (
    <g>
      {SHOWER_METEORS.map(({ angle, distance, radius, color }) => (
        <Group key={angle} {...SHOWER_RADIANT} rotation={angle}>
          <Glow x={distance} radius={radius * 5} color={color} />
          <Gradient colors={[`${color}33`, color, PALETTE.white]} direction="horizontal">
            <path d={`M${distance * 0.2} 0 ${distance} ${-radius}a${radius} ${radius} 0 0 1 0 ${2 * radius}Z`} />
          </Gradient>
          <Sparkle x={distance} y={0} radius={radius * 2.6} />
        </Group>
      ))}
    </g>
  );
}

function EclipsedMoon(): ReactElement {
  return (
    <g>
      <Glow x={100} y={112} radius={100} color={PALETTE.coral} />
      <Moon x={100} y={112} radius={58} shading="none" />
      <Gradient colors={['#FF8A3D99', '#C92F2FBB', '#5A0F38E6']} direction="diagonal">
        <circle cx={100} cy={112} r={58.3} />
      </Gradient>
    </g>
  );
}

export const SKY_EVENT_CARDS = {
  solarEclipse: {
    background: (
      <>
        <Sky {...CARD_SIZE} colors={['#0D1045', '#1C1A70', '#33248F', '#9E4A94', '#FFB86B']} />
        <Starfield width={200} height={150} seed={48} starCount={18} />
      </>
    ),
    subject: <TotalEclipse />,
    foreground: <NightHills seed={8} />,
  },
  lunarEclipse: {
    background: <Backdrop tone="midnight" motif="ripples" seed={49} />,
    subject: <EclipsedMoon />,
    foreground: <CitySkyline y={240} scale={0.5} />,
  },
  aurora: {
    background: (
      <Backdrop tone="midnight" seed={50}>
        <Glow x={100} y={170} radius={130} color={PALETTE.green} opacity={0.45} />
      </Backdrop>
    ),
    subject: (
      <>
        <AuroraCurtain baseY={108} seed={4} />
        <AuroraCurtain baseY={168} seed={3} />
      </>
    ),
    foreground: (
      <NightHills seed={3}>
        <House x={128} y={232} scale={0.4} isLit />
      </NightHills>
    ),
  },
  meteorShower: {
    background: <Backdrop tone="violet" seed={51} />,
    subject: <MeteorShower />,
    foreground: (
      <NightHills seed={6}>
        <Person x={112} y={234} scale={0.46} pose="cheer" />
      </NightHills>
    ),
  },
  supernova: { background: <Backdrop tone="violet" motif="ripples" seed={52} />, subject: <Supernova /> },
} satisfies Record<string, CardArt>;
