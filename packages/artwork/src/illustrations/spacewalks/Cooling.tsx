import type { ReactElement } from 'react';
import { Head, SKIN_COLORS } from '../../parts/characters/Head';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Porthole } from '../../parts/spacecraft/Porthole';
import { StationInterior } from '../../parts/spacecraft/StationInterior';

const LIMBS_PATH = 'M-14-94-32-76-40-54M14-94 32-80 46-96M-9-54-13-8M9-54 13-8';

function CoolingGarment(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-42-47-44-42M51-102 54-107M0-106v6" stroke={SKIN_COLORS.dark} strokeWidth={11} />
      <path d="M-40-45-35-42M49-104 45-109" stroke={SKIN_COLORS.dark} strokeWidth={4.5} />
      <path d="M-13-3h-7M13-3h7" stroke={PALETTE.metal} strokeWidth={9} />
      <path d={LIMBS_PATH} fill="none" stroke={PALETTE.white} strokeWidth={14} />
      <path d={LIMBS_PATH} fill="none" stroke={PALETTE.sky} strokeWidth={8} />
      <path d={LIMBS_PATH} fill="none" stroke={PALETTE.white} strokeWidth={4.4} />
      <rect x={-18} y={-103} width={36} height={56} rx={11} fill={PALETTE.white} />
      <path
        d="M-12-54V-92a3 3 0 0 1 6 0V-58a3 3 0 0 0 6 0V-92a3 3 0 0 1 6 0V-58a3 3 0 0 0 6 0V-94"
        fill="none"
        stroke={PALETTE.sky}
        strokeWidth={2}
      />
      <path d="M-12-54Q-30-30-64-34" fill="none" stroke={PALETTE.cyan} strokeWidth={3.4} />
      <path d="M-10-51Q-28-20-64-25" fill="none" stroke={PALETTE.coral} strokeWidth={3.4} />
      <circle cx={-11} cy={-53} r={4} fill={PALETTE.blue} />
      <Group y={-120} scale={0.92}>
        <Head skinTone="dark" hairStyle="short" />
      </Group>
    </Group>
  );
}

const FINGERTIPS = [
  { x: -56, y: -2 },
  { x: -28, y: -56 },
  { x: -2, y: -68 },
  { x: 24, y: -60 },
  { x: 48, y: -38 },
];

function HeatedGlove(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {FINGERTIPS.map(({ x, y }) => (
        <path key={x} d={`M${x * 0.4} 30L${x} ${y}`} stroke={PALETTE.white} strokeWidth={23} />
      ))}
      <rect x={-34} y={-12} width={72} height={76} rx={26} fill={PALETTE.white} />
      <rect x={-20} y={2} width={44} height={38} rx={14} fill={PALETTE.metal} />
      <rect x={-36} y={58} width={76} height={50} rx={8} fill={PALETTE.darkMetal} />
      {FINGERTIPS.map((tip) => (
        <Group key={tip.x} {...tip}>
          <Glow radius={26} color={PALETTE.orange} />
          <circle r={8} fill={PALETTE.orange} />
        </Group>
      ))}
    </Group>
  );
}

export function Cooling(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={['#40209A', '#A85FD8']} />
      <CoolingGarment x={116} y={400} scale={2} />
      <Porthole x={306} y={296} radius={70}>
        <HeatedGlove y={4} />
      </Porthole>
    </SceneFrame>
  );
}
