import type { ReactElement, ReactNode } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Clip, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { Interior } from '../../parts/scenery/Interior';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function Painting({ x, children }: { x: number; children: ReactNode }): ReactElement {
  return (
    <g>
      <Group x={x} y={210}>
        <Gradient colors={['#FFF3D699', '#FFF3D600']}>
          <path d="M-12-90H12L70 60H-70Z" />
        </Gradient>
        <path d="M-15-88A15 13 0 0 1 15-88Z" fill={PALETTE.gold} />
        <rect x={-54} y={-60} width={116} height={136} rx={8} fill={PALETTE.shadow} opacity={0.3} />
        <rect
          x={-55}
          y={-64}
          width={110}
          height={132}
          rx={6}
          fill={PALETTE.night}
          stroke={PALETTE.gold}
          strokeWidth={7}
        />
        <Group x={-48} y={-58}>
          <Starfield seed={x} width={96} height={120} starCount={16} />
        </Group>
        <Clip shape={<rect x={-51} y={-60} width={102} height={124} />}>{children}</Clip>
      </Group>
    </g>
  );
}

function IrregularGalaxy(): ReactElement {
  return (
    <g>
      <Nebula x={-14} y={18} radius={28} seed={2} />
      <Nebula x={14} y={-6} radius={24} seed={5} />
      <Nebula x={-2} y={-32} radius={15} seed={7} />
      <StarCluster x={20} y={26} radius={22} starCount={40} maxStarRadius={6} />
      <StarCluster radius={46} starCount={90} maxStarRadius={3} />
    </g>
  );
}

export function GalaxyGallery(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#8C2F6B', '#E06A80']} floorColor="#E8B07A" floorY={376} />
      <Painting x={72}>
        <SpiralGalaxy radius={54} color={PALETTE.sky} />
      </Painting>
      <Painting x={200}>
        <EllipticalGalaxy radius={56} tilt={-55} />
      </Painting>
      <Painting x={328}>
        <IrregularGalaxy />
      </Painting>
      <Person
        x={132}
        y={426}
        scale={1.1}
        pose="point"
        hairStyle="puffs"
        skinTone="dark"
        outfit="dress"
        clothingColor={PALETTE.green}
      />
      <Person x={268} y={428} scale={1.1} isFromBehind hairStyle="spiky" clothingColor={PALETTE.blue} />
      <Bush x={362} y={384} scale={0.9} />
      <ShadedShape path="M342 382H382L376 416H348Z" color={PALETTE.cream} />
    </SceneFrame>
  );
}
