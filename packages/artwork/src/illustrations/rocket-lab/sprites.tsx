import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Frame, TileFrame } from '../../parts/core/frames';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Cloud } from '../../parts/scenery/Cloud';
import { SoundingBalloon } from '../../parts/scenery/SoundingBalloon';
import { ToyRocket } from '../../parts/scenery/vehicles';
import { AuroraPatch } from '../../parts/space-weather/AuroraPatch';

/** The nozzle is at (80, 50) and is 40 wide. */
export function Flame(): ReactElement {
  return (
    <Frame width={160} height={240}>
      <Glow x={80} y={100} radius={80} color={PALETTE.orange} opacity={0.7} />
      <Gradient colors={[PALETTE.orange, PALETTE.coral, `${PALETTE.pink}55`]}>
        <path d="M60 50C40 100 62 170 80 238 98 170 120 100 100 50Z" />
      </Gradient>
      <Gradient colors={['#FFE680', PALETTE.gold, PALETTE.orange]}>
        <path d="M64 50C50 90 68 140 80 192 92 140 110 90 96 50Z" />
      </Gradient>
      <path d="M69 50C61 76 72 106 80 138 88 106 99 76 91 50Z" fill={PALETTE.white} />
    </Frame>
  );
}

export function SmokePuff(): ReactElement {
  const lobes = [
    { cx: 50, cy: 52, r: 34 },
    { cx: 26, cy: 58, r: 22 },
    { cx: 74, cy: 58, r: 23 },
    { cx: 38, cy: 30, r: 21 },
    { cx: 64, cy: 33, r: 20 },
    { cx: 50, cy: 74, r: 22 },
  ].map((lobe) => <circle key={`${lobe.cx},${lobe.cy}`} {...lobe} />);
  return (
    <Frame width={100} height={100}>
      <Clip shape={lobes}>
        <rect width={100} height={100} fill="#DCC8F2" />
        <g transform="translate(-3 -6)" fill="#FFE6DA">
          {lobes}
        </g>
        <g transform="translate(-8 -16)" fill="#FFFAF4">
          {lobes}
        </g>
      </Clip>
    </Frame>
  );
}

export function PassingCloud(): ReactElement {
  return (
    <Frame width={240} height={120}>
      <Cloud x={120} y={112} scale={2} />
    </Frame>
  );
}

export function WeatherBalloon(): ReactElement {
  return (
    <TileFrame>
      <SoundingBalloon x={100} y={100} />
    </TileFrame>
  );
}

export function Aurora(): ReactElement {
  return (
    <Frame width={400} height={200} density={1.5}>
      <AuroraPatch y={177} />
    </Frame>
  );
}

/** The lines meet at the center of the bottom edge. */
export function Parachute(): ReactElement {
  return (
    <TileFrame>
      <path d="M8 92 100 198 192 92M62 92 100 198 138 92" fill="none" stroke={PALETTE.lightMetal} strokeWidth={2} />
      <path d="M6 94C6-22 194-22 194 94Q166 76 138 94 100 74 62 94 34 76 6 94Z" fill={PALETTE.coral} />
      <path d="M62 94Q62 26 100 7 138 26 138 94 100 74 62 94Z" fill={PALETTE.white} />
    </TileFrame>
  );
}

/** The disc's radius is 80. */
export function Globe(): ReactElement {
  return (
    <TileFrame>
      <Earth x={100} y={100} radius={80} />
    </TileFrame>
  );
}

export function SmallRocket(): ReactElement {
  return (
    <TileFrame>
      <ToyRocket x={120} y={80} scale={1.5} rotation={45} />
    </TileFrame>
  );
}
