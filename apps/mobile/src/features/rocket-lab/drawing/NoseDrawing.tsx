import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Sprite } from '../../../components/scene/Sprite';
import { ROCKET_COLORS } from './drawing.constants';
import { getNoseScale, NOSE_HEIGHT, type RocketPose } from './rocket-shape.rules';

const HALF_PATH = `M-0.4 4H14L23-6V-24Q23-56 3-${NOSE_HEIGHT - 2}Q1-${NOSE_HEIGHT}-0.4-${NOSE_HEIGHT}Z`;
const TIP_PATH = 'M-1-47Q12-47 24-51V-80H-1Z';
const SHADOW_PATHS = ['M7 4V-24Q7-56 0-78H24V4Z', 'M16 4V-24Q16-56 1-78H24V4Z'];
const PORTHOLE = { cx: 0, cy: -24, r: 15 };
const PORTHOLE_CLIP = { rect: { x: -15, y: -39, width: 30, height: 30 }, rx: 15, ry: 15 };

type NoseProps = { pose: DerivedValue<RocketPose>; paintColor: string };

/** `side` is 1 for the right half and -1 for the left. */
function FairingHalf({ pose, paintColor, side }: NoseProps & { side: number }): ReactElement {
  const transform = useDerivedValue(() => [
    { scaleX: side },
    { translateX: 16 },
    { rotate: pose.get().releaseFraction * 0.85 },
    { translateX: -16 },
  ]);
  return (
    <Group transform={transform}>
      <Path path={HALF_PATH} color={ROCKET_COLORS.hull} />
      <Group clip={HALF_PATH}>
        <Path path={TIP_PATH} color={paintColor} />
        {side > 0 && SHADOW_PATHS.map((path) => <Path key={path} path={path} color={ROCKET_COLORS.shadow} />)}
      </Group>
    </Group>
  );
}

/** A fairing that opens, with the cargo behind a porthole while it is closed. */
export function NoseDrawing({ pose, paintColor, cargoAsset }: NoseProps & { cargoAsset: string }): ReactElement {
  const transform = useDerivedValue(() => [{ scale: getNoseScale(pose.get().payloadKg) }]);
  const portholeOpacity = useDerivedValue(() => Math.max(0, 1 - pose.get().releaseFraction * 8));
  return (
    <Group transform={transform}>
      <FairingHalf pose={pose} paintColor={paintColor} side={-1} />
      <FairingHalf pose={pose} paintColor={paintColor} side={1} />
      <Group opacity={portholeOpacity}>
        <Circle {...PORTHOLE} color={ROCKET_COLORS.glass} />
        <Group clip={PORTHOLE_CLIP}>
          <Sprite asset={cargoAsset} y={PORTHOLE.cy + 4} width={38} />
        </Group>
        <Circle {...PORTHOLE} color={ROCKET_COLORS.band} style="stroke" strokeWidth={3} />
      </Group>
    </Group>
  );
}
