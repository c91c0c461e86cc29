import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Neptune } from '../../parts/bodies/Neptune';
import { Swirl } from '../../parts/bodies/Swirl';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Specks } from '../../parts/scenery/Specks';

function Cutaway(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-136A136 136 0 0 1 0 136C-64 110-64-110 0-136Z" fill="#BDEBFF" />
      <Gradient colors={['#FFD36B', '#FF7E9E', '#7A4FE0', '#2F6FE0']} direction="radial">
        <path d="M0-112A112 112 0 0 1 0 112C-52 92-52-92 0-112Z" />
      </Gradient>
      <Swirl x={62} y={-48} scale={0.6} rotation={50} color="#FFD9EE" />
      <Swirl x={64} y={48} scale={0.6} rotation={130} color="#FFD9EE" />
      <path d="M0-38A38 38 0 0 1 0 38C-20 30-20-30 0-38Z" fill="#9A5548" />
      <Specks seed={4} x={-4} y={-22} width={30} height={44} count={16} maxRadius={3} color={PALETTE.gold} />
      <path d="M0-136V136C-64 110-64-110 0-136Z" fill={PALETTE.shadow} fillOpacity={0.28} />
      <Sparkle x={20} y={-76} radius={8} />
      <Sparkle x={22} y={78} radius={7} />
      <Sparkle x={92} y={0} radius={6} />
    </Group>
  );
}

export function InsideIceGiant(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={524} tone="ember" />
      <Neptune x={218} y={260} radius={136} />
      <Cutaway x={218} y={260} />
      <Earth x={54} y={384} radius={35} />
    </SceneFrame>
  );
}
