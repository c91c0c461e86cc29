import type { ReactElement } from 'react';
import { Mercury } from '../../parts/bodies/Mercury';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { AntennaDish, FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

function PlanetaryOrbiter(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarWing x={22} length={84} width={22} panelCount={3} />
      <path d="M-14-16L-28-34M-22 12L-58 28" fill="none" stroke={PALETTE.metal} strokeWidth={2.4} />
      <AntennaDish x={-28} y={-32} rotation={-36} scale={0.36} />
      <FoilBox width={48} height={38} colors={[PALETTE.white, PALETTE.metal]} />
      <path d="M-17 3H17M-17 8H17M-17 13H17" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2} />
      <circle cx={-10} cy={-8} r={4.5} fill={PALETTE.navy} />
      <rect x={3} y={-12} width={13} height={8} rx={2} fill={PALETTE.gold} />
    </Group>
  );
}

function MioOrbiter(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-64 4H64M-40 24 40-16M0-14V-26" fill="none" stroke={PALETTE.lightMetal} strokeWidth={1.2} />
      <ellipse cy={-27} rx={12} ry={4} fill={PALETTE.white} />
      <rect x={-24} y={-15} width={48} height={30} rx={3} fill={PALETTE.lightMetal} />
      <rect x={-24} y={-15} width={48} height={14} rx={2} fill={PALETTE.blue} />
      <path d="M-11-15V15M11-15V15" fill="none" stroke={PALETTE.darkMetal} strokeWidth={1.4} />
      <rect x={11} y={-15} width={13} height={30} fill={PALETTE.shadow} opacity={0.25} />
    </Group>
  );
}

export function TwinOrbiters(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={67} tone="ember" />
      <Glow x={-10} y={150} radius={220} color={PALETTE.gold} />
      <Mercury x={290} y={410} radius={165} />
      <path d="M44 440Q40 220 400 190" fill="none" stroke={PALETTE.cyan} strokeWidth={2} strokeDasharray="1 8" />
      <PlanetaryOrbiter x={176} y={222} scale={1.55} rotation={-22} />
      <MioOrbiter x={72} y={338} scale={1.05} rotation={-24} />
    </SceneFrame>
  );
}
