import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Arrow } from '../../parts/diagram/Arrow';
import { Interior } from '../../parts/scenery/Interior';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function GalaxyGroup({ spacing }: { spacing: number }): ReactElement {
  return (
    <g>
      {[PALETTE.sky, PALETTE.pink, PALETTE.violet, PALETTE.orange, PALETTE.green].map((color, index) => (
        <SpiralGalaxy
          key={color}
          {...getPolarPoint(spacing, index * 72 - 10)}
          radius={16}
          color={color}
          tilt={index * 50}
          inclination={30}
        />
      ))}
    </g>
  );
}

function FilmStrip(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-220} y={-68} width={440} height={136} fill="#120C38" />
      <path
        d="M-220-58H220M-220 58H220"
        stroke={PALETTE.cream}
        strokeWidth={8}
        strokeDasharray="10 10"
        strokeLinecap="butt"
      />
      <rect x={-190} y={-48} width={120} height={96} rx={8} fill={PALETTE.indigo} />
      <Group x={-130}>
        <GalaxyGroup spacing={37} />
      </Group>
      <rect x={-60} y={-48} width={120} height={96} rx={8} fill="#55258C" />
      <GalaxyGroup spacing={18} />
      <Gradient colors={[PALETTE.cream, PALETTE.gold, PALETTE.orange]} direction="diagonal">
        <rect x={70} y={-48} width={120} height={96} rx={8} />
      </Gradient>
      <Group x={74} y={-44}>
        <Starfield seed={70} width={112} height={88} starCount={120} />
      </Group>
    </Group>
  );
}

function Projector(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-40-24 0M0-40 24 0M0-40V0" stroke={PALETTE.navy} strokeWidth={5} />
      {[-20, 20].map((x) => (
        <g key={x}>
          <circle cx={x} cy={-92} r={20} fill={PALETTE.lightMetal} />
          <circle cx={x} cy={-92} r={11} fill="none" stroke={PALETTE.indigo} strokeWidth={8} strokeDasharray="0 13.8" />
        </g>
      ))}
      <ShadedShape path="M-34-74H36V-38H-34V-48L-52-42V-70L-34-64Z" color={PALETTE.coral} />
      <path d="M0-64V-48L-13-56ZM15-64V-48L2-56Z" fill={PALETTE.white} />
    </Group>
  );
}

export function RewindMovie(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#16608C', '#45B8B0']} floorColor="#C9805A" floorY={388} />
      <FilmStrip x={200} y={186} rotation={-5} />
      <Projector x={326} y={426} />
      <Arrow from={{ x: 150, y: 312 }} to={{ x: 260, y: 302 }} color={PALETTE.gold} width={6} />
      <Person
        x={66}
        y={436}
        age="adult"
        outfit="robe"
        clothingColor="#2C2A55"
        accessoryColor={PALETTE.white}
        skinTone="light"
        hasGlasses
        pose="point"
      />
    </SceneFrame>
  );
}
