import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';

export function SpotTheStation(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#2B1F85', '#8A3FA8', '#FF8F70', PALETTE.gold]} />
      <Starfield seed={31} height={240} starCount={60} />
      <DottedTrail path="M6 260Q110 150 268 164" color={PALETTE.cream} />
      <Star x={286} y={167} radius={8} color={PALETTE.cream} glowScale={6} />
      <Mountains y={384} seed={5} height={64} color="#6A359E" hasSnow={false} />
      <Pine x={356} y={408} scale={1.1} color="#25407A" />
      <Pine x={312} y={408} scale={0.7} color="#25407A" />
      <Hills y={416} seed={6} height={30} color={PALETTE.navy} />
      <Person
        x={104}
        y={420}
        scale={1.55}
        pose="wave"
        isFromBehind
        hairStyle="puffs"
        skinTone="dark"
        outfit="winter-coat"
        clothingColor={PALETTE.sky}
      />
      <Person
        x={206}
        y={422}
        scale={1.35}
        pose="point"
        isFromBehind
        hairStyle="beanie"
        outfit="winter-coat"
        clothingColor={PALETTE.coral}
      />
    </SceneFrame>
  );
}
