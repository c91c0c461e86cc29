import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

const MOONS = [
  { x: 40, y: 288, radius: 25 },
  { x: 68, y: 226, radius: 27 },
  { x: 122, y: 178, radius: 30 },
  { x: 200, y: 160, radius: 38 },
  { x: 278, y: 178, radius: 30 },
  { x: 332, y: 226, radius: 27 },
  { x: 360, y: 288, radius: 25 },
];

export function MonthOfShapes(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#11134A', '#1B1A62', '#22307F', '#2FA3B0']} />
      <Starfield seed={43} height={340} />
      {MOONS.map((moon, index) => (
        <Moon key={moon.x} {...moon} phase={(index + 1) / 8} />
      ))}
      <Mountains y={384} height={70} seed={3} peakCount={5} color="#39529E" />
      <Hills y={398} height={22} seed={4} color="#1B6A78" />
      <Glow x={236} y={376} radius={110} color={PALETTE.gold} opacity={0.5} />
      <Tent x={240} y={408} scale={1.1} isLit />
      <Person
        x={138}
        y={424}
        scale={1.05}
        pose="point"
        hairStyle="hijab"
        accessoryColor={PALETTE.pink}
        outfit="winter-coat"
        clothingColor={PALETTE.violet}
      />
      <Pine x={26} y={438} scale={0.95} color="#16787A" />
      <Pine x={68} y={426} scale={0.6} color="#16787A" />
      <Pine x={366} y={436} scale={0.9} color="#16787A" />
    </SceneFrame>
  );
}
