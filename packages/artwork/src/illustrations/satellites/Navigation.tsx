import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { CitySkyline } from '../../parts/scenery/buildings';
import { Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills } from '../../parts/scenery/terrain';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Satellite } from '../../parts/spacecraft/Satellite';

const TRANSMITTERS = [
  { x: 50, y: 196, rotation: -56 },
  { x: 140, y: 138, rotation: -28 },
  { x: 256, y: 132, rotation: 6 },
  { x: 352, y: 176, rotation: 42 },
];

function MapPhone(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-56} y={-94} width={112} height={196} rx={18} fill={PALETTE.navy} />
      <Clip shape={<rect x={-49} y={-87} width={98} height={182} rx={12} />}>
        <rect x={-50} y={-90} width={100} height={190} fill="#C4F0C0" />
        <path d="M-56 70Q0 40 56 76" fill="none" stroke={PALETTE.sky} strokeWidth={16} />
        <path d="M-24-90V100M26-90V100M-50-50H50M-50 14H50" stroke={PALETTE.white} strokeWidth={9} />
        <path d="M-24 84V14H0" fill="none" stroke={PALETTE.blue} strokeWidth={5} />
      </Clip>
      <ellipse cy={14} rx={16} ry={7} fill={PALETTE.blue} opacity={0.4} />
      <ShadedShape path="M0 14C-46-34-14-50 0-50S46-34 0 14Z" color="#FF4F5E" />
      <circle cy={-28} r={8} fill={PALETTE.white} />
    </Group>
  );
}

export function Navigation(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={[PALETTE.night, '#2A34A8', '#4C9FF5', '#C9F2FF']} />
      <Starfield seed={2} height={190} starCount={50} />
      <CitySkyline y={404} seed={7} height={84} color="#7A9BE8" isLit={false} />
      <Hills y={420} seed={4} height={24} color="#35BE80" />
      {TRANSMITTERS.map((transmitter) => (
        <g key={transmitter.x}>
          <DottedTrail path={`M${transmitter.x} ${transmitter.y}L236 290`} />
          <Satellite {...transmitter} scale={0.46} />
        </g>
      ))}
      <MapPhone x={236} y={328} rotation={5} scale={0.95} />
      <Person x={104} y={428} scale={1.45} pose="point" hairStyle="cap" skinTone="brown" />
      <Tree x={352} y={428} scale={0.9} />
    </SceneFrame>
  );
}
