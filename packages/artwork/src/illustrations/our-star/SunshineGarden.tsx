import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { AMARA } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { DAY_SKY_COLORS, DaytimeSun } from '../../parts/scenery/daylight';
import { GardenFlower } from '../../parts/scenery/GardenFlower';
import { Tree } from '../../parts/scenery/plants';
import { Hills } from '../../parts/scenery/terrain';

export function SunshineGarden(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={DAY_SKY_COLORS} height={370} />
      <Gradient colors={['#FFF6C4A0', '#FFF6C410']}>
        <path d="M70 140 10 400H80ZM70 140 130 400H220ZM70 140 290 400H400Z" />
      </Gradient>
      <DaytimeSun x={70} y={140} scale={1.2} />
      <path
        d="M284 176l-10 44M304 176l-12 54M324 176l-10 44M344 176l-8 34"
        fill="none"
        stroke="#2F8FEF"
        strokeWidth={3}
        strokeDasharray="6 10"
      />
      <Cloud x={314} y={170} scale={0.95} />
      <Hills y={336} seed={3} color="#8FE0A8" depth={104} />
      <Group x={336} y={378}>
        <Tree scale={1.45} />
        <path d="M-34-74h.1M-14-116h.1M22-104h.1M36-66h.1M-2-92h.1" fill="none" stroke="#F0505E" strokeWidth={13} />
      </Group>
      <Hills y={398} seed={6} color="#3DCB85" depth={42} height={30} />
      <GardenFlower x={48} y={440} scale={1.45} />
      <GardenFlower x={118} y={446} scale={0.98} rotation={4} />
      <ellipse cx={220} cy={414} rx={38} ry={6} fill={PALETTE.shadow} opacity={0.2} />
      <Person {...AMARA} x={214} y={394} pose="jump" scale={1.5} clothingColor={PALETTE.coral}>
        <circle cx={5} cy={-9} r={7} fill="#F0505E" />
        <path d="M5-15Q6-23 13-21 11-15 5-15Z" fill="#1F9C6C" />
      </Person>
    </SceneFrame>
  );
}
