import {
  colors,
  radii,
  Row,
  spacing,
  Stack,
  Text,
  useAnnouncement,
  useIsReducedMotion,
  useLayout,
  type ForegroundColor,
} from '@orbitling/ui';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { usePreferences } from '../../settings/usePreferences';
import { EARTH_GRAVITY, getBallisticRise, getJumpHeight, getJumpSeconds, TAKEOFF_SPEED } from '../jump.rules';
import { formatJumpHeight, surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { World } from '../surface-walk.types';

const JUMPER_SIZE = 34;
const TALLEST_BAR = { regular: 72, compact: 40 };

type JumpColumnProps = { name: string; gravity: number; color: ForegroundColor; pointsPerMeter: number };

/** The astronaut jumps in real time, or waits at the top of the jump when motion is reduced. */
function JumpColumn({ name, gravity, color, pointsPerMeter }: JumpColumnProps): ReactElement {
  const { unitSystem } = usePreferences();
  const isReducedMotion = useIsReducedMotion();
  const jumpSeconds = getJumpSeconds(gravity);
  const seconds = useSharedValue(isReducedMotion ? jumpSeconds / 2 : 0);
  const jumperStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -getBallisticRise(TAKEOFF_SPEED, gravity, seconds.get()) * pointsPerMeter }],
  }));
  useEffect(() => {
    if (!isReducedMotion) seconds.set(withTiming(jumpSeconds, { duration: jumpSeconds * 1000, easing: Easing.linear }));
  }, [isReducedMotion, jumpSeconds, seconds]);

  return (
    <Stack gap="x0_5" align="center">
      <Row gap="x0_5" align="flex-end" style={styles.track}>
        <View
          style={[
            styles.bar,
            { height: getJumpHeight(gravity) * pointsPerMeter, backgroundColor: colors.foreground[color] },
          ]}
        />
        <Animated.View style={jumperStyle}>
          <Illustration asset="surface-objects/jumper" size={JUMPER_SIZE} />
        </Animated.View>
      </Row>
      <Text variant="heading" color={color}>
        {formatJumpHeight(gravity, unitSystem)}
      </Text>
      <Text variant="caption" color="reading">
        {name}
      </Text>
    </Stack>
  );
}

export function JumpComparison({ world }: { world: World }): ReactElement {
  const summary = messages.jumpSummary(world, usePreferences().unitSystem);
  const pointsPerMeter = TALLEST_BAR[useLayout().isCompact ? 'compact' : 'regular'] / getJumpHeight(world.gravity);
  useAnnouncement(summary);
  return (
    <Row accessible role="img" aria-label={summary} gap="x4" align="flex-end" style={styles.card}>
      <JumpColumn name={messages.earth} gravity={EARTH_GRAVITY} color="information" pointsPerMeter={pointsPerMeter} />
      <JumpColumn name={world.name} gravity={world.gravity} color="primary" pointsPerMeter={pointsPerMeter} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    padding: spacing.x3,
    borderRadius: radii.card,
    backgroundColor: colors.background.label,
    pointerEvents: 'none',
  },
  track: { paddingTop: JUMPER_SIZE },
  bar: { width: spacing.x2, borderRadius: radii.pill },
});
