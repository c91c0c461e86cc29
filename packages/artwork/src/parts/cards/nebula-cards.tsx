import type { ReactElement } from 'react';
import { getBlobPath, getSmoothPath, scatterPoints } from '../bodies/shapes';
import { Mottling } from '../bodies/surface';
import { createRandom, createRange, getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { Clip, Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { Nebula } from '../deep-sky/Nebula';
import { Star } from '../deep-sky/Star';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';

const RING_NEBULA_SHELLS = ['#C92F5E', '#F0574A', '#FF9A3D', '#FFDD75', '#86E0B0', '#3FB4E6', '#2F7FE0'];

const HORSEHEAD_PATH =
  'M-8 240V210Q30 190 62 198 88 184 92 156 96 134 84 126 70 128 60 142 44 150 36 136 32 124 44 110 54 84 76 70L80 52 96 62Q140 52 152 98 160 130 150 160 148 188 172 190 188 186 200 194V240Z';

const PILLAR_PATHS = [
  'M146 240Q140 212 150 194 146 176 156 164 154 146 166 146 178 148 172 168 178 190 176 206 190 220 196 240Z',
  'M88 240Q102 200 102 172 112 150 110 124 106 104 116 98 118 84 126 86 132 88 130 98 142 108 132 126 138 150 130 176 140 210 152 240Z',
  'M6 240Q8 220 20 208 14 190 26 176 12 162 18 152 24 148 32 152 28 138 40 128 48 112 42 100 30 88 38 76 26 64 34 54 42 50 46 52 44 36 56 36 60 26 68 34 78 30 82 42 96 38 98 46 98 52 90 56 98 70 86 82 76 96 80 110 90 112 88 122 74 132 74 150 84 164 78 180 90 196 86 212 98 224 100 240Z',
];

function RingNebula(): ReactElement {
  return (
    <g transform="translate(100 120) rotate(28) scale(0.82 1)">
      <Glow radius={130} color={PALETTE.coral} />
      {RING_NEBULA_SHELLS.map((color, index) => (
        <path
          key={color}
          d={getBlobPath({ seed: index, radius: 94 - index * 9.5, roughness: 0.12, pointCount: 34 })}
          fill={color}
          fillOpacity={0.85}
          stroke={color}
          strokeOpacity={0.3}
          strokeWidth={8}
        />
      ))}
      <Group scale={0.86}>
        <Mottling seed={3} count={70} maxRadius={4} color={PALETTE.cream} opacity={0.25} />
      </Group>
      <Sparkle x={0} y={0} radius={10} />
    </g>
  );
}

function CrabNebula(): ReactElement {
  return (
    <g transform="translate(100 120) rotate(32) scale(0.8 1)">
      <Glow radius={140} color={PALETTE.coral} />
      {[100, 92, 84].map((radius) => (
        <path
          key={radius}
          d={getBlobPath({ seed: radius, radius, roughness: 0.3, pointCount: 44 })}
          fill="#FF5F4F"
          fillOpacity={0.36}
        />
      ))}
      <Nebula radius={92} seed={4} colors={['#5A4FE0', '#2FB0F0', '#A8F5E8']} />
      {scatterPoints(2, 24, 12).map(({ x, y, weight }, index) => (
        <Group key={index} x={x} y={y} rotation={index * 15} scale={0.74 + weight * 0.26} isMirrored={index % 2 === 0}>
          <path
            d="M30 2Q42-8 52 0T74-2 94 2M52 0Q58 12 72 14M74-2Q78-12 88-14"
            fill="none"
            stroke={index % 3 === 0 ? '#FFDD75' : '#FF9A55'}
            strokeWidth={1 + weight * 1.8}
          />
        </Group>
      ))}
    </g>
  );
}

const BUTTERFLY_LOBE_COLORS = ['#8A3FE0', '#D94FC0', '#FF5F8F', '#FF8A66', '#FFC46B', PALETTE.cream, PALETTE.white];

function getLobePath(seed: number, length: number): string {
  const random = createRandom(seed);
  const edge = createRange(17).map((index) => getPolarPoint(length * (0.66 + random() * 0.42), index * 5.5 - 44));
  return getSmoothPath([{ x: 0, y: 4 }, { x: 0, y: -4 }, ...edge]);
}

function ButterflyNebula(): ReactElement {
  return (
    <Group x={100} y={120} rotation={-38}>
      {[0, 180].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <Glow x={54} radius={74} color={PALETTE.pink} opacity={0.5} />
          {BUTTERFLY_LOBE_COLORS.map((color, index) => (
            <path key={color} d={getLobePath(rotation + index, 116 - index * 13)} fill={color} fillOpacity={0.45} />
          ))}
          <path
            d="M8-4Q36-24 70-46M10-1 84-26M10 1 86 14M8 4Q34 22 62 38"
            fill="none"
            stroke={PALETTE.cream}
            strokeOpacity={0.3}
            strokeWidth={0.8}
          />
        </Group>
      ))}
      <Glow radius={36} color={PALETTE.white} opacity={1} />
      <path d="M0-20Q-9 0 0 20-2 0 0-20Z" fill="#7A2F6B" />
    </Group>
  );
}

function DustCloud({ path, colors, rimColor }: { path: string; colors: string[]; rimColor: string }): ReactElement {
  return (
    <g>
      <path d={path} fill="none" stroke={rimColor} strokeOpacity={0.2} strokeWidth={12} />
      <Clip shape={<path d={path} />}>
        <path d={path} fill={rimColor} />
        <Gradient colors={colors}>
          <path d={path} transform="translate(1.5 4)" />
        </Gradient>
        <Group x={100} y={140} scale={1.05}>
          <Mottling seed={4} count={50} maxRadius={26} color={PALETTE.deepShadow} opacity={0.11} />
          <Mottling seed={9} count={30} maxRadius={20} color={rimColor} opacity={0.07} />
        </Group>
      </Clip>
    </g>
  );
}

export const NEBULA_CARDS = {
  orionNebula: {
    background: <Backdrop tone="midnight" motif="clouds" seed={37} />,
    subject: (
      <>
        <Nebula x={104} y={138} radius={100} seed={3} colors={['#8A3FE0', '#FF5F9E', '#FFB18A', '#B5F5F0']} />
        <Nebula x={56} y={52} radius={32} seed={5} colors={['#B04FD9', '#FF8FC0']} />
      </>
    ),
    foreground: (
      <path
        d="M18 104Q44 72 66 80 86 62 116 60 92 72 84 88 94 100 92 114 76 108 68 96 46 90 18 104Z"
        fill="#23135E"
        fillOpacity={0.75}
      />
    ),
  },
  ringNebula: { background: <Backdrop tone="midnight" motif="ripples" seed={38} />, subject: <RingNebula /> },
  crabNebula: { background: <Backdrop tone="midnight" motif="rays" seed={39} />, subject: <CrabNebula /> },
  butterflyNebula: { background: <Backdrop tone="midnight" motif="clouds" seed={40} />, subject: <ButterflyNebula /> },
  horseheadNebula: {
    background: (
      <Backdrop tone="orchid" motif="rays" seed={41}>
        <Glow x={100} y={160} radius={160} color="#FF5F8F" opacity={1} />
        <Star x={30} y={36} radius={6} color="#BFE3FF" glowScale={3.6} hasSpikes />
      </Backdrop>
    ),
    subject: <DustCloud path={HORSEHEAD_PATH} colors={['#5A2168', '#1B0F55']} rimColor="#FFB3CF" />,
  },
  eagleNebula: {
    background: (
      <Backdrop tone="teal" seed={42}>
        <Nebula x={112} y={84} radius={160} seed={2} colors={['#2359B8', '#1FA6A8', '#8FE0C0']} />
      </Backdrop>
    ),
    subject: PILLAR_PATHS.map((path) => (
      <DustCloud key={path} path={path} colors={['#E08A3F', '#9E4442', '#45205E']} rimColor="#FFE0A0" />
    )),
    foreground: (
      <>
        <Sparkle x={70} y={112} radius={9} color="#FFC2DD" />
        <Sparkle x={118} y={196} radius={7} color={PALETTE.pink} />
      </>
    ),
  },
} satisfies Record<string, CardArt>;
