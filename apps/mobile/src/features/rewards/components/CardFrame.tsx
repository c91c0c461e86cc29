import type { StarCard } from '@orbitling/content';
import { colors, radii } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const { primary, streak, pink, violet, cyan, information } = colors.foreground;
const FRAME_COLORS = {
  common: [colors.stroke.control, colors.background.selected],
  rare: [cyan, information],
  legendary: [primary, streak, pink, violet, primary],
} as const;
const FRAMES = { small: { radius: radii.medium, thickness: 3 }, large: { radius: radii.card, thickness: 6 } };

export type CardSize = keyof typeof FRAMES;

type CardFrameProps = { rarity: StarCard['rarity']; size: CardSize; children: ReactNode };

export function CardFrame({ rarity, size, children }: CardFrameProps): ReactElement {
  const { radius, thickness } = FRAMES[size];
  return (
    <LinearGradient
      colors={FRAME_COLORS[rarity]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.frame, { borderRadius: radius, padding: thickness }]}
    >
      <View style={[styles.content, { borderRadius: radius - thickness }]}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  content: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.background.card },
});
