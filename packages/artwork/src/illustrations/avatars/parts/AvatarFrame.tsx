import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { Group } from '../../../parts/core/Group';
import { Clip, Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';

type AvatarFrameProps = {
  ringColor: string;
  collarColor?: string;
  /** A face about 54 wide, drawn around the origin. */
  children: ReactNode;
};

export function AvatarFrame({ ringColor, collarColor = PALETTE.gold, children }: AvatarFrameProps): ReactElement {
  const visorShape = <circle cy={-2} r={39} />;
  return (
    <TileFrame>
      <Group x={100} y={100} scale={100 / 56}>
        <Clip shape={<circle r={56} />}>
          <circle r={56} fill={ringColor} />
          <rect x={-36} y={37} width={72} height={40} rx={18} fill={PALETTE.lightMetal} />
          <rect x={-49.5} y={-11} width={99} height={19} rx={6} fill={PALETTE.metal} />
          <circle cy={-2} r={45.5} fill={PALETTE.metal} />
          <circle cx={-1} cy={-3} r={44} fill={PALETTE.white} />
          <Gradient colors={['#232868', '#4249A8']}>{visorShape}</Gradient>
          <Clip shape={visorShape}>
            <Group y={4} scale={1.1}>
              {children}
            </Group>
          </Clip>
          <path d="M-34-10a35 35 0 0 1 6-13" fill="none" stroke={PALETTE.white} strokeWidth={2.6} opacity={0.5} />
          <rect x={-20} y={40} width={40} height={7} rx={3.5} fill={collarColor} />
        </Clip>
      </Group>
    </TileFrame>
  );
}
