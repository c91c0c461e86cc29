import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../../components/scene/Sprite';
import { getRangeFraction, getSmoothStep } from '../../../../platform/interpolation.rules';
import { PAINT_COLORS } from '../../design.constants';
import { ROCKET_COLORS } from '../../drawing/drawing.constants';
import { getStageShape, NOZZLE_HEIGHT } from '../../drawing/rocket-shape.rules';
import type { RocketAppearance } from '../../drawing/RocketDrawing';
import { StageDrawing } from '../../drawing/StageDrawing';
import { BOOSTER_SECONDS } from '../flight.constants';
import { Flame } from './Flame';
import type { FrameProps } from './frame-props.types';

const RADIUS = 78;
const EDGE_MARGIN = 16;
const CENTER_Y = 428;
const CLIP = { rect: { x: -RADIUS, y: -RADIUS, width: 2 * RADIUS, height: 2 * RADIUS }, rx: RADIUS, ry: RADIUS };
const POP_SECONDS = 0.4;
const BOOSTER_SCALE = 0.52;
const LANDED_Y = 31;
const DESCENT_HEIGHT = 120;

type BoosterInsetProps = FrameProps & { appearance: RocketAppearance; rightEdgeX: number };

/** A round window on the first stage, which brakes at a constant rate onto a ship. */
export function BoosterInset({ frame, appearance, rightEdgeX }: BoosterInsetProps): ReactElement {
  const { appearance: startSeconds, touchdown, disappearance } = BOOSTER_SECONDS;
  const shape = getStageShape(appearance.stageCount, 0);
  const edge = shape.width / 2;
  const legsPath = `M${edge} -30L${edge + 26} 22L${edge} -4M${-edge} -30L${-edge - 26} 22L${-edge} -4`;
  const age = useDerivedValue(() => frame.get().separationAges[0] ?? 0);
  const remainingFraction = useDerivedValue(() => 1 - getRangeFraction(age.get(), startSeconds, touchdown));
  const insetTransform = useDerivedValue(() => [
    { translateX: rightEdgeX - RADIUS - EDGE_MARGIN },
    { translateY: CENTER_Y },
    {
      scale:
        getSmoothStep(age.get(), startSeconds, startSeconds + POP_SECONDS) -
        getSmoothStep(age.get(), disappearance - POP_SECONDS, disappearance),
    },
  ]);
  const boosterTransform = useDerivedValue(() => [
    { translateY: LANDED_Y - DESCENT_HEIGHT * remainingFraction.get() ** 2 },
    { rotate: 0.25 * remainingFraction.get() ** 2 },
    { scale: BOOSTER_SCALE },
  ]);
  const legsTransform = useDerivedValue(() => [{ scale: 1 - 0.6 * getSmoothStep(remainingFraction.get(), 0.5, 0.8) }]);
  const flameSize = useDerivedValue(() => 0.8 * remainingFraction.get() ** 0.4);
  const fuelFraction = useDerivedValue(() => 0.1 * remainingFraction.get());

  return (
    <Group transform={insetTransform}>
      <Group clip={CLIP}>
        <Sprite asset="rocket-lab/landing-ship" width={2 * RADIUS} />
        <Group clip={{ ...CLIP.rect, height: RADIUS + LANDED_Y + 15 }}>
          <Group transform={boosterTransform}>
            <Group transform={[{ translateY: NOZZLE_HEIGHT }]}>
              <Flame frame={frame} size={flameSize} />
            </Group>
            <Group transform={legsTransform}>
              <Path path={legsPath} color={ROCKET_COLORS.hull} style="stroke" strokeWidth={5} strokeJoin="round" />
            </Group>
            <StageDrawing
              shape={shape}
              paintColor={PAINT_COLORS[appearance.paintId]}
              fuelFraction={fuelFraction}
              hasFins
            />
          </Group>
        </Group>
      </Group>
      <Circle cx={0} cy={0} r={RADIUS} color={ROCKET_COLORS.hull} style="stroke" strokeWidth={4} />
    </Group>
  );
}
