import type { ReactElement } from 'react';
import { Ganymede } from '../../parts/bodies/Ganymede';
import { Mercury } from '../../parts/bodies/Mercury';
import { Moon } from '../../parts/bodies/Moon';
import { SceneFrame } from '../../parts/core/frames';
import type { Point } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Confetti } from '../../parts/scenery/Confetti';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const UNITS_PER_KM = 0.0245;
const RADII = { ganymede: 2634 * UNITS_PER_KM, mercury: 2440 * UNITS_PER_KM, moon: 1737 * UNITS_PER_KM };

function PodiumStep({ x, y, color }: Point & { color: string }): ReactElement {
  return (
    <Group x={x} y={y}>
      <ShadedShape path="M-63 0H63V170H-63Z" color={PALETTE.purple} depth={8} />
      <path d="M-60 4H60" fill="none" stroke={PALETTE.violet} strokeWidth={10} />
      <path d="M-14 9H14L0 36Z" fill={PALETTE.coral} />
      <circle cy={38} r={14} fill={color} />
      <Sparkle x={0} y={38} radius={9} />
    </Group>
  );
}

export function MoonSizes(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={531} tone="magenta" />
      <Gradient colors={['#FFF3D600', '#FFF3D655']}>
        <path d="M170 0H230L310 440H90Z" />
      </Gradient>
      <Confetti x={200} y={240} radius={125} />
      <PodiumStep x={73} y={330} color={PALETTE.metal} />
      <PodiumStep x={327} y={346} color="#D98A55" />
      <PodiumStep x={200} y={286} color={PALETTE.gold} />
      <Mercury x={71} y={329 - RADII.mercury} radius={RADII.mercury} />
      <Ganymede x={200} y={285 - RADII.ganymede} radius={RADII.ganymede} />
      <Moon x={327} y={345 - RADII.moon} radius={RADII.moon} />
    </SceneFrame>
  );
}
