import { colors } from '@orbitling/ui';
import { Circle, Group, Path, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { CanvasLabel } from '../../../../components/scene/CanvasLabel';
import { TranslatedGroup } from '../../../../components/scene/TranslatedGroup';
import { ORIGIN } from '../../../../platform/point.rules';
import { LABEL_OFFSET, type MarkerLayout } from '../markers.rules';
import type { FeatureKind, MoonFeature } from '../moon-features.rules';
import { KIND_APPEARANCES } from '../moon-map.constants';

const SELECTED_TRANSFORM = [{ scale: 1.4 }];

/** Each kind has its own shape, so that color is not the only cue: a dot, a ring or a triangle. */
function MarkerShape({ kind }: { kind: FeatureKind }): ReactElement {
  const color = colors.foreground[KIND_APPEARANCES[kind].color];
  return (
    <>
      <Circle cx={0} cy={0} r={6.5} color={colors.background.label} />
      {kind === 'sea' && <Circle cx={0} cy={0} r={4} color={color} />}
      {kind === 'crater' && <Circle cx={0} cy={0} r={3.5} style="stroke" strokeWidth={2} color={color} />}
      {kind === 'landing-site' && <Path path="M0 -5L4.4 3H-4.4Z" color={color} />}
    </>
  );
}

type FeatureMarkerProps = {
  feature: MoonFeature;
  layouts: DerivedValue<MarkerLayout[]>;
  index: number;
  font: SkFont | null;
  isSelected: boolean;
};

export function FeatureMarker({ feature, layouts, index, font, isSelected }: FeatureMarkerProps): ReactElement {
  const point = useDerivedValue(() => layouts.get()[index] ?? ORIGIN);
  const opacity = useDerivedValue((): number => (layouts.get()[index]?.isVisible ? 1 : 0));
  const labelOpacity = useDerivedValue(() => (layouts.get()[index]?.hasLabel ? 1 : 0));

  return (
    <TranslatedGroup point={point} opacity={opacity}>
      <Group transform={isSelected ? SELECTED_TRANSFORM : []}>
        <MarkerShape kind={feature.kind} />
      </Group>
      <Group opacity={labelOpacity}>
        <CanvasLabel text={feature.name} font={font} top={LABEL_OFFSET} isSelected={isSelected} />
      </Group>
    </TranslatedGroup>
  );
}
