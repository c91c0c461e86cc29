import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { CARGO_ASSETS, PAINT_COLORS } from '../design.constants';
import type { CargoId, PaintId } from '../rocket-lab.schema';
import { NoseDrawing } from './NoseDrawing';
import { getStageShape, type RocketPose } from './rocket-shape.rules';
import { StageDrawing } from './StageDrawing';

/** A dropped stage has shrunk to nothing after this many seconds. */
const FALL_SECONDS = 5;

export type RocketAppearance = { stageCount: number; paintId: PaintId; cargoId: CargoId };

type RocketDrawingProps = { appearance: RocketAppearance; pose: DerivedValue<RocketPose> };

function SeparableStage({ appearance, pose, stageIndex }: RocketDrawingProps & { stageIndex: number }): ReactElement {
  const shape = getStageShape(appearance.stageCount, stageIndex);
  const fuelFraction = useDerivedValue(() => pose.get().fuelFractions[stageIndex] ?? 0);
  const transform = useDerivedValue(() => {
    const age = Math.min(pose.get().separationAges[stageIndex] ?? 0, FALL_SECONDS);
    return [
      { translateX: 14 * age * age },
      { translateY: shape.bottom + 26 * age + 12 * age * age },
      { rotate: -0.2 * age * age },
      { scale: 1 - age / FALL_SECONDS },
    ];
  });
  return (
    <Group transform={transform}>
      <StageDrawing
        shape={shape}
        paintColor={PAINT_COLORS[appearance.paintId]}
        fuelFraction={fuelFraction}
        hasFins={stageIndex === 0}
      />
    </Group>
  );
}

export function RocketDrawing({ appearance, pose }: RocketDrawingProps): ReactElement {
  const { stageCount, paintId, cargoId } = appearance;
  // Each stage covers the nozzles of the one above it.
  const topDownIndexes = Array.from({ length: stageCount }, (_, index) => stageCount - 1 - index);
  return (
    <>
      <NoseDrawing pose={pose} paintColor={PAINT_COLORS[paintId]} cargoAsset={CARGO_ASSETS[cargoId]} />
      {topDownIndexes.map((stageIndex) => (
        <SeparableStage key={stageCount - stageIndex} appearance={appearance} pose={pose} stageIndex={stageIndex} />
      ))}
    </>
  );
}
