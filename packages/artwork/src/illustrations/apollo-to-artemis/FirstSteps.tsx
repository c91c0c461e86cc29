import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ApolloLander } from '../../parts/landers/ApolloLander';
import { CrateredGround, Rock } from '../../parts/scenery/terrain';

const BOOT_PRINTS = [
  { x: 140, y: 352, scale: 0.4 },
  { x: 132, y: 368, scale: 0.5 },
  { x: 166, y: 373, scale: 0.58 },
  { x: 160, y: 395, scale: 0.72 },
  { x: 208, y: 394, scale: 0.8 },
  { x: 222, y: 419, scale: 0.95 },
];

function BootPrint(transform: TransformProps): ReactElement {
  return (
    <Group {...transform} rotation={16}>
      <rect x={-22} y={-7} width={46} height={17} rx={8.5} fill={PALETTE.lightMetal} />
      <rect x={-23} y={-9} width={46} height={17} rx={8.5} fill="#6A66B0" />
      <path d="M-14-5V4M-7-6V5M0-6V5M7-6V5M14-5V4" fill="none" stroke={PALETTE.midMetal} strokeWidth={2.6} />
    </Group>
  );
}

export function FirstSteps(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={54} tone="midnight" starCount={30} />
      <Earth x={326} y={152} radius={28} />
      <CrateredGround y={282} depth={158} seed={3} craterCount={3} />
      <ellipse cx={146} cy={334} rx={136} ry={13} fill={PALETTE.shadow} opacity={0.25} />
      <ellipse cx={318} cy={401} rx={48} ry={8} fill={PALETTE.shadow} opacity={0.25} />
      <ApolloLander x={140} y={332} scale={1.55} />
      {BOOT_PRINTS.map((print) => (
        <BootPrint key={print.x} {...print} />
      ))}
      <Astronaut x={306} y={402} scale={1.25} pose="wave" visor="gold" stripeColor={PALETTE.midMetal} />
      <Rock x={40} y={424} scale={1.1} />
    </SceneFrame>
  );
}
