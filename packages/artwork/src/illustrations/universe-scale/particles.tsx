import type { ReactElement } from 'react';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { lightenColor, mixColors } from '../../parts/scenery/colors';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { RadialCopies } from './parts/RadialCopies';
import { Specks } from './parts/Specks';

const QUARK_COLORS = [PALETTE.gold, PALETTE.green, PALETTE.sky];

export function Proton(): ReactElement {
  return (
    <CenteredFrame>
      <Sphere radius={80} color={PALETTE.coral}>
        <Glow radius={96} color={PALETTE.cream} opacity={0.6} />
        <Specks count={40} radius={92} speckRadius={3} color="#FFA9A0" />
      </Sphere>
      <RadialCopies count={3}>
        <path d="M-30 20q5-10 10 0t10 0 10 0 10 0 10 0 10 0" fill="none" stroke={PALETTE.white} strokeWidth={3.5} />
      </RadialCopies>
      {QUARK_COLORS.map((color, index) => (
        <Ball key={color} {...getPolarPoint(41, index * 120 - 90)} radius={16} color={color} />
      ))}
    </CenteredFrame>
  );
}

export function HeliumNucleus(): ReactElement {
  return (
    <CenteredFrame>
      <Ball y={-40} radius={45} color={PALETTE.sky} />
      <Ball x={-45} radius={45} color={PALETTE.coral} />
      <Ball x={45} radius={45} color={PALETTE.coral} />
      <Ball y={40} radius={45} color={PALETTE.sky} />
    </CenteredFrame>
  );
}

function Nucleus({ visibleCount, nucleonRadius }: { visibleCount: number; nucleonRadius: number }): ReactElement {
  return (
    <CenteredFrame>
      <circle r={88 - nucleonRadius} fill={PALETTE.purple} />
      {createRange(visibleCount)
        .reverse()
        .map((index) => (
          <Ball
            key={index}
            {...getPolarPoint(
              (90 - nucleonRadius) * Math.sin((Math.sqrt(index / visibleCount) * Math.PI) / 2),
              index * 137.5,
            )}
            radius={nucleonRadius}
            color={index % 2 === 0 ? PALETTE.coral : PALETTE.sky}
          />
        ))}
    </CenteredFrame>
  );
}

export function CarbonNucleus(): ReactElement {
  return <Nucleus visibleCount={12} nucleonRadius={29} />;
}

export function UraniumNucleus(): ReactElement {
  return <Nucleus visibleCount={110} nucleonRadius={12} />;
}

function Atom({ color, orbiterCount }: { color: string; orbiterCount: number }): ReactElement {
  return (
    <CenteredFrame>
      {[90, 74, 56, 38, 22].map((radius) => (
        <circle key={radius} r={radius} fill={mixColors(color, PALETTE.navy, radius / 125)} />
      ))}
      <Specks count={90} radius={86} speckRadius={1.6} color={lightenColor(color, 0.5)} />
      <Sparkle x={0} y={0} radius={9} />
      <RadialCopies count={orbiterCount}>
        <path d="M-33-56A65 65 0 0 1 46-46" fill="none" stroke={PALETTE.white} strokeOpacity={0.45} strokeWidth={4} />
        <Ball x={46} y={-46} radius={7} color={PALETTE.gold} />
      </RadialCopies>
    </CenteredFrame>
  );
}

export function MuonicAtom(): ReactElement {
  return <Atom color={PALETTE.green} orbiterCount={1} />;
}

export function HeliumAtom(): ReactElement {
  return <Atom color={PALETTE.pink} orbiterCount={2} />;
}

export function HydrogenAtom(): ReactElement {
  return <Atom color={PALETTE.sky} orbiterCount={1} />;
}
