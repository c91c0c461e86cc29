import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEasedValue } from '../hooks/useEasedValue';
import { colors } from '../tokens/colors';
import { durationsMs, radii } from '../tokens/metrics';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The row around it is the control, so that the whole row is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const offset = useEasedValue(isOn ? THUMB_TRAVEL : 0, { durationMs: durationsMs.press });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.stroke.control },
  trackOn: { backgroundColor: colors.foreground.success },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.foreground.default },
});
