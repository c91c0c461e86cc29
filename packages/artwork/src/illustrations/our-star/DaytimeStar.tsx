import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { FINN } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { BirdFlock, DaytimeSun } from '../../parts/scenery/daylight';
import { GardenFlower } from '../../parts/scenery/GardenFlower';
import { Pine, Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

const DAYLIGHT_BANDS = [
  { radius: 232, color: '#2B3AA8' },
  { radius: 208, color: '#3468DC' },
  { radius: 184, color: '#44A0F7' },
  { radius: 158, color: '#74D0FF' },
];

export function DaytimeStar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={41} starCount={170} />
      <Star x={356} y={150} radius={4} color="#FFE483" hasSpikes glowScale={5} />
      <Star x={372} y={236} radius={3} color="#9BDCFF" hasSpikes glowScale={5} />
      <Star x={316} y={92} radius={3} color="#FF9C9C" hasSpikes glowScale={5} />
      {DAYLIGHT_BANDS.map(({ radius, color }) => (
        <circle key={radius} cx={92} cy={236} r={radius} fill={color} />
      ))}
      <DaytimeSun x={108} y={220} scale={1.9} />
      <Cloud x={196} y={286} scale={0.7} />
      <BirdFlock x={186} y={182} scale={0.8} />
      <Hills y={356} seed={2} color="#7FDCA0" depth={84} />
      <House x={70} y={352} scale={0.55} />
      <Tree x={20} y={356} scale={0.55} />
      <Pine x={330} y={356} scale={0.5} />
      <Pine x={366} y={352} scale={0.66} />
      <Hills y={404} seed={5} color="#3DCB85" depth={36} />
      <Gradient colors={['#1B0F5500', '#1B0F5500', '#1B0F5590']} direction="horizontal">
        <rect width={400} height={440} />
      </Gradient>
      <GardenFlower x={40} y={446} scale={0.55} />
      <GardenFlower x={88} y={450} scale={0.42} color={PALETTE.pink} />
      <Person {...FINN} x={250} y={420} scale={1.25} pose="point" hairStyle="cap" clothingColor={PALETTE.coral} />
    </SceneFrame>
  );
}
