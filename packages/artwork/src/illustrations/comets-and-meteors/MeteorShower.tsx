import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { LightStreak } from './parts/LightStreak';

const RADIANT = { x: 230, y: 140 };
const METEORS = [
  { angle: 20, distance: 140 },
  { angle: 52, distance: 180 },
  { angle: 84, distance: 120 },
  { angle: 112, distance: 160 },
  { angle: 142, distance: 190 },
  { angle: 160, distance: 110 },
  { angle: 176, distance: 190 },
];

export function MeteorShower(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#090B2B', '#1B2478', '#3F6FC0']} />
      <Starfield seed={617} height={340} starCount={170} />
      {METEORS.map(({ angle, distance }) => (
        <Group key={angle} {...RADIANT} rotation={angle}>
          <LightStreak x={distance} length={distance * 0.62} />
        </Group>
      ))}
      <Mountains y={372} height={66} color="#35408F" />
      <Hills y={392} height={20} color="#175A6B" />
      <Pine x={22} y={392} color="#124A60" />
      <Pine x={380} y={390} scale={0.85} color="#124A60" />
      <Tent x={312} y={408} isLit />
      <path d="M50 402H214L236 430H28Z" fill="#B0457A" />
      <path d="M44 412H220M36 422H228" fill="none" stroke={PALETTE.pink} strokeWidth={2} />
      <Person
        x={78}
        y={416}
        scale={1.05}
        age="adult"
        pose="sit"
        outfit="winter-coat"
        hairStyle="long"
        clothingColor={PALETTE.violet}
      />
      <Person x={186} y={420} scale={1.05} pose="point" outfit="winter-coat" hairStyle="beanie" expression="wonder" />
    </SceneFrame>
  );
}
