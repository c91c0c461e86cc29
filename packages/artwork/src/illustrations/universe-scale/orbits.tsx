import type { ReactElement } from 'react';
import { Comet } from '../../parts/bodies/Comet';
import { getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { Specks } from './parts/Specks';

function SunMarker({ x = 0 }: { x?: number }): ReactElement {
  return <Sparkle x={x} y={0} radius={7} color={PALETTE.gold} />;
}

function Orbit({
  radius,
  minorRadius = radius,
  color,
}: {
  radius: number;
  minorRadius?: number;
  color: string;
}): ReactElement {
  return <ellipse rx={radius} ry={minorRadius} fill={color} fillOpacity={0.12} stroke={color} strokeWidth={1.8} />;
}

export function EarthOrbit(): ReactElement {
  return (
    <CenteredFrame>
      <Orbit radius={90} color={PALETTE.sky} />
      <Orbit radius={65} color={PALETTE.violet} />
      <Orbit radius={35} color={PALETTE.violet} />
      <SunMarker />
      <Ball {...getPolarPoint(35, 60)} radius={4} color={PALETTE.midMetal} />
      <Ball {...getPolarPoint(65, 170)} radius={6} color={PALETTE.cream} />
      <Ball {...getPolarPoint(90, -45)} radius={7} color={PALETTE.sky} />
    </CenteredFrame>
  );
}

export function HalleyOrbit(): ReactElement {
  return (
    <CenteredFrame>
      <Orbit radius={90} minorRadius={23} color={PALETTE.cyan} />
      <SunMarker x={-87} />
      <Comet x={-46} y={-20} radius={6} tailLength={46} tailAngle={-26} />
    </CenteredFrame>
  );
}

/** Neptune's orbit of 30 AU inside the belt's outer edge at 50 AU. */
export function KuiperBelt(): ReactElement {
  return (
    <CenteredFrame>
      <circle r={73} fill="none" stroke={PALETTE.sky} strokeOpacity={0.26} strokeWidth={34} />
      <Specks count={300} radius={89} innerRadius={58} speckRadius={1.9} color="#CDEFFF" />
      {[54, 35, 17, 9].map((radius) => (
        <Orbit key={radius} radius={radius} color={PALETTE.violet} />
      ))}
      <SunMarker />
      <Ball {...getPolarPoint(54, 140)} radius={5} color={PALETTE.blue} />
      <Ball {...getPolarPoint(35, 20)} radius={5} color={PALETTE.cyan} />
      <Ball {...getPolarPoint(70, -50)} radius={4} color={PALETTE.orange} />
    </CenteredFrame>
  );
}

export function SednaOrbit(): ReactElement {
  return (
    <CenteredFrame>
      <Orbit radius={90} minorRadius={47} color={PALETTE.coral} />
      <SunMarker x={-76} />
      <Ball x={-84} y={-17} radius={7} color={PALETTE.coral} />
    </CenteredFrame>
  );
}

export function OortCloud(): ReactElement {
  return (
    <CenteredFrame>
      <circle r={90} fill={PALETTE.sky} fillOpacity={0.14} />
      <circle r={72} fill="none" stroke={PALETTE.sky} strokeOpacity={0.16} strokeWidth={36} />
      <Specks count={380} radius={89} innerRadius={54} speckRadius={1.6} color="#CDEFFF" />
      <Specks count={80} radius={54} innerRadius={12} speckRadius={1.2} color={PALETTE.sky} />
      <SunMarker />
    </CenteredFrame>
  );
}

export function RadioBubble(): ReactElement {
  return (
    <CenteredFrame>
      {[90, 70, 50, 30].map((radius) => (
        <Orbit key={radius} radius={radius} color={PALETTE.green} />
      ))}
      <Specks count={60} radius={86} innerRadius={12} speckRadius={1.8} color={PALETTE.cream} />
      <SunMarker />
    </CenteredFrame>
  );
}
