import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { LUCAS } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { DAY_SKY_COLORS, DaytimeSun } from '../../parts/scenery/daylight';
import { Bush, Tree } from '../../parts/scenery/plants';
import { Hills, Rock } from '../../parts/scenery/terrain';

const STICK_BASE = { x: 168, y: 330 };
const EARLIER_STONES = [
  { x: 46, y: 392, color: PALETTE.pink },
  { x: 110, y: 388, color: PALETTE.violet },
  { x: 168, y: 386, color: PALETTE.sky },
  { x: 226, y: 388, color: PALETTE.green },
];

export function ShadowClock(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={DAY_SKY_COLORS} height={320} />
      <DaytimeSun x={62} y={142} />
      <Cloud x={330} y={140} scale={0.8} />
      <Hills y={272} seed={2} color="#8FE0A8" depth={60} />
      <Tree x={372} y={282} scale={1.1} />
      {createRange(19).map((index) => (
        <path key={index} d={`M${index * 22} 290V256l7-8 7 8V290Z`} fill={PALETTE.white} />
      ))}
      <path d="M0 268H400" fill="none" stroke={PALETTE.white} strokeWidth={4} />
      <Gradient colors={['#6FE08F', '#25A67A']}>
        <rect y={284} width={400} height={156} />
      </Gradient>
      <Bush x={34} y={296} />
      <ellipse cx={172} cy={366} rx={164} ry={58} fill="#FFE2A0" />
      {EARLIER_STONES.map((stone) => (
        <g key={stone.x}>
          <path
            d={`M${STICK_BASE.x} ${STICK_BASE.y}L${stone.x} ${stone.y - 8}`}
            fill="none"
            stroke="#2A167040"
            strokeWidth={3}
            strokeDasharray="3 8"
          />
          <Rock {...stone} scale={0.55} />
        </g>
      ))}
      <path d={`M${STICK_BASE.x} ${STICK_BASE.y}L282 386`} fill="none" stroke="#6A4A9C" strokeWidth={8} />
      <Rock x={290} y={396} color={PALETTE.coral} scale={0.6} />
      <Group {...STICK_BASE}>
        <path d="M0 0V-112M0-76 13-92" fill="none" stroke="#96593F" strokeWidth={9} />
        <path d="M-2-4V-110" fill="none" stroke="#C98555" strokeWidth={3} />
      </Group>
      <ellipse cx={352} cy={376} rx={42} ry={8} fill={PALETTE.shadow} opacity={0.25} transform="rotate(20 352 376)" />
      <Person {...LUCAS} x={326} y={368} pose="hold" scale={1.4} isMirrored>
        <Rock x={4} y={-2} scale={0.36} color={PALETTE.gold} />
      </Person>
    </SceneFrame>
  );
}
