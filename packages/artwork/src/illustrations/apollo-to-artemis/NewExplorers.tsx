import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { RoverWheel } from '../../parts/landers/RoverWheel';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CrateredGround, Hills } from '../../parts/scenery/terrain';
import { FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

function IndianFlag(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-13-9h26v6h-26Z" fill="#FF7A22" />
      <path d="M-13-3h26v6h-26Z" fill={PALETTE.white} />
      <path d="M-13 3h26v6h-26Z" fill="#1C9A55" />
      <circle r={2.2} fill="none" stroke={PALETTE.indigo} strokeWidth={0.9} />
    </Group>
  );
}

function VikramLander(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-34-40L-58 0-20-28M34-40L58 0 20-28" fill="none" stroke="#E0902B" strokeWidth={4} />
      <path d="M-66 1h16M50 1h16" fill="none" stroke={PALETTE.gold} strokeWidth={5} />
      <path d="M-20-28l-5 14h16l-4-14M20-28l5 14H9l4-14" fill={PALETTE.indigo} />
      <path d="M-20-88v-16M22-88v-10" fill="none" stroke={PALETTE.metal} strokeWidth={3} />
      <circle cx={-20} cy={-106} r={5} fill={PALETTE.white} />
      <ellipse cy={-88} rx={22} ry={9} fill="#E0902B" />
      <ShadedShape path="M-46-26-38-88H38L46-26Z" color={PALETTE.gold} depth={7} />
      <SolarWing x={-35} y={-30} rotation={-84} length={54} width={20} panelCount={3} />
      <SolarWing x={35} y={-30} rotation={-96} length={54} width={20} panelCount={3} />
      <IndianFlag y={-72} />
      <rect x={-15} y={-54} width={30} height={25} rx={3} fill="#6B3F4A" />
      <path d="M-15-29H15L66 20H32Z" fill={PALETTE.lightMetal} />
      <path d="M0-18H20M12-6H33M24 6H45" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2} />
    </Group>
  );
}

function PragyanRover(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarWing x={-4} y={-28} rotation={-90} length={40} width={40} panelCount={2} />
      <FoilBox y={-24} width={54} height={18} />
      <path d="M-22-7-12-20 0-7M-12-20H10L22-7M24-32v-9" fill="none" stroke={PALETTE.lightMetal} strokeWidth={3} />
      <circle cx={25} cy={-42} r={3.5} fill={PALETTE.navy} />
      {[-22, 0, 22].map((x) => (
        <RoverWheel key={x} x={x} y={-6} scale={0.6} />
      ))}
    </Group>
  );
}

export function NewExplorers(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={56} tone="teal" starCount={50} />
      <Sun x={22} y={254} radius={13} coronaScale={7} />
      <Earth x={344} y={226} radius={22} longitude={78} lightAngle={180} shading="half" />
      <Hills y={298} height={30} seed={5} peakCount={3} color={PALETTE.darkMetal} />
      <CrateredGround y={290} depth={150} seed={21} craterCount={5} />
      <path d="M70 346L400 336V368L70 356ZM290 402L400 398V414L290 410Z" fill={PALETTE.shadow} opacity={0.25} />
      <VikramLander x={146} y={348} scale={1.7} />
      <path
        d="M212 388Q230 406 276 406M250 386Q260 396 280 397"
        fill="none"
        stroke="#6A66B0"
        strokeWidth={3}
        strokeDasharray="1 6"
      />
      <PragyanRover x={316} y={406} scale={1.2} />
    </SceneFrame>
  );
}
