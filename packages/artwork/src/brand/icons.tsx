import type { ReactElement, ReactNode } from 'react';
import { Earth } from '../parts/bodies/Earth';
import { Tycho } from '../parts/characters/Tycho';
import { Frame } from '../parts/core/frames';
import { Group } from '../parts/core/Group';
import { Glow } from '../parts/core/paint';
import { PALETTE } from '../parts/core/palette';
import { Sky, Sparkle } from '../parts/core/sky';
import { OrbitRing } from './OrbitRing';

const FRAME_SIZE = 256;

type IconFrameProps = { pixelSize?: number; background?: ReactNode; scale: number; children: ReactNode };

function IconFrame({ pixelSize = 1024, background, scale, children }: IconFrameProps): ReactElement {
  return (
    <Frame width={FRAME_SIZE} height={FRAME_SIZE} density={pixelSize / FRAME_SIZE}>
      {background}
      <Group x={FRAME_SIZE / 2} y={FRAME_SIZE / 2} scale={scale}>
        {children}
      </Group>
    </Frame>
  );
}

/** Fits a circle of radius 118. */
function Logo(): ReactElement {
  return (
    <g>
      <OrbitRing color={PALETTE.pink}>
        <Tycho rotation={-8} />
      </OrbitRing>
      <Earth x={76} y={64} radius={16} hasClouds={false} />
    </g>
  );
}

/** Android reads only the alpha channel of themed and notification icons. Fits a circle of radius 118. */
function Silhouette(): ReactElement {
  return (
    <g fill={PALETTE.white} transform="rotate(-8)">
      <path
        fillRule="evenodd"
        d="M-60 0a60 60 0 1 0 120 0 60 60 0 1 0-120 0ZM-14-33a32 32 0 0 0 0 64h28a32 32 0 0 0 0-64Z"
      />
      {[-27, 11].map((x) => (
        <rect key={x} x={x} y={-17} width={16} height={22} rx={8} />
      ))}
      <path d="M-10 10h20q-1 12-10 12t-10-12M-15 67q0 20 15 33 15-13 15-33Z" />
      <path d="M0-56q-2-18 9-27" fill="none" stroke={PALETTE.white} strokeWidth={8} />
      <circle cx={11} cy={-86} r={11} />
      {[-28, 166].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <rect x={54} y={-5} width={20} height={10} />
          <rect x={68} y={-19} width={48} height={38} rx={9} />
        </Group>
      ))}
    </g>
  );
}

function Background(): ReactElement {
  return (
    <g>
      <Sky width={FRAME_SIZE} height={FRAME_SIZE} colors={['#5B35D5', '#221773']} />
      <Glow x={128} y={120} radius={150} color={PALETTE.violet} opacity={0.7} />
      <Sparkle x={48} y={46} radius={13} color={PALETTE.gold} />
      <Sparkle x={78} y={224} radius={7} color={PALETTE.cyan} />
      <Sparkle x={186} y={28} radius={6} />
    </g>
  );
}

/** Android's safe zone is a circle of 66/108 of the icon: a radius of 78 frame units. */
const SAFE_ZONE_SCALE = 0.65;

export function AppIcon(): ReactElement {
  return (
    <IconFrame scale={1.03} background={<Background />}>
      <Logo />
    </IconFrame>
  );
}

export function AdaptiveIcon(): ReactElement {
  return (
    <IconFrame scale={SAFE_ZONE_SCALE}>
      <Logo />
    </IconFrame>
  );
}

export function MonochromeIcon(): ReactElement {
  return (
    <IconFrame scale={SAFE_ZONE_SCALE}>
      <Silhouette />
    </IconFrame>
  );
}

export function NotificationIcon(): ReactElement {
  return (
    <IconFrame pixelSize={96} scale={1.08}>
      <Silhouette />
    </IconFrame>
  );
}

export function Splash(): ReactElement {
  return (
    <IconFrame scale={1}>
      <Logo />
    </IconFrame>
  );
}
