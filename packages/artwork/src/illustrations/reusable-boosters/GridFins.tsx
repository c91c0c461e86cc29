import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { DroneShip } from '../../parts/rockets/DroneShip';
import { FlagDecal } from '../../parts/rockets/FlagDecal';
import { Hull } from '../../parts/rockets/Hull';
import { LIVERY } from '../../parts/rockets/livery';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { Cloud } from '../../parts/scenery/Cloud';
import { Sea } from '../../parts/scenery/terrain';

const FIN_OUTLINE = 'M16-26 34-38H116V38H34L16 26Z';

/** Hinged at the origin and seen from above at an angle. */
function GridFin(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-4} y={-10} width={26} height={20} rx={4} fill={LIVERY.nozzle} />
      {[
        { y: 8, color: PALETTE.indigo },
        { y: 4, color: LIVERY.carbon },
        { y: 0, color: LIVERY.sand },
      ].map(({ y, color }) => (
        <g key={y} transform={`translate(0 ${y}) scale(1 0.8)`} stroke={color} fill="none">
          <Clip shape={<path d={FIN_OUTLINE} />}>
            {createRange(9).map((index) => (
              <path key={index} d={`M${index * 24 - 64}-40l80 80m0-80-80 80`} strokeWidth={3.5} />
            ))}
          </Clip>
          <path d={FIN_OUTLINE} strokeWidth={6} />
        </g>
      ))}
    </Group>
  );
}

export function GridFins(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1E4FC8', '#3F9BEE', '#9ADFFA']} />
      <Sea y={372} depth={68} />
      <Cloud x={50} y={400} scale={1.1} />
      <Cloud x={372} y={384} scale={0.7} />
      <DroneShip x={320} y={416} scale={0.16} />
      <Group x={200} y={250} rotation={-7}>
        {[-140, -96, 96, 140].map((x) => (
          <Arrow key={x} from={{ x, y: 96 }} to={{ x, y: -92 }} color="#DDF6FF" width={3} isDashed />
        ))}
        <Vehicle>
          <Hull
            profile={[
              [-220, 100],
              [112, 100],
            ]}
            bands={[[-34, 112, LIVERY.carbon]]}
            seams={[-60, -170]}
          >
            <FlagDecal flag="usa" y={-116} width={52} />
          </Hull>
          <ellipse cy={112} rx={49} ry={12} fill={PALETTE.navy} stroke={LIVERY.nozzle} strokeWidth={3} />
        </Vehicle>
        <path d="M-40 24H42M-40-78H42" stroke={PALETTE.darkMetal} strokeWidth={3.5} strokeDasharray="0.1 11.3" />
        <GridFin x={48} rotation={5} scale={1.08} />
        <GridFin x={-48} rotation={-5} scale={1.08} isMirrored />
      </Group>
    </SceneFrame>
  );
}
