import type { ReactElement } from 'react';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { RadioDish } from '../../parts/scenery/instruments';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { RadioWaves } from '../../parts/spacecraft/effects';
import { Voyager } from '../../parts/spacecraft/Voyager';

export function Signal(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#231A75', '#7A359E', '#FF9A70']} />
      <Starfield seed={18} height={300} />
      <Mountains y={400} seed={8} height={60} hasSnow={false} color="#6A3590" />
      <Hills y={424} seed={3} height={22} color={PALETTE.deepShadow} />
      <RadioWaves x={138} y={272} rotation={-32} count={11} spacing={20} halfAngle={13} />
      <Moon x={200} y={262} radius={23} />
      <Mars x={256} y={180} radius={19} />
      <Voyager x={348} y={146} rotation={-122} scale={0.42} />
      <RadioDish x={76} y={426} scale={1.45} elevation={42} />
      <House x={330} y={422} scale={0.45} isLit />
    </SceneFrame>
  );
}
