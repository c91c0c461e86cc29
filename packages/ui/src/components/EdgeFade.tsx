import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../tokens/colors';
import { spacing } from '../tokens/metrics';

/** Follows a scroll view and fades its last `spacing.x4` points, so that cut-off content reads as "there is more". */
export function EdgeFade({ background }: { background: 'page' | 'card' }): ReactElement {
  const color = colors.background[background];
  return <LinearGradient colors={[`${color}00`, color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { height: spacing.x4, marginTop: -spacing.x4, pointerEvents: 'none' },
});
