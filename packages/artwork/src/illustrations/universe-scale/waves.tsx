import type { ReactElement } from 'react';
import { createRange } from '../../parts/core/geometry';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { lightenColor } from '../../parts/scenery/colors';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { MirroredPair } from '../../parts/core/MirroredPair';

const WAVELENGTH = 90;

/** Two wavelengths, with crests at x = ±45. */
function Wave({ color, amplitude }: { color: string; amplitude: number }): ReactElement {
  const getY = (x: number): number => amplitude * Math.cos((2 * Math.PI * x) / WAVELENGTH);
  const curve = `M${createRange(2 * WAVELENGTH + 1)
    .map((index) => `${index - WAVELENGTH} ${getY(index).toFixed(2)}`)
    .join(' ')}`;
  const fieldLines = createRange(25).map((index) => `M${index * 7.5 - WAVELENGTH} 0V${getY(index * 7.5).toFixed(2)}`);
  return (
    <CenteredFrame>
      <g fill="none" stroke={color}>
        <path d={fieldLines.join('')} strokeWidth={2} strokeOpacity={0.5} />
        <path d={curve} strokeWidth={17} strokeOpacity={0.2} />
        <path d={curve} strokeWidth={8} />
        <path d={curve} strokeWidth={2.4} stroke={lightenColor(color, 0.7)} />
      </g>
      <MirroredPair>
        <Sparkle x={WAVELENGTH / 2} y={-amplitude} radius={14} />
      </MirroredPair>
    </CenteredFrame>
  );
}

export function StormGammaRay(): ReactElement {
  return <Wave color={PALETTE.pink} amplitude={60} />;
}

export function BananaGammaRay(): ReactElement {
  return <Wave color={PALETTE.gold} amplitude={48} />;
}

export function XRay(): ReactElement {
  return <Wave color={PALETTE.cyan} amplitude={42} />;
}

export function GreenLight(): ReactElement {
  return <Wave color={PALETTE.green} amplitude={34} />;
}

/** The ripples are 60 units apart. */
export function ElectronWave(): ReactElement {
  return (
    <CenteredFrame>
      <Gradient colors={[PALETTE.shadow, PALETTE.coral, PALETTE.shadow, PALETTE.coral]} direction="radial">
        <circle r={90} />
      </Gradient>
      {[30, 90].map((radius) => (
        <g key={radius} fill="none" stroke={PALETTE.orange}>
          <circle r={radius} strokeWidth={7} />
          <circle r={radius} strokeWidth={2} stroke={PALETTE.cream} />
        </g>
      ))}
      <Ball radius={7} color={PALETTE.gold} />
    </CenteredFrame>
  );
}
