import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { RayCrater } from '../../parts/bodies/surface';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { SunnyWindow } from '../../parts/scenery/SunnyWindow';
import { TiledWall } from '../../parts/scenery/TiledWall';

function FlourTray(): ReactElement {
  return (
    <g>
      <path d="M96 336H304L346 410H54Z" fill={PALETTE.lightMetal} />
      <path d="M54 410H346L338 424H62Z" fill={PALETTE.darkMetal} />
      <path d="M102 342H298L332 404H68Z" fill="#7A4638" />
      <g transform="translate(200 374) scale(1 0.48)">
        <RayCrater x={0} y={4} radius={25} rayLength={72} />
        <RayCrater x={-84} y={22} radius={12} rayLength={38} />
        <RayCrater x={78} y={-16} radius={9} rayLength={32} />
      </g>
    </g>
  );
}

export function MakeCraters(): ReactElement {
  return (
    <SceneFrame>
      <TiledWall colors={['#7A63D6', '#DCD0FF']} />
      <SunnyWindow x={186} y={116} scale={0.66} />
      <Person x={104} y={372} scale={2.15} pose="wave" hairStyle="ponytail" clothingColor={PALETTE.orange} />
      <Person
        x={314}
        y={388}
        scale={1.85}
        pose="cheer"
        isMirrored
        skinTone="dark"
        hairStyle="curly"
        clothingColor={PALETTE.green}
        expression="wonder"
      />
      <Gradient colors={['#3FB5C9', '#2A78B0']}>
        <rect y={322} width={400} height={118} />
      </Gradient>
      <Specks seed={3} y={330} height={106} maxRadius={2.6} />
      <FlourTray />
      <path d="M180 226Q196 240 198 272" fill="none" stroke={PALETTE.white} strokeWidth={3} strokeDasharray="3 8" />
      <Chunk x={199} y={292} radius={13} seed={4} color="#7E759E" />
      <ShadedShape path="M12 366 16 306 10 294H58L54 306 60 366Z" color={PALETTE.cream}>
        <path d="M35 352V320M27 326l8 8 8-8M27 338l8 8 8-8" fill="none" stroke="#E8962E" strokeWidth={3} />
      </ShadedShape>
    </SceneFrame>
  );
}
