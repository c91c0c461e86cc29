import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { House } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

function Hunter(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <g fill="none" stroke="#4468D6">
        <path d="M-22 44-34 96H-46M14 38 46 82 58 78" strokeWidth={19} />
        <path d="M-52-70-82-88-80-108M22-60 54-48 84-60" strokeWidth={16} />
        <path d="M-86-104-48-126" stroke="#7392F0" strokeWidth={12} />
      </g>
      <path d="M-60-80Q-14-84 30-70L10 2 36 42Q-2 70-42 62L-26 20Z" fill="#3450B8" />
      <path d="M-22 22 8 1" stroke="#1F2C85" strokeWidth={17} />
      <circle cx={-9} cy={-98} r={22} fill="#5A7DE6" />
      <path d="M-32-94C-40-130 14-132 14-106Q-8-116-20-102L-22-92Z" fill="#3450B8" />
      <path fill="none" d="M-12-97v2M6-95v2M-9-87q6 5 11 0" stroke={PALETTE.navy} strokeWidth={2.5} />
      <path d="M78-108Q122-60 82-8 62-58 78-108Z" fill="#7392F0" />
      <ellipse cx={86} cy={-59} rx={6} ry={14} fill="#3450B8" />
    </Group>
  );
}

export function OrionHunter(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#090F42', '#121F6E', '#17308A', '#3FA5D8']} />
      <Starfield seed={12} height={360} />
      <Hunter x={200} y={245} />
      <Constellation name="orion" x={200} y={245} unitsPerDegree={10} />
      <Hills y={398} height={34} color="#9FB6F2" seed={2} />
      <House x={90} y={410} scale={0.6} isLit color="#C9577A" roofColor={PALETTE.white} />
      <House x={270} y={412} scale={0.5} isLit color="#E3A04F" roofColor={PALETTE.white} />
      <House x={326} y={416} scale={0.65} isLit color="#5B6FD0" roofColor={PALETTE.white} />
      <Hills y={428} height={18} color="#E8EFFF" />
      <Pine x={26} y={432} color="#1D6C8C" />
      <Pine x={380} y={436} scale={0.9} color="#1D6C8C" />
      <Person x={178} y={432} scale={0.6} outfit="winter-coat" hairStyle="beanie" pose="point" />
    </SceneFrame>
  );
}
