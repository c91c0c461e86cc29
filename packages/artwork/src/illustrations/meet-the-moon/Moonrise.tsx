import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Pine } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

export function Moonrise(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#171B5D', '#43309E', '#B25BB5', '#FF9E8A']} />
      <Starfield seed={31} height={260} starCount={60} />
      <Glow x={228} y={228} radius={200} color={PALETTE.cream} opacity={0.6} />
      <Moon x={228} y={228} radius={104} phase={0.5} />
      <Cloud x={350} y={262} scale={0.9} color="#B98AD9" />
      <Cloud x={70} y={196} scale={0.7} color="#7F62C9" />
      <Hills y={345} seed={2} color="#5543A8" height={34} />
      <House x={236} y={362} scale={0.5} color="#9C8BDD" roofColor="#372A85" isLit />
      <House x={292} y={356} scale={0.6} color="#B58BD6" roofColor="#4A2A85" isLit />
      <House x={350} y={368} scale={0.52} color="#8C94DF" roofColor="#372A85" isLit />
      <Pine x={386} y={368} scale={0.55} color="#2F3C8C" />
      <Pine x={200} y={366} scale={0.42} color="#2F3C8C" />
      <path d="M0 362Q110 340 220 388T400 412V440H0Z" fill="#232A72" />
      <Pine x={18} y={384} scale={1.3} color="#22577F" />
      <Person x={86} y={392} scale={1.05} isFromBehind hairStyle="puffs" skinTone="dark" clothingColor={PALETTE.gold} />
      <Person x={140} y={398} scale={1.2} pose="point" isFromBehind hairStyle="spiky" clothingColor={PALETTE.coral} />
      <Bush x={352} y={440} scale={1.3} color="#22577F" />
    </SceneFrame>
  );
}
