import { colors } from '@orbitling/ui';
import { Circle, Group, Path, RoundedRect, Text, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { LABEL_HEIGHT, LABEL_OFFSET, type Marker, type MarkerLayout } from '../markers.rules';
import type { FeatureKind, MoonFeature } from '../moon-features.repository';
import { KIND_APPEARANCES } from '../moon-map.constants';

const LABEL_PADDING = 7;
const LABEL_BASELINE = LABEL_OFFSET + 14;
const SELECTED_TRANSFORM = [{ scale: 1.4 }];

export function measureLabelWidth(text: string, font: SkFont | null): number {
  const glyphWidths = font?.getGlyphWidths(font.getGlyphIDs(text)) ?? [];
  return glyphWidths.reduce((total, width) => total + width, 2 * LABEL_PADDING);
}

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
  marker: Marker & Pick<MoonFeature, 'kind' | 'name'>;
  layouts: DerivedValue<MarkerLayout[]>;
  index: number;
  font: SkFont | null;
  isSelected: boolean;
};

export function FeatureMarker({ marker, layouts, index, font, isSelected }: FeatureMarkerProps): ReactElement {
  const transform = useDerivedValue(() => {
    const layout = layouts.get()[index];
    return [{ translateX: layout?.x ?? 0 }, { translateY: layout?.y ?? 0 }];
  });
  const opacity = useDerivedValue(() => (layouts.get()[index]?.isVisible ? 1 : 0));
  const labelOpacity = useDerivedValue(() => (layouts.get()[index]?.hasLabel ? 1 : 0));
  const labelLeft = -marker.labelWidth / 2;

  return (
    <Group transform={transform} opacity={opacity}>
      <Group transform={isSelected ? SELECTED_TRANSFORM : []}>
        <MarkerShape kind={marker.kind} />
      </Group>
      <Group opacity={labelOpacity}>
        <RoundedRect
          x={labelLeft}
          y={LABEL_OFFSET}
          width={marker.labelWidth}
          height={LABEL_HEIGHT}
          r={LABEL_HEIGHT / 2}
          color={isSelected ? colors.background.primary : colors.background.label}
        />
        <Text
          x={labelLeft + LABEL_PADDING}
          y={LABEL_BASELINE}
          text={marker.name}
          font={font}
          color={isSelected ? colors.foreground.onPrimary : colors.foreground.default}
        />
      </Group>
    </Group>
  );
}
