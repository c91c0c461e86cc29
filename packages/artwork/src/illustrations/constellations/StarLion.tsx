import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Constellation } from '../../parts/deep-sky/Constellation';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

function Lion(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M-78 5C-112-14-106 36-134 26" stroke="#6C69DB" strokeWidth={8} />
      <path d="M-124 20Q-144 6-156 30-134 44-124 20Z" fill="#5545BC" />
      <path d="M70-28Q0-18-45-32C-100-36-104 50-62 66H140Q156 64 152 52 146 40 112 42Z" fill="#6C69DB" />
      <path d="M-70 62C-96 6-8-10-20 46H4Q20 52 14 66H-62Z" fill="#7F7FE8" />
      {createRange(11).map((index) => {
        const { x, y } = getPolarPoint(42, index * 32.7);
        return <circle key={index} cx={100 + x} cy={y - 30} r={22} fill="#5545BC" />;
      })}
      <g fill="#7F7FE8">
        <circle cx={86} cy={-60} r={11} />
        <circle cx={130} cy={-60} r={11} />
        <circle cx={108} cy={-30} r={35} />
      </g>
      <ellipse cx={117} cy={-14} rx={18} ry={13} fill="#B0B4FA" />
      <path d="M109-25H125L117-16Z" fill={PALETTE.shadow} />
      <path
        fill="none"
        d="M97-37q5 5 10 0M123-37q5 5 10 0M108-11q9 4 9-6 0 10 9 6M134 58v7M142 57v7M-2 58v7"
        stroke={PALETTE.shadow}
        strokeWidth={2}
      />
    </Group>
  );
}

export function StarLion(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#111356', '#33268F', '#4A35A8', '#F08BA8']} />
      <Starfield seed={11} height={340} />
      <Lion x={198} y={218} />
      <Constellation name="leo" x={198} y={218} unitsPerDegree={9} />
      <Mountains y={385} height={70} color="#503D9E" seed={3} />
      <Hills y={412} height={28} color="#1F6F86" />
      <Pine x={22} y={410} color="#14556E" />
      <Pine x={385} y={415} scale={0.9} color="#14556E" />
      <Glow x={305} y={400} radius={85} color={PALETTE.gold} opacity={0.5} />
      <Tent x={305} y={425} isLit />
      <Person x={92} y={430} hairStyle="puffs" skinTone="dark" clothingColor={PALETTE.gold} pose="point" />
      <Person x={170} y={428} pose="sit" hairStyle="spiky" clothingColor={PALETTE.green} />
    </SceneFrame>
  );
}
