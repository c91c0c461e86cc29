import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { MarsRover } from '../../parts/landers/MarsRover';
import { DottedTrail, RadioWaves } from '../../parts/spacecraft/effects';
import { AntennaDish, FoilBox, SolarFan } from '../../parts/spacecraft/hardware';
import { Satellite } from '../../parts/spacecraft/Satellite';
import { MarsPanorama } from './parts/MarsPanorama';

function StationaryLander(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={60} ry={6} fill={PALETTE.shadow} opacity={0.25} />
      <path d="M-20-26-38-2h-7M20-26 38-2h7M0-26V2M-6 2H6" fill="none" stroke={PALETTE.lightMetal} strokeWidth={4} />
      <FoilBox y={-32} width={54} height={22} />
      <g transform="translate(0 -46) scale(0.8 0.34)">
        <SolarFan x={-70} />
        <SolarFan x={70} />
      </g>
      <path d="M-30-45H30M8-46 20-78 42-68" fill="none" stroke={PALETTE.white} strokeWidth={4.5} />
      <AntennaDish x={-12} y={-48} scale={0.3} />
    </Group>
  );
}

export function RobotTeam(): ReactElement {
  return (
    <SceneFrame>
      <MarsPanorama horizonY={300} seed={3} skyColors={[PALETTE.night, '#4A2380', '#C9608A', '#FFC890']} />
      <Starfield seed={6} height={150} starCount={40} />
      <RadioWaves x={246} y={184} rotation={106} />
      <Satellite x={256} y={152} rotation={16} scale={0.72} />
      <StationaryLander x={100} y={342} scale={1.02} />
      <DottedTrail path="M60 412Q150 388 240 390M80 424Q160 398 240 398" color="#8A3438" />
      <MarsRover x={290} y={398} scale={1.05} />
    </SceneFrame>
  );
}
