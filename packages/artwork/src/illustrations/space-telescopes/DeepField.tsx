import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange, getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Pine } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';
import { Porthole } from '../../parts/spacecraft/Porthole';

const GALAXY_COLORS = [PALETTE.sky, PALETTE.gold, PALETTE.pink, PALETTE.violet, PALETTE.orange];
const GALAXY_COUNT = 70;
const GOLDEN_ANGLE_DEGREES = 137.5;

function GalaxyField(): ReactElement {
  const random = createRandom(95);
  return (
    <g>
      {createRange(GALAXY_COUNT).map((index) => {
        const galaxy = {
          ...getPolarPoint(98 * Math.sqrt(index / GALAXY_COUNT), index * GOLDEN_ANGLE_DEGREES + random() * 14),
          tilt: random() * 180,
          color: GALAXY_COLORS[index % GALAXY_COLORS.length],
        };
        return index % 6 === 0 ? (
          <SpiralGalaxy key={index} {...galaxy} radius={14 + random() * 12} inclination={random() * 65} />
        ) : (
          <EllipticalGalaxy key={index} {...galaxy} radius={3 + random() * 7} axisRatio={0.5} />
        );
      })}
    </g>
  );
}

export function DeepField(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={95} />
      <Hills y={432} seed={4} height={26} color={PALETTE.night} />
      <path d="M52 350 140 168 290 370Z" fill={PALETTE.cyan} opacity={0.18} />
      <rect x={44} y={342} width={16} height={16} rx={3} fill={PALETTE.night} stroke={PALETTE.cyan} strokeWidth={2} />
      <Pine x={366} y={430} scale={0.55} color={PALETTE.indigo} />
      <Porthole x={246} y={246} radius={124} rimColor={PALETTE.cyan} colors={[PALETTE.night, PALETTE.night]}>
        <GalaxyField />
      </Porthole>
    </SceneFrame>
  );
}
