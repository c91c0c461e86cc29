import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';

function RibbonTail({ isMirrored }: { isMirrored?: boolean }): ReactElement {
  return (
    <Group x={100} y={14} isMirrored={isMirrored}>
      <Group x={-8} rotation={15}>
        <Gradient colors={['#D9455A', PALETTE.coral, '#FF8078']}>
          <path d="M-26 0H26V176L0 152-26 176Z" />
        </Gradient>
        <path d="M-18 0V168M18 0V168" stroke={PALETTE.cream} strokeWidth={2.5} strokeLinecap="butt" />
      </Group>
    </Group>
  );
}

export function Ribbon(): ReactElement {
  return (
    <TileFrame>
      <RibbonTail />
      <RibbonTail isMirrored />
    </TileFrame>
  );
}
