import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationsMs } from '../tokens/metrics';

/**
 * Takes every touch on its parent for a moment after it mounts, so that the second tap of a double tap does not press a
 * control that the first tap revealed. Render it as the last child; a new `key` restarts it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), durationsMs.doubleTap);
    return () => clearTimeout(timeoutId);
  }, []);

  // A view that draws nothing has no native view, and so no touches, unless `collapsable` is false.
  return isActive ? <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
