import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Clip } from '../core/paint';
import { PALETTE } from '../core/palette';
import { Sky } from '../core/sky';
import { Cloud } from './Cloud';
import { Tree } from './plants';
import { Hills } from './terrain';

/** 120 × 120 units, with the origin at the upper left corner. */
export function SunnyWindow(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Clip shape={<rect width={120} height={120} rx={6} />}>
        <Sky colors={[PALETTE.sky, '#DDF6FF']} width={120} height={120} />
        <Cloud x={40} y={42} scale={0.45} />
        <Hills y={112} width={120} height={20} depth={20} />
        <Tree x={90} y={112} scale={0.5} />
      </Clip>
      <path d="M0 0H120V120H0ZM60 0V120M0 60H120M-8 122H128" fill="none" stroke={PALETTE.white} strokeWidth={6} />
      <path d="M-14-8H28Q26 44-4 70L4 116H-14ZM134-8H92Q94 44 124 70L116 116H134Z" fill={PALETTE.coral} />
    </Group>
  );
}
