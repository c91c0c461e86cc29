import { SegmentedControl, spacing } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A `SegmentedControl` of two short options, for the `actions` of a `SceneScreen`. */
export function SceneSwitch<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactElement {
  return (
    <View style={styles.frame}>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone, one row of options needs part of the gap beside the back button.
  frame: { flexShrink: 1, minWidth: 190, marginLeft: -spacing.x2 },
});
