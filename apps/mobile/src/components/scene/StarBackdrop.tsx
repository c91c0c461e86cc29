import { colors, type Size } from '@orbitling/ui';
import { LinearGradient, Points, Rect } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { createSeededRandom } from '../../platform/random.rules';

const SKY_COLORS = ['#17296F', colors.background.page, '#2A1670'];
const STAR_LAYERS = [
  { diameter: 1.2, opacity: 0.45, areaPerStar: 1500 },
  { diameter: 2, opacity: 0.65, areaPerStar: 6000 },
  { diameter: 3, opacity: 0.9, areaPerStar: 24_000 },
];

/** A decorative gradient and star field that fills a `SceneCanvas`. */
export const StarBackdrop = memo(function StarBackdrop({ width, height }: Size): ReactElement {
  const random = createSeededRandom('star-backdrop');
  return (
    <>
      <Rect width={width} height={height}>
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: width, y: height }} colors={SKY_COLORS} />
      </Rect>
      {STAR_LAYERS.map(({ diameter, opacity, areaPerStar }) => (
        <Points
          key={diameter}
          points={Array.from({ length: (width * height) / areaPerStar }, () => ({
            x: random() * width,
            y: random() * height,
          }))}
          mode="points"
          style="stroke"
          strokeCap="round"
          strokeWidth={diameter}
          color={colors.foreground.reading}
          opacity={opacity}
        />
      ))}
    </>
  );
});
