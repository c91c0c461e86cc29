import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { mixColors } from '../../parts/scenery/colors';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CenteredFrame } from './parts/CenteredFrame';
import { Specks } from './parts/Specks';

function Boundary({ color }: { color: string }): ReactElement {
  return (
    <Gradient colors={[mixColors(color, PALETTE.navy, 0.4), mixColors(color, PALETTE.navy, 0.8)]} direction="radial">
      <circle r={90} stroke={color} strokeWidth={1.2} />
    </Gradient>
  );
}

function GalaxyKnot({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  return (
    <Group x={x} y={y}>
      <Glow radius={radius} color="#FFD9A0" />
      <StarCluster radius={radius} seed={x} starCount={Math.round(radius * 2.4)} maxStarRadius={130 / radius} />
    </Group>
  );
}

export function LocalGroup(): ReactElement {
  return (
    <CenteredFrame>
      <Boundary color={PALETTE.blue} />
      <StarCluster radius={86} starCount={70} maxStarRadius={2.2} />
      <SpiralGalaxy x={-19} y={13} radius={15} armCount={4} hasBar />
      <SpiralGalaxy x={19} y={-12} radius={23} inclination={60} tilt={-40} color="#8F9BFF" />
      <SpiralGalaxy x={34} y={10} radius={8} color={PALETTE.sky} />
    </CenteredFrame>
  );
}

export function ComaCluster(): ReactElement {
  return (
    <CenteredFrame>
      <Boundary color="#B0509E" />
      <StarCluster radius={88} starCount={160} />
      {scatterPoints(3, 34, 78).map(({ x, y, weight }, index) => (
        <EllipticalGalaxy key={x} x={x} y={y} radius={index < 2 ? 17 : 4 + weight * 5} tilt={weight * 900} />
      ))}
    </CenteredFrame>
  );
}

export function VirgoSupercluster(): ReactElement {
  return (
    <CenteredFrame>
      <g transform="scale(1 0.66)">
        <Boundary color="#1F9AA8" />
      </g>
      <GalaxyKnot x={0} y={0} radius={32} />
      {scatterPoints(5, 18, 76).map(({ x, y, weight }) => (
        <GalaxyKnot key={x} x={x} y={y * 0.6} radius={7 + weight * 9} />
      ))}
    </CenteredFrame>
  );
}

export function BootesVoid(): ReactElement {
  return (
    <CenteredFrame>
      <circle r={84} fill="#07081F" stroke="#43289E" strokeWidth={24} />
      <Specks count={700} radius={94} innerRadius={73} speckRadius={1.4} color="#E6D5FF" />
      <Specks count={9} radius={60} speckRadius={1.4} color={PALETTE.cream} />
      {createRange(9).map((index) => (
        <GalaxyKnot key={index} {...getPolarPoint(84, index * 137.5)} radius={11} />
      ))}
    </CenteredFrame>
  );
}

export function Laniakea(): ReactElement {
  const outline =
    'M-90 10C-92-30-56-36-40-62-20-88 30-80 52-56 70-38 92-30 90 4 88 44 50 44 30 64 6 86-30 72-48 52-62 38-88 40-90 10Z';
  const flowLines = scatterPoints(2, 110, 92).map(({ x, y }) => `M${x} ${y}Q${x * 0.3 + 22} ${y * 0.5 - 16} -14 16`);
  return (
    <CenteredFrame>
      <ShadedShape path={outline} color="#54288F" depth={0}>
        <path d={flowLines.join('')} fill="none" stroke={PALETTE.gold} strokeOpacity={0.65} strokeWidth={0.7} />
        <Specks seed={2} count={110} radius={92} speckRadius={1.7} color={PALETTE.white} />
        <Glow x={-14} y={16} radius={34} color={PALETTE.cream} opacity={1} />
        <path d={outline} fill="none" stroke={PALETTE.orange} strokeWidth={3} />
      </ShadedShape>
    </CenteredFrame>
  );
}

export function SloanGreatWall(): ReactElement {
  const knots = createRange(15).map((index) => ({
    x: index * 10.5 - 73.5,
    y: 14 * Math.sin(index * 0.6) + 8 * Math.sin(index * 2.1),
  }));
  const spine = `M${knots.map(({ x, y }) => `${x} ${y}`).join(' ')}`;
  return (
    <CenteredFrame>
      <path d={spine} fill="none" stroke={PALETTE.purple} strokeOpacity={0.5} strokeWidth={34} />
      <path d={spine} fill="none" stroke="#A845B8" strokeWidth={20} />
      {knots.map((knot, index) => (
        <GalaxyKnot key={knot.x} {...knot} radius={11 + (index % 3) * 3} />
      ))}
    </CenteredFrame>
  );
}

/** Joins neighboring points of a disc. */
function Filaments({ nodeCount, radius }: { nodeCount: number; radius: number }): ReactElement {
  const nodes = scatterPoints(7, nodeCount, radius);
  const spacing = radius / Math.sqrt(nodeCount);
  const path = nodes
    .flatMap((node, index) =>
      nodes
        .slice(index + 1)
        .filter(({ x, y }) => Math.hypot(x - node.x, y - node.y) < spacing * 2.2)
        .map(({ x, y }) => `M${node.x} ${node.y} ${x} ${y}`),
    )
    .join('');
  return (
    <g>
      <path d={path} stroke={PALETTE.violet} strokeOpacity={0.35} strokeWidth={spacing * 0.5} />
      <path d={path} stroke="#E3A8FF" strokeOpacity={0.7} strokeWidth={spacing * 0.11} />
      <Specks seed={7} count={nodeCount} radius={radius} speckRadius={spacing * 0.22} color="#FFE6A8" />
    </g>
  );
}

export function CosmicWeb(): ReactElement {
  return (
    <CenteredFrame>
      <Boundary color={PALETTE.purple} />
      <Filaments nodeCount={230} radius={88} />
    </CenteredFrame>
  );
}

/** The rim stands for the cosmic microwave background. */
export function ObservableUniverse(): ReactElement {
  return (
    <CenteredFrame density={3.2}>
      <Gradient
        colors={[PALETTE.night, PALETTE.navy, PALETTE.deepShadow, PALETTE.shadow, '#8A2F9E']}
        direction="radial"
      >
        <circle r={90} />
      </Gradient>
      <Filaments nodeCount={900} radius={86} />
      <circle r={85} fill="none" stroke={PALETTE.coral} strokeOpacity={0.5} strokeWidth={8} />
      <circle r={87.5} fill="none" stroke={PALETTE.orange} strokeWidth={5} />
      <Specks count={1800} radius={89} innerRadius={86} speckRadius={1.2} color={PALETTE.gold} />
    </CenteredFrame>
  );
}
