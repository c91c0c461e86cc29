import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Bush } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { AntennaDish } from '../../parts/spacecraft/hardware';
import { Satellite } from '../../parts/spacecraft/Satellite';

const SATELLITE_POSITION = { x: 306, y: 160 };
const HOUSES = [
  { x: 68, color: PALETTE.cream, roofColor: PALETTE.coral },
  { x: 196, color: '#FFC2E2', roofColor: PALETTE.purple },
  { x: 326, color: '#B5F0FF', roofColor: PALETTE.blue },
];
const DISH_Y = 326;

export function Geostationary(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#33239A', '#B04FB0', '#FFB070']} />
      <Starfield seed={21} height={260} starCount={70} />
      <Hills y={390} seed={2} color="#6A359E" />
      {HOUSES.map((house) => {
        const dishX = house.x - 20;
        const rotation = (Math.atan2(SATELLITE_POSITION.x - dishX, DISH_Y - SATELLITE_POSITION.y) * 180) / Math.PI;
        return (
          <g key={house.x}>
            <DottedTrail
              path={`M${dishX} ${DISH_Y}L${SATELLITE_POSITION.x} ${SATELLITE_POSITION.y}`}
              color={PALETTE.cyan}
            />
            <path d={`M${dishX} ${DISH_Y}v30`} stroke={PALETTE.lightMetal} strokeWidth={4} />
            <House {...house} y={422} scale={1.1} isLit />
            <AntennaDish x={dishX} y={DISH_Y} rotation={rotation} scale={0.46} />
          </g>
        );
      })}
      <rect y={420} width={400} height={20} fill="#1C5F6E" />
      <Bush x={132} y={426} scale={0.6} />
      <Bush x={262} y={426} scale={0.6} />
      <Glow {...SATELLITE_POSITION} radius={80} color={PALETTE.cyan} opacity={0.4} />
      <Satellite {...SATELLITE_POSITION} rotation={26} scale={0.8} />
    </SceneFrame>
  );
}
