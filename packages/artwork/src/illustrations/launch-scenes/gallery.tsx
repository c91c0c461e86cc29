import type { ReactElement } from 'react';
import { Frame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Hills } from '../../parts/scenery/terrain';

export function GallerySky(): ReactElement {
  return (
    <Frame width={600} height={600} density={2}>
      <Sky width={600} height={600} colors={['#1C1A66', '#3F35B5', '#7451D6', '#C868BE', '#FF9F80', '#FFB070']} />
      <Starfield seed={5} width={600} height={280} starCount={80} />
      <Glow x={380} y={500} radius={240} color={PALETTE.gold} opacity={0.45} />
      <Cloud x={170} y={350} scale={0.9} color="#F0A8DC" opacity={0.45} />
      <Cloud x={450} y={270} scale={0.7} color="#D9A0F0" opacity={0.4} />
    </Frame>
  );
}

/** The ground of the app's `ColumnScene`, whose baseline is at y = 30. */
export function GalleryGround(): ReactElement {
  return (
    <Frame width={1400} height={130} density={2}>
      <Hills y={30} width={1400} height={26} peakCount={9} depth={10} color="#A85CB8" />
      <Gradient colors={['#3B2A8C', PALETTE.deepShadow]}>
        <rect y={30} width={1400} height={100} />
      </Gradient>
      <rect y={30} width={1400} height={3} fill={PALETTE.darkMetal} />
    </Frame>
  );
}
