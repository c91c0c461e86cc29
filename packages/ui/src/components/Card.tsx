import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { surfaces, type Surface } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { PressableSurface } from './PressableSurface';

type CardProps = {
  /** Makes the whole card a button. */
  onPress?: () => void;
  surface?: Surface;
  /** Shown edge to edge above the content. */
  media?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ onPress, surface = 'card', media, style, children }: CardProps): ReactElement {
  const content = (
    <>
      {media}
      <View style={styles.body}>{children}</View>
    </>
  );
  if (!onPress) return <View style={[styles.card, { backgroundColor: surfaces[surface].rest }, style]}>{content}</View>;
  return (
    <PressableSurface surface={surface} onPress={onPress} style={[styles.card, style]}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  body: { padding: spacing.x4, gap: spacing.x3 },
});
