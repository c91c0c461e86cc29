import type { ReactElement } from 'react';
import { Saturn } from '../../parts/bodies/Saturn';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { Cactus } from '../../parts/scenery/Cactus';
import { Telescope } from '../../parts/scenery/instruments';
import { Hills, Rock } from '../../parts/scenery/terrain';

export function StarParty(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#12124A', '#43258A', '#E0709A', '#FFB070']} />
      <Starfield seed={517} height={250} />
      <path d="M0 400V320H30L42 296H96L110 346H250L268 312H330L340 336H400V400Z" fill="#8A4590" />
      <Hills y={388} height={22} color="#663580" />
      <Cactus x={356} y={396} />
      <Hills y={428} height={22} seed={5} color="#40246B" />
      <Inset x={290} y={192} radius={80}>
        <Saturn radius={32} />
      </Inset>
      <Telescope x={204} y={420} scale={1.5} elevation={42} />
      <Person
        x={52}
        y={424}
        scale={1.4}
        age="adult"
        pose="point"
        hairStyle="hijab"
        outfit="robe"
        skinTone="brown"
        clothingColor={PALETTE.blue}
        accessoryColor={PALETTE.pink}
      />
      <Person
        x={128}
        y={426}
        scale={1.25}
        pose="hold"
        expression="wonder"
        skinTone="brown"
        clothingColor={PALETTE.green}
      />
      <Rock x={296} y={428} scale={0.8} color="#7A4A9E" />
    </SceneFrame>
  );
}
