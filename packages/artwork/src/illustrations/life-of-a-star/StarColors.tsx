import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Interior } from '../../parts/scenery/Interior';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function StarWindow(): ReactElement {
  return (
    <g>
      <rect x={20} y={116} width={360} height={138} rx={26} fill={PALETTE.navy} stroke="#C9805A" strokeWidth={8} />
      <Group x={34} y={126}>
        <Starfield seed={23} width={332} height={118} starCount={36} />
      </Group>
      <Star x={68} y={182} radius={16} color="#FF5548" />
      <Star x={138} y={180} radius={22} color={PALETTE.gold} />
      <Star x={218} y={178} radius={27} color="#E7E9FF" />
      <Star x={316} y={174} radius={37} color="#4CA8FF" />
    </g>
  );
}

function Anvil(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-42 0-36-36H42L48 0Z" color="#9A5C42" depth={10} />
      <ShadedShape path="M-62-86H92Q76-60 30-60 14-48 40-34H-36Q-10-50-28-62H-62Z" color="#7780C4" depth={6} />
    </Group>
  );
}

function HotIron(): ReactElement {
  return (
    <g>
      <Glow x={268} y={330} radius={80} color={PALETTE.orange} />
      <Gradient colors={['#A82A3A', '#F0453A', PALETTE.orange, PALETTE.gold, PALETTE.white]} direction="horizontal">
        <rect x={176} y={326} width={140} height={13} rx={6} />
      </Gradient>
      <path
        fill="none"
        d="M128 326 166 336Q178 346 188 339M128 338 166 329Q178 318 188 326"
        stroke={PALETTE.metal}
        strokeWidth={3.5}
      />
      <rect x={116} y={322} width={26} height={19} rx={8} fill={PALETTE.gold} />
      {createRange(9).map((index) => {
        const { x, y } = getPolarPoint(32 + (index % 3) * 12, 205 + index * 19);
        return <Sparkle key={index} x={298 + x} y={330 + y} radius={3 + (index % 3)} color={PALETTE.gold} />;
      })}
    </g>
  );
}

export function StarColors(): ReactElement {
  return (
    <SceneFrame>
      <Interior wallColors={['#3A1A55', '#8C3A52']} floorColor="#70405C" floorY={396} />
      <StarWindow />
      <Anvil x={250} y={425} />
      <HotIron />
      <Person
        x={78}
        y={430}
        scale={1.14}
        age="adult"
        pose="hold"
        hairStyle="bun"
        skinTone="brown"
        hasGlasses
        clothingColor={PALETTE.green}
      />
    </SceneFrame>
  );
}
