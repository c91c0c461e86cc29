import type { ReactElement } from 'react';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { CrateredGround, Rock } from '../../parts/scenery/terrain';

const CLIFF_EDGE = [
  { x: 0, y: 196, height: 220 },
  { x: 54, y: 204, height: 196 },
  { x: 96, y: 194, height: 172 },
  { x: 150, y: 210, height: 150 },
  { x: 190, y: 204, height: 116 },
  { x: 240, y: 220, height: 92 },
  { x: 272, y: 218, height: 64 },
  { x: 322, y: 232, height: 42 },
  { x: 352, y: 232, height: 24 },
  { x: 400, y: 244, height: 6 },
];

function CliffFace(): ReactElement {
  return (
    <g>
      {CLIFF_EDGE.map((start, index) => {
        const end = CLIFF_EDGE[index + 1];
        if (!end) return null;
        const getStratum = (ratio: number): string =>
          `M${start.x} ${start.y + start.height * ratio}L${end.x} ${end.y + end.height * ratio}`;
        return (
          <Gradient key={start.x} colors={index % 2 === 0 ? ['#B79CB0', '#75609A'] : ['#75609A', '#463580']}>
            <path d={`${getStratum(1)}V${end.y}L${start.x} ${start.y}Z`} />
            <path
              d={[0.2, 0.45, 0.74].map(getStratum).join('')}
              fill="none"
              stroke={PALETTE.shadow}
              strokeWidth={2.5}
              strokeOpacity={0.2}
            />
          </Gradient>
        );
      })}
    </g>
  );
}

export function Wrinkles(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={66} tone="magenta" />
      <Glow x={0} y={130} radius={190} color={PALETTE.gold} opacity={0.7} />
      <CrateredGround y={232} depth={208} seed={9} craterCount={10} color="#BDB2C4" />
      <path d={`M400 242Q230 168 0 160${CLIFF_EDGE.map(({ x, y }) => `L${x} ${y}`).join('')}Z`} fill="#EBDAD6" />
      <ellipse cx={52} cy={180} rx={24} ry={5} fill="#B79CB0" />
      <ellipse cx={150} cy={190} rx={15} ry={3.5} fill="#B79CB0" />
      <CliffFace />
      <Rock x={70} y={408} color="#85739E" />
      <Rock x={160} y={368} scale={0.6} color="#85739E" />
      <ellipse cx={268} cy={384} rx={18} ry={4} fill={PALETTE.shadow} opacity={0.3} />
      <Tycho x={264} y={348} scale={0.26} pose="think" />
    </SceneFrame>
  );
}
