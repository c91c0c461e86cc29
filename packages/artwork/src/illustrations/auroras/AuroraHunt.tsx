import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { HANA } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains, Sea } from '../../parts/scenery/terrain';
import { AuroraCurtain, OXYGEN_RED } from '../../parts/space-weather/AuroraCurtain';

function TripodCamera(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-56-20 0M0-56 20 0M0-56V2" fill="none" stroke={PALETTE.metal} strokeWidth={3.5} />
      <rect x={-8} y={-90} width={16} height={10} rx={3} fill={PALETTE.metal} />
      <rect x={-22} y={-84} width={44} height={30} rx={6} fill={PALETTE.metal} />
      <rect x={-17} y={-80} width={28} height={21} rx={3} fill={PALETTE.navy} />
      <path d="M-13-67q5-10 10-3t10-4" fill="none" stroke={PALETTE.green} strokeWidth={4} />
    </Group>
  );
}

export function AuroraHunt(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={67} tone="blue" />
      <AuroraCurtain y={186} height={190} topColor={OXYGEN_RED} phase={3.6} amplitude={28} />
      <Mountains y={300} height={76} color="#34449C" seed={8} depth={2} />
      <Sea y={300} depth={100} color="#1A4A8C" />
      <Glow x={220} y={330} radius={110} color={PALETTE.green} opacity={0.45} />
      <path d="M130 312h170M170 324h150M150 337h100M210 350h70" fill="none" stroke="#6FF5BC80" strokeWidth={4} />
      <Hills y={392} height={26} color="#3A4AA8" seed={4} depth={48} />
      <Pine x={18} y={392} scale={1.2} color="#175A7A" />
      <Tent x={94} y={412} isLit />
      <TripodCamera x={362} y={420} />
      <Person
        x={222}
        y={422}
        age="adult"
        isFromBehind
        outfit="winter-coat"
        hairStyle="long"
        skinTone="light"
        clothingColor={PALETTE.violet}
        scale={1.05}
      />
      <Person
        {...HANA}
        x={280}
        y={422}
        pose="point"
        outfit="winter-coat"
        hairStyle="beanie"
        scale={1.05}
        expression="wonder"
      />
    </SceneFrame>
  );
}
