import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';

export function BorrowedLight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={41} />
      <Gradient direction="horizontal" colors={['#FFC83D88', '#FFC83D18']}>
        <path d="M40 110L312 138V242L40 270Z" />
      </Gradient>
      <Gradient colors={['#FFFFFF55', '#FFFFFF10']}>
        <path d="M272 220L314 240 287 388 238 322Z" />
      </Gradient>
      <Sun x={10} y={200} radius={92} />
      <Moon x={312} y={190} radius={54} lightAngle={180} shading="half" />
      <Earth x={214} y={386} radius={74} lightAngle={205} shading="half" longitude={20} />
      <Arrow from={{ x: 120, y: 190 }} to={{ x: 246, y: 190 }} color={PALETTE.gold} width={7} />
      <Arrow from={{ x: 286, y: 250 }} to={{ x: 268, y: 324 }} color={PALETTE.white} width={6} />
    </SceneFrame>
  );
}
