import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { LIVERY } from '../rockets/livery';
import { ShadedShape } from './ShadedShape';

/** 100 × 62 units, facing right, with its origin on the rail under its center. */
export function Locomotive(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-30} y={-52} width={10} height={10} rx={2} fill={LIVERY.nozzle} />
      <ShadedShape path="M-48-12V-38Q-48-44-42-44H6V-58H36Q42-58 44-50L50-30V-12Z" color="#2FB58A">
        <path d="M-50-22H52" stroke={PALETTE.gold} strokeWidth={5} />
        <path d="M-38-38v8M-30-38v8M-22-38v8M-14-38v8" stroke={PALETTE.indigo} strokeWidth={2.5} />
      </ShadedShape>
      <path d="M13-51H24V-37H13ZM28-51H37L41-37H28Z" fill={PALETTE.cyan} />
      <rect x={-51} y={-15} width={104} height={6} rx={3} fill={PALETTE.coral} />
      <circle cx={48} cy={-29} r={3.5} fill={PALETTE.cream} />
      {[-36, -18, 18, 36].map((x) => (
        <circle key={x} cx={x} cy={-7} r={5} fill={PALETTE.metal} stroke={LIVERY.carbon} strokeWidth={4} />
      ))}
    </Group>
  );
}
