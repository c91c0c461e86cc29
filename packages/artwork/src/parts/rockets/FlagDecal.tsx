import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import { LIVERY } from './livery';

const FLAG_DESIGNS = {
  usa: (
    <>
      {[-10, -4.3, 1.4, 7.1].map((y) => (
        <rect key={y} x={-15} y={y} width={30} height={2.9} fill={LIVERY.red} />
      ))}
      <rect x={-15} y={-1.4} width={14} height={11.4} fill={LIVERY.blue} />
    </>
  ),
  china: (
    <>
      <rect x={-15} y={-10} width={30} height={20} fill={LIVERY.red} />
      <path d="M-8 8l2.6-8-6.8 5h8.4l-6.8-5Z" fill={PALETTE.gold} />
    </>
  ),
  india: (
    <>
      <rect x={-15} y={3.4} width={30} height={6.6} fill={PALETTE.orange} />
      <rect x={-15} y={-10} width={30} height={6.6} fill="#1FA463" />
      <circle r={2.8} fill={LIVERY.blue} />
    </>
  ),
  japan: <circle r={6.5} fill={LIVERY.red} />,
  korea: (
    <>
      <circle r={7} fill={LIVERY.blue} />
      <path d="M-7 0a7 7 0 0 0 14 0Q3.5 5 0 0T-7 0Z" fill={LIVERY.red} />
      <path d="M-13 4l3 4M13 4l-3 4M-13-4l3-4M13-4l-3-4" stroke={LIVERY.carbon} strokeWidth={2.5} />
    </>
  ),
  europe: (
    <>
      <rect x={-15} y={-10} width={30} height={20} fill={LIVERY.blue} />
      <circle r={6.5} fill="none" stroke={PALETTE.gold} strokeWidth={2} strokeDasharray="0.01 3.39" />
    </>
  ),
};

type FlagDecalProps = { flag: keyof typeof FLAG_DESIGNS; x?: number; y: number; width: number };

/** A simplified flag centered on (`x`, `y`). Belongs inside a `Vehicle`. */
export function FlagDecal({ flag, x, y, width }: FlagDecalProps): ReactElement {
  return (
    <Group x={x} y={y} scale={width / 30}>
      <rect x={-15} y={-10} width={30} height={20} fill={PALETTE.white} />
      {FLAG_DESIGNS[flag]}
    </Group>
  );
}
