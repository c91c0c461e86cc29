import type { Size } from '@orbitling/ui';
import { Group } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { SceneCanvas } from '../../../../components/scene/SceneCanvas';
import { Sprite } from '../../../../components/scene/Sprite';
import { StarBackdrop } from '../../../../components/scene/StarBackdrop';
import type { RocketPose } from '../../drawing/rocket-shape.rules';
import { RocketDrawing, type RocketAppearance } from '../../drawing/RocketDrawing';
import { getCoverScale, SceneViewport } from '../../drawing/SceneViewport';
import { FLIGHT_UNITS } from '../flight.constants';
import { flightMessages as messages } from '../flight.messages';
import { FAR_CLOUDS, LANDMARKS, NEAR_CLOUDS, PAD_PUFF_COUNT } from '../scenery.constants';
import { getPadPuffPlacement } from '../scenery.rules';
import { BoosterInset } from './BoosterInset';
import type { FrameProps } from './frame-props.types';
import { PassingSprites, Smoke } from './MovingSprites';
import { Exhaust, ReleasedCargo, RocketGroup } from './rocket-parts';
import { SkyAndEarth } from './SkyAndEarth';
import { SpeedStreaks } from './SpeedStreaks';

const CLOUD_ASSET = 'rocket-lab/passing-cloud';
const PAD_UNITS_PER_METER = 1.6;

type FlightSceneProps = Size & FrameProps & RocketAppearance & { missionId: string };

// Memoized, because a React update makes Skia rebuild its recording and the screen renders at every cue.
export const FlightScene = memo(function FlightScene(props: FlightSceneProps): ReactElement {
  const { width, height, frame, missionId, ...appearance } = props;
  const { stageCount, cargoId } = appearance;
  const size = { width, height };
  const landmarks = LANDMARKS.filter((landmark) => !landmark.missionId || landmark.missionId === missionId);
  const pose = useDerivedValue((): RocketPose => frame.get());
  const padTransform = useDerivedValue(() => [
    { translateY: Math.min(frame.get().altitude * PAD_UNITS_PER_METER, FLIGHT_UNITS.height) },
  ]);

  return (
    <SceneCanvas description={messages.scene}>
      <StarBackdrop {...size} />
      <SceneViewport size={size} units={FLIGHT_UNITS}>
        <SkyAndEarth frame={frame} />
        {landmarks.map((landmark) => (
          <PassingSprites key={landmark.asset} frame={frame} asset={landmark.asset} objects={[landmark]} />
        ))}
        <PassingSprites frame={frame} asset={CLOUD_ASSET} objects={FAR_CLOUDS} />
        <SpeedStreaks frame={frame} />
        <RocketGroup frame={frame} stageCount={stageCount}>
          <Exhaust frame={frame} stageCount={stageCount} />
        </RocketGroup>
        <Group transform={padTransform}>
          <Sprite asset="rocket-lab/launch-pad" y={FLIGHT_UNITS.height / 2} {...FLIGHT_UNITS} />
          <Smoke frame={frame} puffCount={PAD_PUFF_COUNT} getPlacement={getPadPuffPlacement} />
        </Group>
        <RocketGroup frame={frame} stageCount={stageCount}>
          <ReleasedCargo frame={frame} cargoId={cargoId} />
          <RocketDrawing appearance={appearance} pose={pose} />
        </RocketGroup>
        <PassingSprites frame={frame} asset={CLOUD_ASSET} objects={NEAR_CLOUDS} />
        <BoosterInset
          frame={frame}
          appearance={appearance}
          rightEdgeX={width / 2 / getCoverScale(size, FLIGHT_UNITS)}
        />
      </SceneViewport>
    </SceneCanvas>
  );
});
