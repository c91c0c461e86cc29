import type { Size } from '@orbitling/ui';
import { Group } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { SceneCanvas } from '../../../../components/scene/SceneCanvas';
import { Sprite } from '../../../../components/scene/Sprite';
import { getStageShape, getStandingScale, NOZZLE_HEIGHT, type RocketPose } from '../../drawing/rocket-shape.rules';
import { RocketDrawing, type RocketAppearance } from '../../drawing/RocketDrawing';
import { SceneViewport } from '../../drawing/SceneViewport';
import type { Design } from '../../rocket-lab.schema';
import { builderMessages as messages } from '../builder.messages';

const HANGAR_UNITS = { width: 800, height: 460 };
const FLOOR_Y = 402;
const ROCKET_HEIGHT = 272;

type HangarSceneProps = { size: Size; appearance: RocketAppearance; liveDesign: DerivedValue<Design> };

export function HangarScene({ size, appearance, liveDesign }: HangarSceneProps): ReactElement {
  const { stageCount, paintId, cargoId } = appearance;
  const pose = useDerivedValue((): RocketPose => {
    const { payloadKg, fuelPercent } = liveDesign.get();
    const fuelFractions = Array.from({ length: stageCount }, () => fuelPercent / 100);
    return { payloadKg, fuelFractions, separationAges: [], releaseFraction: 0 };
  });
  const transform = [
    { translateY: FLOOR_Y },
    { scale: getStandingScale(stageCount, ROCKET_HEIGHT) },
    { translateY: -getStageShape(stageCount, 0).bottom - NOZZLE_HEIGHT },
  ];
  return (
    <SceneCanvas description={messages.scene(stageCount, messages.paints[paintId], messages.cargoNames[cargoId])}>
      <SceneViewport size={size} units={HANGAR_UNITS}>
        <Sprite asset="rocket-lab/hangar" y={HANGAR_UNITS.height / 2} {...HANGAR_UNITS} />
        <Group transform={transform}>
          <RocketDrawing appearance={appearance} pose={pose} />
        </Group>
      </SceneViewport>
    </SceneCanvas>
  );
}
