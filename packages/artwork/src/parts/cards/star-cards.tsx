import type { ReactElement } from 'react';
import { getBlobPath } from '../bodies/shapes';
import { Mottling } from '../bodies/surface';
import { createRange, getPolarPoint } from '../core/geometry';
import { Group } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { Sphere } from '../core/Sphere';
import { Nebula } from '../deep-sky/Nebula';
import { Star } from '../deep-sky/Star';
import { OrbitPath } from '../diagram/OrbitPath';
import { Tent } from '../scenery/buildings';
import { Palm } from '../scenery/plants';
import { Sea } from '../scenery/terrain';
import { Backdrop } from './Backdrop';
import type { CardArt } from './card-art';
import { NightHills } from './landscapes';

type ChartStar = [x: number, y: number, radius: number, color?: string];

const ORION_STARS: ChartStar[] = [
  [56, 58, 9, '#FF7A55'],
  [128, 68, 6],
  [104, 32, 4],
  [86, 132, 5],
  [100, 125, 5],
  [113, 116, 5],
  [70, 200, 5.5],
  [148, 188, 9],
];
const SOUTHERN_CROSS_STARS: ChartStar[] = [
  [96, 32, 8, '#FF8A66'],
  [108, 172, 10],
  [48, 98, 9],
  [148, 78, 6.5],
  [130, 120, 3.5, PALETTE.gold],
];
const PLEIADES_STARS: ChartStar[] = [
  [84, 126, 10],
  [28, 134, 8],
  [27, 113, 4.5],
  [118, 150, 7.5],
  [168, 124, 8],
  [136, 90, 8],
  [160, 68, 6.5],
  [176, 97, 3.5],
  [134, 58, 3.5],
];

function StarChart({ stars, linePath }: { stars: ChartStar[]; linePath?: string }): ReactElement {
  return (
    <g>
      {linePath && <path d={linePath} fill="none" stroke="#9FC4FF" strokeWidth={1.8} strokeOpacity={0.8} />}
      {stars.map(([x, y, radius, color = '#A8DCFF']) => (
        <Star key={`${x},${y}`} x={x} y={y} radius={radius} color={color} glowScale={2.8} hasSpikes />
      ))}
    </g>
  );
}

function StarTrails(): ReactElement {
  return (
    <g transform="translate(100 96)" fill="none" strokeWidth={1.4} strokeOpacity={0.6}>
      {createRange(13).map((index) => (
        <circle
          key={index}
          r={38 + index * 9}
          transform={`rotate(${index * 67})`}
          stroke={index % 3 === 0 ? '#FFE6A8' : '#9FC4FF'}
          strokeDasharray={`${22 + index * 5} ${18 + index * 4}`}
        />
      ))}
    </g>
  );
}

const TRAPPIST_PLANETS = [
  { angle: 200, color: '#E88A66' },
  { angle: 20, color: '#E8B87A' },
  { angle: 110, color: '#C9A2B8' },
  { angle: 290, color: '#6FB8D9' },
  { angle: 160, color: '#8FCFC4' },
  { angle: 62, color: '#A8B8E8' },
  { angle: 244, color: '#E4E8FA' },
];

function TrappistSystem(): ReactElement {
  return (
    <Group x={100} y={120}>
      <Star radius={24} color="#FF6A47" />
      {TRAPPIST_PLANETS.map(({ angle }, index) => (
        <OrbitPath key={angle} radius={42 + index * 8.5} color="#FFB8A8" width={1} opacity={0.4} />
      ))}
      {TRAPPIST_PLANETS.map(({ angle, color }, index) => (
        <Sphere
          key={angle}
          {...getPolarPoint(42 + index * 8.5, angle)}
          radius={11}
          color={color}
          lightAngle={angle + 180}
        >
          <Mottling seed={index} count={7} maxRadius={36} color={PALETTE.white} opacity={0.3} />
        </Sphere>
      ))}
    </Group>
  );
}

function FlaringRedDwarf(): ReactElement {
  return (
    <Group x={92} y={112}>
      <Star radius={52} color="#FF4F47" />
      <Glow x={36} y={-37} radius={46} color={PALETTE.gold} opacity={1} />
      <Sparkle x={36} y={-37} radius={30} color={PALETTE.cream} />
      <Sphere x={62} y={84} radius={17} color="#C49A8F" lightAngle={234}>
        <Mottling seed={3} count={9} maxRadius={30} color="#8F6470" />
      </Sphere>
    </Group>
  );
}

function RedSupergiant(): ReactElement {
  return (
    <Group x={100} y={120} scale={0.8}>
      <Glow radius={170} color={PALETTE.coral} opacity={1} />
      <path
        d={getBlobPath({ seed: 4, radius: 112, roughness: 0.2, pointCount: 22 })}
        fill="#E0383F"
        fillOpacity={0.7}
      />
      <Star radius={98} color="#FF5A2E" glowScale={1.2} />
      <Group scale={0.84}>
        <Mottling seed={6} count={10} maxRadius={30} color="#FFC46B" opacity={0.45} />
      </Group>
    </Group>
  );
}

export const STAR_CARDS = {
  sirius: {
    background: <Backdrop tone="azure" motif="rays" seed={29} />,
    subject: (
      <>
        <Star x={100} y={114} radius={34} color="#B5DEFF" glowScale={2.8} hasSpikes />
        <Star x={156} y={186} radius={5} color={PALETTE.white} glowScale={3} hasSpikes />
      </>
    ),
  },
  betelgeuse: { background: <Backdrop tone="wine" motif="clouds" seed={30} />, subject: <RedSupergiant /> },
  polaris: {
    background: (
      <Backdrop tone="midnight" seed={31}>
        <StarTrails />
      </Backdrop>
    ),
    subject: <Star x={100} y={96} radius={19} color="#FFE9A8" glowScale={3.4} hasSpikes />,
    foreground: (
      <NightHills seed={5}>
        <Tent x={104} y={232} scale={0.46} isLit />
      </NightHills>
    ),
  },
  proximaCentauri: { background: <Backdrop tone="violet" motif="ripples" seed={32} />, subject: <FlaringRedDwarf /> },
  trappist1: { background: <Backdrop tone="wine" seed={33} />, subject: <TrappistSystem /> },
  pleiades: {
    background: (
      <Backdrop tone="midnight" motif="streaks" seed={34}>
        {PLEIADES_STARS.map(([x, y, radius]) => (
          <Glow key={x} x={x} y={y} radius={radius * 8} color="#3F8DFF" opacity={0.6} />
        ))}
      </Backdrop>
    ),
    subject: <StarChart stars={PLEIADES_STARS} />,
  },
  orion: {
    background: (
      <Backdrop tone="violet" motif="clouds" seed={35}>
        <Nebula x={103} y={160} radius={14} />
      </Backdrop>
    ),
    subject: (
      <StarChart
        stars={ORION_STARS}
        linePath="M56 58 104 32 128 68 113 116 148 188 70 200 86 132ZM86 132 100 125 113 116"
      />
    ),
  },
  southernCross: {
    background: <Backdrop tone="teal" motif="clouds" seed={36} />,
    subject: <StarChart stars={SOUTHERN_CROSS_STARS} linePath="M96 32 108 172M48 98 148 78" />,
    foreground: (
      <>
        <Sea y={210} width={200} depth={30} color="#17539E" />
        <ellipse cx={20} cy={240} rx={60} ry={16} fill="#C9A88A" />
        <Palm x={26} y={232} scale={0.6} color="#1C9480" />
      </>
    ),
  },
} satisfies Record<string, CardArt>;
