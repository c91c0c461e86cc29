import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Frame, SceneFrame } from '../../parts/core/frames';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { RadioDish } from '../../parts/scenery/instruments';
import { Hills, Mountains } from '../../parts/scenery/terrain';

/** The app draws `DishReflector` on the tower's pivot, at (76, 354). */
function Station({ isNight }: { isNight: boolean }): ReactElement {
  return (
    <g>
      <Mountains y={404} seed={8} height={56} hasSnow={false} color={isNight ? '#6A3590' : '#D9906B'} />
      <Hills y={424} seed={3} height={22} color={isNight ? PALETTE.deepShadow : '#B5683F'} />
      <House x={160} y={424} scale={0.42} isLit={isNight} />
      <Clip shape={<rect y={354} width={160} height={86} />}>
        <RadioDish x={76} y={428} scale={1.2} elevation={90} />
      </Clip>
    </g>
  );
}

export function StationAtNight(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#231A75', '#7A359E', '#FF9A70']} />
      <Starfield seed={18} height={300} />
      <Station isNight />
    </SceneFrame>
  );
}

export function StationByDay(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1F55C8', '#3D8BF0', '#BFE8FF']} />
      <Sun x={344} y={266} radius={20} />
      <Station isNight={false} />
    </SceneFrame>
  );
}

/** Points up, with its pivot at the center of the frame. */
export function DishReflector(): ReactElement {
  return (
    <Frame width={150} height={150} density={4}>
      <Clip shape={<path d="M0 0H150V75H85A10 10 0 0 1 65 75H0Z" />}>
        <RadioDish x={75} y={137} elevation={90} />
      </Clip>
    </Frame>
  );
}
