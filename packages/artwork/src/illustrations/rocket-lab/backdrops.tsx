import type { ReactElement } from 'react';
import { Frame, TileFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space } from '../../parts/core/sky';
import { DroneShip } from '../../parts/rockets/DroneShip';
import { Cloud } from '../../parts/scenery/Cloud';
import { Palm } from '../../parts/scenery/plants';
import { Hills, Sea } from '../../parts/scenery/terrain';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';

const SHORE_PATH = 'M-20 52H250Q380 54 430 72T600 96Q720 104 820 130V260H-20Z';

/** The land behind the pad. The sea's horizon belongs at y = 50. */
export function Coast(): ReactElement {
  return (
    <Frame width={800} height={240} density={2}>
      <path d="M-10 56Q60-10 140 30 200-6 270 34 310 30 350 58Z" fill="#86B8E6" />
      <path
        d="M520 66h40M590 76h60M690 68h36M720 92h44"
        stroke={PALETTE.white}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
      />
      <path d={SHORE_PATH} fill="none" stroke={PALETTE.cream} strokeWidth={9} />
      <Gradient colors={['#8BE3B0', '#35B98A']}>
        <path d={SHORE_PATH} />
      </Gradient>
      <path d="M180 150q60-24 130-6t-10 30-120-24ZM520 180q50-20 110 0t-20 24-90-24Z" fill={PALETTE.sky} />
      {[120, 262, 286, 372, 452].map((x) => (
        <Palm key={x} x={x} y={66 + x / 16} scale={0.2} />
      ))}
    </Frame>
  );
}

/** The deck's target is at (100, 156). */
export function LandingShip(): ReactElement {
  return (
    <TileFrame>
      <Sky width={200} height={200} colors={['#6A4BE0', PALETTE.pink, '#FFD08A', '#FFD08A']} />
      <Glow x={42} y={132} radius={70} color={PALETTE.cream} />
      <circle cx={42} cy={132} r={15} fill={PALETTE.cream} />
      <Cloud x={160} y={84} scale={0.45} color="#FFE0EC" />
      <Sea y={136} width={200} depth={64} color="#4A55D0" />
      <DroneShip x={100} y={156} scale={0.48} />
    </TileFrame>
  );
}

/** Behind a flight path. The ground is at y = 210. */
export function PathSky(): ReactElement {
  return (
    <Frame width={360} height={240}>
      <Sky width={360} height={240} colors={['#1B2A8F', '#2F7BE8', '#8FDBFF', '#FFE9C9']} />
      <Cloud x={56} y={176} scale={0.55} />
      <Cloud x={310} y={160} scale={0.45} />
      <Hills y={210} width={360} height={16} depth={30} />
    </Frame>
  );
}

/** Behind a flight path. The ground is at y = 210. */
export function PathHorizon(): ReactElement {
  return (
    <Frame width={360} height={240}>
      <Space width={360} height={240} seed={4} tone="blue" />
      <EarthHorizon x={180} y={200} />
    </Frame>
  );
}

export function PathSpace(): ReactElement {
  return (
    <Frame width={360} height={240}>
      <Space width={360} height={240} seed={9} />
    </Frame>
  );
}
