import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { Tycho } from '../../parts/characters/Tycho';
import { Frame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Palm } from '../../parts/scenery/plants';
import { Sea } from '../../parts/scenery/terrain';

function LaunchComplex(): ReactElement {
  return (
    <g>
      <Gradient colors={['#FFF3D600', '#FFF3D670']}>
        <path d="M232 203 262 10H322Z" />
        <path d="M346 203 254 10H314Z" />
      </Gradient>
      <path d="M168 240Q186 203 232 201H400V240Z" fill="#3B2A8C" />
      <LaunchTower x={256} y={206} scale={0.92} levelCount={8} armLength={20} color="#33237F" />
      <path d="M362 203V176M376 203V176M362 198 376 184" stroke="#33237F" strokeWidth={2.4} />
      <circle cx={369} cy={171} r={12} fill={PALETTE.metal} />
      <circle cx={367} cy={169} r={9} fill={PALETTE.lightMetal} />
      <path d="M226 220 240 204H326L340 220Z" fill={PALETTE.darkMetal} />
      <path d="M240 205H326" stroke={PALETTE.metal} strokeWidth={3} />
      <path d="M276 220V215a12 6 0 0 1 24 0V220Z" fill={PALETTE.deepShadow} />
      {[232, 346].map((x) => (
        <circle key={x} cx={x} cy={203} r={3} fill={PALETTE.cream} />
      ))}
    </g>
  );
}

function Spectators(): ReactElement {
  return (
    <g>
      <Palm x={22} y={218} scale={1.05} color="#1E8F86" trunkColor="#5A3A8C" />
      <Gradient colors={['#2FA58A', '#1D5F7A']}>
        <path d="M0 204Q96 192 206 240H0Z" />
      </Gradient>
      <Person x={72} y={222} scale={0.72} pose="cheer" skinTone="tan" hairStyle="cap" clothingColor={PALETTE.sky} />
      <Person
        x={122}
        y={230}
        scale={0.74}
        pose="point"
        skinTone="dark"
        hairStyle="puffs"
        clothingColor={PALETTE.gold}
      />
      <Tycho x={172} y={112} scale={0.26} rotation={10} pose="cheer" />
      <Bush x={20} y={244} scale={0.9} color="#1A6B78" />
    </g>
  );
}

/** An empty launch pad. The app stands a rocket on it, with its base at (288, 204). */
export function Pad(): ReactElement {
  return (
    <Frame width={400} height={240}>
      <Sky height={196} colors={['#3F35B5', '#7A4FD8', '#D96BB8', '#FFB070']} />
      <Starfield seed={12} height={90} starCount={34} />
      <Glow x={176} y={190} radius={130} color={PALETTE.gold} opacity={0.7} />
      <circle cx={176} cy={190} r={24} fill="#FFE9A8" />
      <Cloud x={104} y={78} scale={0.62} color="#E9A6E0" />
      <Cloud x={366} y={112} scale={0.56} color="#FFC2D6" />
      <Sea y={188} depth={52} color="#5A62D8" />
      <LaunchComplex />
      <Spectators />
    </Frame>
  );
}
