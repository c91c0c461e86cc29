import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Bush } from '../../parts/scenery/plants';
import { Mountains, Sea } from '../../parts/scenery/terrain';

export function EveningStar(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#171B5D', '#3E2F9A', '#C85BA5', '#FFB062', '#FFB062']} />
      <Starfield seed={71} starCount={26} height={190} />
      <Glow x={290} y={330} radius={150} color={PALETTE.gold} />
      <Glow x={276} y={178} radius={64} color={PALETTE.cream} />
      <Sparkle x={276} y={178} radius={22} />
      <circle cx={276} cy={178} r={7} fill={PALETTE.white} />
      <path d="M300 262h70M326 274h60M20 232h60" fill="none" stroke="#FFB5B0" strokeWidth={7} opacity={0.5} />
      <Mountains y={330} height={52} peakCount={5} seed={5} hasSnow={false} color="#633C96" />
      <Sea y={330} depth={110} color="#9A55AE" />
      <path
        d="M268 342h16M262 354h28M270 366h14M266 380h20"
        fill="none"
        stroke={PALETTE.cream}
        strokeWidth={2.5}
        opacity={0.8}
      />
      <path d="M0 372Q130 362 210 404T400 432V440H0Z" fill="#26206B" />
      <Person
        x={76}
        y={404}
        scale={1.15}
        age="adult"
        isFromBehind
        hairStyle="bun"
        skinTone="brown"
        clothingColor={PALETTE.sky}
      />
      <Person x={138} y={410} scale={1.2} pose="point" isFromBehind skinTone="brown" clothingColor={PALETTE.gold} />
      <Bush x={16} y={436} scale={1.3} color="#2F4C8C" />
    </SceneFrame>
  );
}
