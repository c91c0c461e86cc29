import type { SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Box } from '../../../components/scene/box.rules';
import { CanvasLabel } from '../../../components/scene/CanvasLabel';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { ORIGIN } from '../../../platform/point.rules';

type MapLabelProps = {
  text: string;
  /** `null` hides the label. */
  box: DerivedValue<Box | null>;
  font: SkFont | null;
  isSelected?: boolean;
};

export function MapLabel({ box, ...labelProps }: MapLabelProps): ReactElement {
  const topCenter = useDerivedValue(() => {
    const labelBox = box.get();
    return labelBox ? { x: labelBox.x, y: labelBox.y - labelBox.height / 2 } : ORIGIN;
  });
  const opacity = useDerivedValue((): number => (box.get() ? 1 : 0));
  return (
    <TranslatedGroup point={topCenter} opacity={opacity}>
      <CanvasLabel {...labelProps} top={0} />
    </TranslatedGroup>
  );
}
