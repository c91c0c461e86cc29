import type { ReactElement } from 'react';
import { Meteor } from '../../parts/bodies/Meteor';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { AntennaDish, FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

function Screw(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-5 0H5V26L0 33-5 26Z" fill={PALETTE.metal} />
      <path d="M-7 9 7 6M-7 16 7 13M-7 23 7 20" stroke={PALETTE.white} strokeWidth={2.2} />
      <path d="M-12 2Q-12-9-2-9V-4H2V-9Q12-9 12 2Z" fill={PALETTE.white} />
    </Group>
  );
}

function SpentStage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-50-4H-62Q-68-14-86-16V16Q-68 14-62 4H-50Z" fill={PALETTE.darkMetal} />
      <ShadedShape path="M-44-24H54V24H-44Q-58 20-58 0T-44-24Z" color={PALETTE.lightMetal} depth={8}>
        <path d="M-38-24V24M-38-10H30M-6-24V24" stroke={PALETTE.darkMetal} strokeWidth={1.6} />
        <path d="M26-24H40V0H26ZM12 0H26V24H12Z" fill={PALETTE.indigo} />
      </ShadedShape>
      <ellipse cx={54} rx={9} ry={23} fill={PALETTE.navy} stroke={PALETTE.metal} strokeWidth={2.5} />
    </Group>
  );
}

function Fragments(): ReactElement {
  const random = createRandom(12);
  return (
    <g>
      {createRange(30).map((index) => (
        <Group
          key={index}
          x={random() * 400}
          y={120 + random() * 200}
          rotation={random() * 360}
          scale={0.4 + random() * 0.7}
        >
          <path d="M-6-4 7-2 2 6-4 3Z" fill={index % 3 === 0 ? PALETTE.gold : PALETTE.darkMetal} />
        </Group>
      ))}
    </g>
  );
}

export function Junk(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={44} tone="ember" />
      <EarthHorizon x={200} y={366} />
      <Fragments />
      <SpentStage x={104} y={184} rotation={-22} />
      <Group x={278} y={212} rotation={28}>
        <SolarWing x={24} length={84} width={40} />
        <SolarWing x={-46} y={14} rotation={150} length={34} width={38} panelCount={1} />
        <path d="M-24 0q-10-10-16 2M-24 8q-6 10-12 6" fill="none" stroke={PALETTE.coral} strokeWidth={2} />
        <FoilBox width={50} height={58} />
        <AntennaDish y={-29} rotation={-26} scale={0.5} />
      </Group>
      <path d="M14 282H70M30 296H76M20 310H64" stroke={PALETTE.cyan} strokeWidth={3} opacity={0.6} />
      <Screw x={102} y={288} rotation={-62} scale={1.6} />
      <Meteor x={262} y={364} radius={10} tailAngle={-28} tailLength={110} />
    </SceneFrame>
  );
}
