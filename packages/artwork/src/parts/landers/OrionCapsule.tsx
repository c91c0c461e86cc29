import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';

const WING_ANGLES = [-22, 26, 154, 202];

function SolarWing({ rotation }: { rotation: number }): ReactElement {
  return (
    <Group y={30} rotation={rotation}>
      <path d="M10 0H90" stroke={PALETTE.metal} strokeWidth={2.5} />
      {[32, 55, 78].map((x) => (
        <Group key={x} x={x}>
          <rect y={-8} width={21} height={16} rx={2} fill={PALETTE.blue} />
          <path d="M7-8V8M14-8V8M0 0H21" stroke={PALETTE.cyan} strokeWidth={0.7} opacity={0.7} />
        </Group>
      ))}
    </Group>
  );
}

function ServiceModule(): ReactElement {
  return (
    <g>
      {WING_ANGLES.map((angle) => (
        <SolarWing key={angle} rotation={angle} />
      ))}
      <path d="M-5 38H5Q11 46 11 56H-11Q-11 46-5 38Z" fill={PALETTE.darkMetal} />
      <rect x={-24} y={6} width={48} height={34} rx={4} fill={PALETTE.white} />
      <path d="M10 6H24V36Q24 40 20 40H10Z" fill={PALETTE.metal} />
      <path d="M-22 20H22M-22 30H22" stroke={PALETTE.midMetal} />
      <path d="M-32-1H32V8L25 13H-25L-32 8Z" fill={PALETTE.lightMetal} />
      <path d="M-22 5H-8" stroke={PALETTE.coral} strokeWidth={3} />
    </g>
  );
}

function CrewModule(): ReactElement {
  return (
    <g>
      <rect x={-8} y={-43} width={16} height={7} rx={2} fill={PALETTE.darkMetal} />
      <path d="M-32-3Q0 9 32-3Z" fill="#C9793F" />
      <Gradient direction="horizontal" colors={[PALETTE.metal, PALETTE.white, PALETTE.metal, PALETTE.darkMetal]}>
        <path d="M-32-3L-12-38H12L32-3Z" />
      </Gradient>
      <path d="M-13-25H-4V-18H-16ZM13-25H4V-18H16Z" fill={PALETTE.indigo} />
      <path d="M-15-31H15M-20-9h1M-14-9h1M14-9h1M20-9h1" stroke={PALETTE.darkMetal} strokeWidth={2} />
    </g>
  );
}

type OrionCapsuleProps = TransformProps & { hasServiceModule?: boolean };

/** Orion with its nose up, 190 × 125 units. The origin is the center of the heat shield. */
export function OrionCapsule({ hasServiceModule = true, ...transform }: OrionCapsuleProps): ReactElement {
  return (
    <Group {...transform}>
      <CrewModule />
      {hasServiceModule && <ServiceModule />}
    </Group>
  );
}
