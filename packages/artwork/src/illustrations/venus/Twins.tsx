import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';

export function Twins(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={72} tone="magenta" />
      <Glow x={104} y={256} radius={150} color={PALETTE.gold} opacity={0.4} />
      <Glow x={296} y={256} radius={150} color={PALETTE.sky} opacity={0.4} />
      <path
        d="M14 165H386M14 347H386"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={2}
        strokeDasharray="1 8"
        opacity={0.8}
      />
      <Venus x={102} y={256} radius={84} />
      <Earth x={296} y={256} radius={88} longitude={100} />
    </SceneFrame>
  );
}
