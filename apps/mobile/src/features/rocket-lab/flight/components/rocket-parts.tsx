import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../../components/scene/Sprite';
import { CARGO_ASSETS } from '../../design.constants';
import { getStageShape, NOZZLE_HEIGHT } from '../../drawing/rocket-shape.rules';
import type { CargoId } from '../../rocket-lab.schema';
import { getRocketPlacement } from '../scene-frame.rules';
import { TRAIL_PUFF_COUNT } from '../scenery.constants';
import { getTrailPuffPlacement } from '../scenery.rules';
import { Flame } from './Flame';
import type { FrameProps } from './frame-props.types';
import { Smoke } from './MovingSprites';

const MAX_PARACHUTE_ALTITUDE = 40_000;

type RocketPartProps = FrameProps & { stageCount: number };

/** Draws `children` in the rocket's own coordinates. */
export function RocketGroup({ frame, stageCount, children }: RocketPartProps & { children: ReactNode }): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y, scale, pivotY } = getRocketPlacement(frame.get(), stageCount);
    return [{ translateX: x }, { translateY: y }, { rotate: frame.get().tilt }, { scale }, { translateY: -pivotY }];
  });
  return <Group transform={transform}>{children}</Group>;
}

export function Exhaust({ frame, stageCount }: RocketPartProps): ReactElement {
  const shape = useDerivedValue(() => getStageShape(stageCount, frame.get().stageIndex));
  const transform = useDerivedValue(() => [{ translateY: shape.get().bottom + NOZZLE_HEIGHT }]);
  const flameSize = useDerivedValue(() => frame.get().throttle * (0.2 + 0.4 * shape.get().nozzleOffsets.length));
  return (
    <Group transform={transform}>
      <Smoke frame={frame} puffCount={TRAIL_PUFF_COUNT} getPlacement={getTrailPuffPlacement} />
      <Flame frame={frame} size={flameSize} />
    </Group>
  );
}

/** Rises out of the fairing and stays upright, under a parachute where there is air. */
export function ReleasedCargo({ frame, cargoId }: FrameProps & { cargoId: CargoId }): ReactElement {
  const transform = useDerivedValue(() => {
    const { releaseFraction, tilt, sceneSeconds } = frame.get();
    return [
      { translateY: -24 - 76 * releaseFraction },
      { rotate: 0.12 * Math.sin(sceneSeconds * 2) - tilt },
      { scale: releaseFraction },
    ];
  });
  const parachuteOpacity = useDerivedValue((): number => (frame.get().altitude < MAX_PARACHUTE_ALTITUDE ? 1 : 0));
  return (
    <Group transform={transform}>
      <Group opacity={parachuteOpacity}>
        <Sprite asset="rocket-lab/parachute" y={-56} width={116} />
      </Group>
      <Sprite asset={CARGO_ASSETS[cargoId]} width={92} />
    </Group>
  );
}
