import { Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { SpriteImage, useSpriteImage } from '../../../../components/scene/Sprite';
import type { SceneFrame } from '../scene-frame.rules';
import type { PassingObject } from '../scenery.constants';
import { getPassingPlacement, type Placement } from '../scenery.rules';
import type { FrameProps } from './frame-props.types';

const PUFF_SIZE = 80;

type MovingGroupProps<Item> = FrameProps & {
  item: Item;
  /** A worklet. */
  getPlacement: (frame: SceneFrame, item: Item) => Placement;
  children: ReactNode;
};

function MovingGroup<Item>({ frame, item, getPlacement, children }: MovingGroupProps<Item>): ReactElement {
  const transform = useDerivedValue(() => {
    const { x, y, scale } = getPlacement(frame.get(), item);
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  return <Group transform={transform}>{children}</Group>;
}

type PassingSpritesProps = FrameProps & { asset: string; objects: readonly PassingObject[] };

export function PassingSprites({ frame, asset, objects }: PassingSpritesProps): ReactElement[] {
  const image = useSpriteImage(asset);
  return objects.map((object, index) => (
    <MovingGroup key={index} frame={frame} item={object} getPlacement={getPassingPlacement}>
      <SpriteImage image={image} width={object.width} />
    </MovingGroup>
  ));
}

type SmokeProps = Pick<MovingGroupProps<number>, 'frame' | 'getPlacement'> & { puffCount: number };

export function Smoke({ frame, puffCount, getPlacement }: SmokeProps): ReactElement[] {
  const image = useSpriteImage('rocket-lab/smoke-puff');
  return Array.from({ length: puffCount }, (_, index) => (
    <MovingGroup key={index} frame={frame} item={index} getPlacement={getPlacement}>
      <SpriteImage image={image} width={PUFF_SIZE} />
    </MovingGroup>
  ));
}
