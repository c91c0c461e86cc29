import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useLayout } from '../hooks/useLayout';
import { colors } from '../tokens/colors';
import { getScatterPoint } from './scatter.rules';

const HEIGHT = 560;
const STAR_COUNT = 26;
const STARFIELD_HEIGHT = 300;

const GLOWS = {
  corner: { xFraction: 1, y: 0, radius: 320, color: colors.background.feature, opacity: 0.6 },
  violet: { xFraction: 0.5, y: 200, radius: 360, color: colors.background.feature, opacity: 0.85 },
  blue: { xFraction: 0.5, y: 180, radius: 360, color: colors.foreground.information, opacity: 0.36 },
};

export type BackdropGlow = keyof typeof GLOWS;

/** The glow and faint stars behind the top of a screen. */
export const Backdrop = memo(function Backdrop({ glow }: { glow: BackdropGlow }): ReactElement {
  const gradientId = useId();
  const { width } = useLayout();
  const { xFraction, y, radius, color, opacity } = GLOWS[glow];
  const starsPath = Array.from({ length: STAR_COUNT }, (_, index) => getScatterPoint(index))
    .map((point) => `M${point.x * width} ${point.y * STARFIELD_HEIGHT}h0.1`)
    .join('');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={xFraction * width} cy={y} r={radius} fill={`url(#${gradientId})`} />
        <Path
          d={starsPath}
          stroke={colors.foreground.muted}
          strokeOpacity={0.3}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
});
