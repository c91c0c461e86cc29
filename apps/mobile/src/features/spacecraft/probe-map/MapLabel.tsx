import type { SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { LABEL_HEIGHT } from '../../../components/scene/canvas-label.constants';
import { CanvasLabel } from '../../../components/scene/CanvasLabel';
import { TranslatedGroup } from '../../../components/scene/TranslatedGroup';
import { ORIGIN, type Point } from '../../../platform/point.rules';

type MapLabelProps = {
  text: string;
  /** `null` hides the label. */
  center: DerivedValue<Point | null>;
  font: SkFont | null;
  isSelected?: boolean;
};

export function MapLabel({ center, ...labelProps }: MapLabelProps): ReactElement {
  const point = useDerivedValue(() => center.get() ?? ORIGIN);
  const opacity = useDerivedValue((): number => (center.get() ? 1 : 0));
  return (
    <TranslatedGroup point={point} opacity={opacity}>
      <CanvasLabel {...labelProps} top={-LABEL_HEIGHT / 2} />
    </TranslatedGroup>
  );
}
