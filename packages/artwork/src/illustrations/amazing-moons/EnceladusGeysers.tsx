import type { ReactElement } from 'react';
import { Chunk } from '../../parts/bodies/Chunk';
import { Saturn } from '../../parts/bodies/Saturn';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Specks } from '../../parts/scenery/Specks';
import { Cassini } from '../../parts/spacecraft/Cassini';

const JETS = [
  { x: 92, y: 356, rotation: -18, scale: 0.8 },
  { x: 166, y: 342, rotation: -6, scale: 1.05 },
  { x: 240, y: 344, rotation: 8, scale: 1 },
  { x: 312, y: 360, rotation: 20, scale: 0.8 },
];

function Jet(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#7CD3FF00', '#9FE4FF66', '#FFFFFFEE']}>
        <path d="M-3 0-48-220H48L3 0Z" />
        <path d="M-2 0-14-190H14L2 0Z" />
      </Gradient>
      <Specks seed={6} x={-28} y={-210} width={56} height={130} count={40} />
      <path d="M0 0Q-12 30 2 52T-2 120" fill="none" stroke="#A5E4FA" strokeWidth={14} />
      <path d="M0 0Q-12 30 2 52T-2 120" fill="none" stroke="#2F9BDB" strokeWidth={5} />
      <Glow radius={24} color={PALETTE.white} />
    </Group>
  );
}

export function EnceladusGeysers(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={535} tone="blue" />
      <Saturn x={66} y={150} radius={30} ringOpening={0.06} />
      <Glow x={200} y={370} radius={240} color={PALETTE.sky} opacity={0.6} />
      <Gradient colors={[PALETTE.white, '#A9BEF0']}>
        <path d="M-10 390Q200 270 410 390V440H-10Z" />
      </Gradient>
      <Specks seed={9} y={384} height={56} color="#8FA8E0" maxRadius={3} />
      {JETS.map((jet) => (
        <Jet key={jet.x} {...jet} />
      ))}
      <Chunk x={36} y={418} radius={22} seed={2} />
      <Chunk x={366} y={420} radius={18} seed={5} />
      <Cassini x={262} y={204} scale={0.8} rotation={-62} />
    </SceneFrame>
  );
}
