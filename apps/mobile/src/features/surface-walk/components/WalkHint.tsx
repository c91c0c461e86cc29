import { Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getGroundDistance } from '../compass.rules';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { Walker } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';
import { START_WALKER } from '../walker.rules';
import { WORLDS } from '../worlds.constants';
import { FloatingLabel } from './FloatingLabel';

const FADE_METERS = 5;

/** Explains the controls to a learner who has found nothing yet, and fades over the first steps. */
export function WalkHint({ walker }: { walker: SharedValue<Walker> }): ReactElement | null {
  const { isFound } = useWalkProgress();
  const alignItems = useLayout().isWide ? 'flex-start' : 'center';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - getGroundDistance(START_WALKER, walker.get()) / FADE_METERS),
  }));
  if (WORLDS.some(({ objects }) => objects.some(isFound))) return null;
  return (
    <Animated.View style={[styles.hint, { alignItems }, fadeStyle]}>
      <FloatingLabel>
        <Text variant="caption" align="center">
          {messages.hint}
        </Text>
      </FloatingLabel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: { pointerEvents: 'none' },
});
