import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { HandLamp } from '../../parts/everyday/HandLamp';
import { GardenFlower } from '../../parts/scenery/GardenFlower';
import { SnowFigure } from '../../parts/scenery/SnowFigure';

export function TwoFlashlights(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1E1768', '#4A34B0', '#7A54C8']} />
      <Starfield seed={26} starCount={30} height={280} />
      <Glow x={80} y={320} radius={170} color={PALETTE.orange} opacity={0.7} />
      <Gradient colors={['#2FB47C', '#2F9C96', '#6678D8', '#7F8FE6']} direction="horizontal">
        <path d="M0 326Q200 304 400 326V440H0Z" />
      </Gradient>
      <Gradient colors={['#FFF6C4F0', '#FFD84D90']}>
        <path d="M59 206H101L118 364H42Z" />
      </Gradient>
      <Glow x={80} y={362} radius={70} color={PALETTE.gold} />
      <ellipse cx={80} cy={364} rx={38} ry={15} fill="#FFF3A0" />
      <GardenFlower x={80} y={366} scale={0.66} color={PALETTE.coral} />
      <GardenFlower x={58} y={368} scale={0.34} rotation={-12} color={PALETTE.pink} />
      <GardenFlower x={102} y={370} scale={0.36} rotation={12} color={PALETTE.pink} />
      <HandLamp x={80} y={206} rotation={90} scale={1.15} />
      <Gradient colors={['#FFF6C4C0', '#FFF6C418']} direction="horizontal">
        <path d="M206 262 388 358 236 370 184 296Z" />
      </Gradient>
      <ellipse cx={312} cy={365} rx={79} ry={16} fill="#C4C4E4" />
      <SnowFigure x={318} y={368} scale={0.86} />
      <HandLamp x={195} y={279} rotation={34} scale={1.15} />
    </SceneFrame>
  );
}
