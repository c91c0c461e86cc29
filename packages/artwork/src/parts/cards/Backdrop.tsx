import type { ReactElement, ReactNode } from 'react';
import { getBlobPath, scatterPoints } from '../bodies/shapes';
import { createRange } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky, Starfield } from '../core/sky';
import { CARD_SIZE } from './card-art';

type MotifProps = { seed: number };

function Rays({ seed }: MotifProps): ReactElement {
  return (
    <Group x={100} y={120} rotation={seed * 7}>
      {createRange(14).map((index) => (
        <path key={index} d="M0 0 170-19V19Z" transform={`rotate(${(index * 360) / 14})`} />
      ))}
    </Group>
  );
}

function Ripples(): ReactElement {
  return (
    <g>
      {[92, 112, 134].map((radius) => (
        <circle key={radius} cx={100} cy={120} r={radius} />
      ))}
    </g>
  );
}

function GasClouds({ seed }: MotifProps): ReactElement {
  const upperX = (seed % 2) * CARD_SIZE.width;
  return (
    <g>
      {[130, 96, 60].map((radius) => (
        <g key={radius}>
          <path
            d={getBlobPath({
              seed: seed + radius,
              x: upperX,
              y: 10,
              radius: radius * 0.8,
              pointCount: 24,
              roughness: 0.35,
            })}
          />
          <path
            d={getBlobPath({
              seed: seed - radius,
              x: CARD_SIZE.width - upperX,
              y: 236,
              radius,
              pointCount: 24,
              roughness: 0.35,
            })}
          />
        </g>
      ))}
    </g>
  );
}

function Streaks({ seed }: MotifProps): ReactElement {
  return (
    <Group x={100} y={120} rotation={-32}>
      {scatterPoints(seed, 24, 140).map(({ x, y, weight }) => (
        <rect key={x} x={x - 40} y={y} width={50 + weight * 60} height={4 + weight * 12} rx={2 + weight * 6} />
      ))}
    </Group>
  );
}

const MOTIFS = { rays: Rays, ripples: Ripples, clouds: GasClouds, streaks: Streaks };

const TONES = {
  fire: { colors: ['#5A1560', '#E0474C'], accent: PALETTE.orange },
  wine: { colors: ['#22104A', '#7E1F57'], accent: PALETTE.coral },
  orchid: { colors: ['#2A1470', '#9A2F98'], accent: PALETTE.pink },
  violet: { colors: ['#17125C', '#4F2AB8'], accent: PALETTE.violet },
  azure: { colors: ['#0D1A66', '#1A5FD0'], accent: PALETTE.sky },
  teal: { colors: ['#0A1C52', '#0B7583'], accent: '#3DDCC8' },
  midnight: { colors: ['#090B2B', '#1C1A66'], accent: '#4F5BE0' },
};

type BackdropProps = MotifProps & { tone: keyof typeof TONES; motif?: keyof typeof MOTIFS; children?: ReactNode };

export function Backdrop({ tone, motif, seed, children }: BackdropProps): ReactElement {
  const { colors, accent } = TONES[tone];
  const Motif = motif && MOTIFS[motif];
  return (
    <g>
      <Sky {...CARD_SIZE} colors={colors} />
      <Glow x={100} y={120} radius={140} color={accent} opacity={0.3} />
      <g fill={accent} fillOpacity={0.12}>
        {Motif && <Motif seed={seed} />}
      </g>
      <Starfield {...CARD_SIZE} seed={seed} starCount={56} />
      {children}
    </g>
  );
}
