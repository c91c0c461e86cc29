import { AnimatedText, colors, PressableSurface, radii, sizes, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { formatLength } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { getBearing, getGroundDistance } from '../compass.rules';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { SurfaceObject, Walker } from '../surface-walk.types';

const DIAL_SIZE = 40;
const LABEL_PADDING = { paddingLeft: DIAL_SIZE + spacing.x3, paddingRight: spacing.x2 };
/** The width of the longest object name at the default font scale, in points. */
const NAME_WIDTH = 110;

type CompassProps = { walker: SharedValue<Walker>; target: SurfaceObject; onPress: () => void };

/** The labels lie over the button, because `AnimatedText` is a text field and must not be nested in a control. */
export function Compass({ walker, target, onPress }: CompassProps): ReactElement {
  const { unitSystem } = usePreferences();
  const width = LABEL_PADDING.paddingLeft + NAME_WIDTH * useLayout().fontScale + LABEL_PADDING.paddingRight;
  const distance = useDerivedValue(() => formatLength(Math.round(getGroundDistance(walker.get(), target)), unitSystem));
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(getBearing(walker.get(), target) - walker.get().heading).toFixed(3)}rad` }],
  }));
  return (
    <View style={[styles.compass, { width }]}>
      <PressableSurface
        surface="raised"
        aria-label={messages.stepToward(target.name)}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.button]}
      >
        <Animated.View style={needleStyle}>
          <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox="-20 -20 40 40">
            <Circle r={20} fill={colors.background.page} />
            <Path
              d="M0-12 8 9 0 4.5-8 9Z"
              fill={colors.foreground.primary}
              stroke={colors.foreground.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
        </Animated.View>
      </PressableSurface>
      <View aria-hidden style={styles.labels}>
        <Text variant="captionStrong">{target.name}</Text>
        <AnimatedText text={distance} label={messages.distance} variant="captionStrong" color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  button: { alignItems: 'flex-start', justifyContent: 'center', paddingLeft: spacing.x1, borderRadius: radii.pill },
  labels: {
    ...LABEL_PADDING,
    paddingVertical: spacing.x1,
    pointerEvents: 'none',
  },
});
