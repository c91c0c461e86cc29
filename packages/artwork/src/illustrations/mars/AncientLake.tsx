import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Mesa } from '../../parts/landers/sites/MarsDesert';
import { Cloud } from '../../parts/scenery/Cloud';
import { Mountains } from '../../parts/scenery/terrain';

const WATER_PATH =
  'M206 246Q170 258 204 270T176 296Q40 300 10 340T150 398 400 384V312Q300 296 232 296 270 276 226 264T216 246Z';
const PEBBLE_COLORS = ['#F0B48F', '#B9808F', '#FFD9B5', '#9C6478'];

function Pebbles(): ReactElement {
  const random = createRandom(5);
  return (
    <g>
      {createRange(24).map((index) => (
        <Group key={index} x={((index * 0.618) % 1) * 400} y={394 + index * 1.7} scale={0.6 + random() * 0.7}>
          <ellipse cx={2} cy={4} rx={18} ry={10} fill={PALETTE.shadow} opacity={0.3} />
          <ellipse rx={17} ry={11} fill={PEBBLE_COLORS[index % PEBBLE_COLORS.length]} />
          <path d="M-10-3q4-5 11-4" fill="none" stroke={PALETTE.white} strokeWidth={2.4} opacity={0.6} />
        </Group>
      ))}
    </g>
  );
}

export function AncientLake(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4F7FD9', '#A9C8EE', '#FFDDB8', '#FFDDB8', '#FFDDB8']} />
      <Glow x={150} y={160} radius={80} color={PALETTE.white} />
      <circle cx={150} cy={160} r={12} fill={PALETTE.white} />
      <Cloud x={270} y={156} scale={0.85} />
      <Cloud x={50} y={146} scale={0.6} />
      <Mountains y={248} height={66} peakCount={5} seed={7} color="#D98A78" />
      <Gradient colors={['#E8804F', '#B4463A']}>
        <rect y={246} width={400} height={194} />
      </Gradient>
      <Mesa x={62} y={288} scale={1.4} />
      <Mesa x={352} y={286} scale={1.2} color="#C95C42" />
      <path d={WATER_PATH} fill="none" stroke="#FFC79A" strokeWidth={8} />
      <Gradient colors={[PALETTE.cyan, '#2F9BEA', '#2F6FD6']}>
        <path d={WATER_PATH} />
      </Gradient>
      <path
        d="M80 330h44M170 316h50M270 334h56M130 362h60M250 368h34M50 354h26M340 358h30"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3}
        opacity={0.5}
      />
      <Pebbles />
    </SceneFrame>
  );
}
