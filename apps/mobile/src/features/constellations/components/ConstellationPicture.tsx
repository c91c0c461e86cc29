import { colors } from '@orbitling/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Illustration } from '../../../components/Illustration';
import { createFrameView } from '../../../components/scene/sky-projection.rules';
import { getFigureAsset } from '../catalog.rules';
import type { Constellation, StarLine } from '../constellations.types';
import { createLinesPath, projectPatternStars } from '../pattern.rules';

/** The `size` at which stars have their full radius. */
const FULL_SIZE = 440;

type ConstellationPictureProps = {
  constellation: Constellation;
  size: number;
  isFigureShown?: boolean;
  highlightedLines?: StarLine[];
};

/** A square thumbnail of a constellation's stars and lines. */
export const ConstellationPicture = memo(function ConstellationPicture(props: ConstellationPictureProps): ReactElement {
  const { constellation, size, isFigureShown, highlightedLines } = props;
  const view = createFrameView(constellation.frame, size);
  const starScale = Math.sqrt(size / FULL_SIZE);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {isFigureShown && <Illustration asset={getFigureAsset(constellation)} size={size} style={styles.figure} />}
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          d={createLinesPath(constellation.lines, view)}
          stroke={isFigureShown ? colors.foreground.default : colors.foreground.information}
          strokeOpacity={0.7}
          strokeWidth={2.6 * starScale}
        />
        {highlightedLines && (
          <Path d={createLinesPath(highlightedLines, view)} stroke={colors.foreground.primary} strokeWidth={2} />
        )}
        {projectPatternStars(constellation, view).map(({ starIndex, x, y, radius }) => (
          <Circle key={starIndex} cx={x} cy={y} r={radius * starScale} fill={colors.foreground.default} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { opacity: 0.8 },
});
