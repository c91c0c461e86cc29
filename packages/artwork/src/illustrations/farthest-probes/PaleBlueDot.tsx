import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Voyager } from '../../parts/spacecraft/Voyager';

const SUNBEAMS = [
  { x: 100, width: 50, color: PALETTE.green },
  { x: 190, width: 44, color: PALETTE.pink },
  { x: 284, width: 96, color: PALETTE.orange },
];

export function PaleBlueDot(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={90} tone="midnight" starCount={0} />
      {SUNBEAMS.map(({ x, width, color }) => (
        <Group key={x} x={x} y={220} rotation={14} opacity={width / 150}>
          <Gradient colors={[`${color}00`, color, `${color}00`]} direction="horizontal">
            <rect x={-width / 2} y={-260} width={width} height={520} />
          </Gradient>
        </Group>
      ))}
      <Glow x={284} y={220} radius={14} color={PALETTE.cyan} />
      <circle cx={284} cy={220} r={3} fill="#C9F0FF" />
      <circle cx={284} cy={220} r={22} fill="none" stroke={PALETTE.white} strokeWidth={1.6} strokeDasharray="3 6" />
      <Voyager x={112} y={320} rotation={38} scale={1.15} />
    </SceneFrame>
  );
}
