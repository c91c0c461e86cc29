import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { FINN } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { HandLamp } from '../../parts/everyday/HandLamp';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Hills } from '../../parts/scenery/terrain';
import { AuroraCurtain, OXYGEN_RED } from '../../parts/space-weather/AuroraCurtain';

function PowerPylon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M-26 0-6-150 0-166 6-150 26 0M-34-136H34M-40-108H40M-24-8 17-52-13-84 10-108M24-8-17-52 13-84-10-108M-34-136 0-152 34-136M-40-108 0-126 40-108"
        fill="none"
        stroke="#141040"
        strokeWidth={3.5}
      />
    </Group>
  );
}

function ElectricSpark(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow radius={36} color={PALETTE.gold} opacity={1} />
      <path d="M6-20-11 3H-1L-6 20 11-4H1Z" fill="#FFF8D0" />
    </Group>
  );
}

export function Blackout(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={56} tone="magenta" />
      <AuroraCurtain y={180} height={170} color={OXYGEN_RED} topColor={OXYGEN_RED} phase={2} />
      <AuroraCurtain y={256} height={150} topColor={OXYGEN_RED} phase={0.6} />
      <CitySkyline y={372} height={140} color="#262466" isLit={false} seed={3} />
      <Hills y={386} height={22} color="#8F9BE6" depth={54} seed={2} />
      <PowerPylon x={312} y={408} scale={1.3} />
      <path
        d="M0 236Q150 296 268 231M0 270Q140 326 260 268M356 231Q380 246 400 248M364 268Q384 280 400 282"
        fill="none"
        stroke="#FFD873"
        strokeWidth={1.8}
      />
      <ElectricSpark x={266} y={230} />
      <ElectricSpark x={160} y={264} scale={0.7} />
      <ElectricSpark x={364} y={268} scale={0.75} />
      <Glow x={110} y={380} radius={90} color={PALETTE.gold} opacity={0.4} />
      <Person
        x={52}
        y={426}
        age="adult"
        outfit="winter-coat"
        hairStyle="long"
        skinTone="light"
        clothingColor={PALETTE.sky}
        expression="wonder"
      />
      <Gradient colors={['#FFF3B0C0', '#FFF3B000']} direction="horizontal">
        <path d="M154 370 290 350V428L154 382Z" />
      </Gradient>
      <Person
        {...FINN}
        x={110}
        y={426}
        pose="hold"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.coral}
        expression="wonder"
      >
        <HandLamp x={16} scale={0.34} />
      </Person>
    </SceneFrame>
  );
}
