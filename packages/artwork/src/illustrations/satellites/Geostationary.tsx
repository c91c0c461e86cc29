import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Bush } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';
import { AntennaDish } from '../../parts/spacecraft/hardware';
import { Satellite } from '../../parts/spacecraft/Satellite';

const SATELLITE_POSITION = { x: 290, y: 162 };
const HOUSES = [
  { x: 68, color: PALETTE.cream, roofColor: PALETTE.coral },
  { x: 196, color: '#FFC2E2', roofColor: PALETTE.purple },
  { x: 326, color: '#B5F0FF', roofColor: PALETTE.blue },
];
const DISH_Y = 326;
/** Degrees from vertical. The satellite is so distant that all dishes in one town are parallel. */
const BEAM_ANGLE = 34;
const WAVE_RADII = [58, 86, 114, 142];

function BroadcastBeam(): ReactElement {
  return (
    <g>
      <Gradient colors={[PALETTE.cyan, PALETTE.white]}>
        <path d={`M${SATELLITE_POSITION.x} ${SATELLITE_POSITION.y}L0 296V420H366Z`} opacity={0.18} />
      </Gradient>
      <Group {...SATELLITE_POSITION} rotation={BEAM_ANGLE}>
        {WAVE_RADII.map((radius) => (
          <path
            key={radius}
            d={`M${-radius * 0.4} ${radius * 0.92}a${radius} ${radius} 0 0 0 ${radius * 0.8} 0`}
            fill="none"
            stroke={PALETTE.cyan}
            strokeWidth={3.5}
          />
        ))}
      </Group>
    </g>
  );
}

export function Geostationary(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#33239A', '#B04FB0', '#FFB070']} />
      <Starfield seed={21} height={260} starCount={70} />
      <Hills y={390} seed={2} color="#6A359E" />
      <BroadcastBeam />
      {HOUSES.map((house) => (
        <g key={house.x}>
          <path d={`M${house.x - 20} ${DISH_Y}v30`} stroke={PALETTE.lightMetal} strokeWidth={4} />
          <House {...house} y={422} scale={1.1} isLit />
          <AntennaDish x={house.x - 20} y={DISH_Y} rotation={BEAM_ANGLE} scale={0.52} />
        </g>
      ))}
      <rect y={420} width={400} height={20} fill="#1C5F6E" />
      <Bush x={132} y={426} scale={0.6} />
      <Bush x={262} y={426} scale={0.6} />
      <Glow {...SATELLITE_POSITION} radius={80} color={PALETTE.cyan} opacity={0.4} />
      <Satellite {...SATELLITE_POSITION} rotation={BEAM_ANGLE} scale={0.8} />
    </SceneFrame>
  );
}
