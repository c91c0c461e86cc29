import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';
import { Airplane, Car } from '../../parts/scenery/vehicles';
import { DottedTrail } from '../../parts/spacecraft/effects';

const ROAD_PATH = 'M-20 420H110Q226 420 226 310V128';

export function EdgeOfSpace(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#1B1660', '#3157D6', PALETTE.sky, '#D2F4FF']} />
      <Starfield seed={3} height={170} starCount={60} />
      <Moon x={338} y={132} radius={20} />
      <DottedTrail path="M0 176Q200 156 400 176" />
      <Airplane x={92} y={316} scale={0.55} rotation={-6} />
      <Cloud x={330} y={348} scale={0.9} />
      <Cloud x={30} y={372} scale={0.6} />
      <Hills y={404} seed={2} color="#7BE0A0" />
      <Hills y={430} seed={5} color="#35BE80" height={24} />
      <path d={ROAD_PATH} fill="none" stroke={PALETTE.lightMetal} strokeWidth={34} />
      <path d={ROAD_PATH} fill="none" stroke="#4A4690" strokeWidth={28} />
      <path d={ROAD_PATH} fill="none" stroke={PALETTE.gold} strokeWidth={2.5} strokeDasharray="12 12" />
      <Car x={212} y={236} rotation={-90} scale={1.05} color={PALETTE.coral} />
      <path d="M176 298v20M190 300v32" stroke={PALETTE.white} strokeWidth={3} opacity={0.7} />
      <House x={300} y={428} scale={0.62} />
      <Tree x={362} y={434} scale={0.7} />
    </SceneFrame>
  );
}
