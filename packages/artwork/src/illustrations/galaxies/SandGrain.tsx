import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { EllipticalGalaxy } from '../../parts/deep-sky/EllipticalGalaxy';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Inset } from '../../parts/diagram/Inset';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Sea } from '../../parts/scenery/terrain';

const GALAXY_COLORS = [PALETTE.sky, PALETTE.pink, PALETTE.orange, PALETTE.violet, PALETTE.coral];
const GOLDEN_ANGLE_DEGREES = 137.5;

function DeepField(): ReactElement {
  return (
    <g>
      {createRange(120).map((index) => (
        <Group key={index} {...getPolarPoint(Math.sqrt(index) * 10, index * 222.1)} rotation={index * 53}>
          <ellipse rx={1.5 + (index % 3)} ry={1.2} fill={GALAXY_COLORS[index % 5]} />
        </Group>
      ))}
      {createRange(22).map((index) => {
        const galaxy = {
          ...getPolarPoint(Math.sqrt(index) * 21, index * GOLDEN_ANGLE_DEGREES),
          radius: 25 - ((index * 7) % 15),
          tilt: index * 67,
        };
        return index % 3 === 2 ? (
          <EllipticalGalaxy key={index} {...galaxy} />
        ) : (
          <SpiralGalaxy key={index} {...galaxy} inclination={(index * 29) % 75} color={GALAXY_COLORS[index % 5]} />
        );
      })}
    </g>
  );
}

export function SandGrain(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3A2A9E', '#B85AB0', '#FF9E7A', '#FFE0A0', '#FFE0A0']} />
      <Cloud x={50} y={190} scale={0.8} color="#FFC9C9" />
      <Sea y={336} depth={70} color="#3F9BD6" />
      <path d="M0 378Q120 366 220 392T400 396V440H0Z" fill={PALETTE.white} />
      <Gradient colors={['#FFD99A', '#E8A070']}>
        <path d="M0 386Q120 374 220 400T400 404V440H0Z" />
      </Gradient>
      <Inset x={272} y={218} radius={106} color={PALETTE.night} target={{ x: 128, y: 306 }}>
        <DeepField />
      </Inset>
      <Person
        x={68}
        y={430}
        scale={1.5}
        pose="point"
        hairStyle="curly"
        skinTone="brown"
        clothingColor={PALETTE.green}
      />
      <Glow x={128} y={306} radius={12} color={PALETTE.white} />
      <circle cx={128} cy={306} r={2.5} fill="#A8602E" />
      <ShadedShape path="M316 432V404h8v6h8v-18h7v5h7v-5h7v18h8v-6h8v28Z" color="#E8A45C" />
    </SceneFrame>
  );
}
