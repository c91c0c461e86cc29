import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { Pine } from '../../parts/scenery/plants';
import { Mountains, Sea } from '../../parts/scenery/terrain';

const DUST_LANE_PATH =
  'M132 350C150 310 146 290 176 262 198 240 186 216 218 190 240 170 228 140 250 110Q248 146 252 150C274 116 280 70 318 30 296 80 296 120 266 162 250 190 230 196 222 232 214 262 192 266 186 296Q180 326 160 350Z';

function MilkyWayBand(): ReactElement {
  return (
    <g>
      {createRange(10).map((index) => {
        const center = { x: 150 + index * 19, y: 320 - index * 35 };
        return (
          <g key={index}>
            <Glow {...center} radius={140 - index * 6} color={PALETTE.violet} opacity={0.5} />
            <Glow {...center} radius={80 - index * 4} color="#FFE2CE" opacity={0.85 - index * 0.05} />
            <StarCluster {...center} radius={80} seed={index} starCount={90} />
          </g>
        );
      })}
      {[-7, 0, 8].map((offset) => (
        <path
          key={offset}
          d={DUST_LANE_PATH}
          transform={`translate(${offset} ${offset * 2})`}
          fill="#35207F"
          opacity={0.2}
        />
      ))}
    </g>
  );
}

function Dock(): ReactElement {
  return (
    <g>
      <path d="M238 412V440M310 412V440M382 412V440" stroke="#4A2A55" strokeWidth={9} />
      <rect x={222} y={404} width={180} height={13} rx={4} fill="#A8665C" />
    </g>
  );
}

export function RiverOfLight(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A0D38', '#1C2378', '#2F6FB0']} />
      <Starfield seed={61} starCount={170} height={340} />
      <MilkyWayBand />
      <Mountains y={350} height={62} peakCount={5} color="#2C2C80" seed={4} />
      <Sea y={350} depth={90} color="#24409E" />
      <Clip shape={<rect y={350} width={400} height={90} />}>
        <Glow x={150} y={376} radius={80} color="#FFD2E4" opacity={0.5} />
      </Clip>
      <Pine x={22} y={446} scale={1.4} color="#124A66" />
      <Dock />
      <Person x={276} y={404} scale={0.85} pose="point" isMirrored hairStyle="bob" clothingColor={PALETTE.gold} />
      <Person x={336} y={404} scale={0.85} age="adult" isMirrored hasBeard clothingColor={PALETTE.coral} />
    </SceneFrame>
  );
}
