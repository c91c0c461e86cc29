import type { StarCard } from '@orbitling/content';
import {
  radii,
  spacing,
  Stack,
  Text,
  useAnnouncement,
  useEasedValue,
  useIsReducedMotion,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { CARD_ASPECT_RATIO, CARD_SIDES, REVEAL_DURATION_MS, type CardSide } from '../rewards.constants';
import { cardMessages as messages } from '../rewards.messages';
import { CardFact } from './CardFact';
import { CardPicture } from './CardPicture';
import { CardShimmer } from './CardShimmer';

const MIN_WIDTH = 210;
const MIN_LARGE_TEXT_WIDTH = 330;
const MAX_WIDTH = 440;
/** What the screen needs beside the card, and above and below it. */
const RESERVED_SIZE = { width: 88, height: 350 };

/** The card fits the window. With large text it takes the width that its words need, and the screen scrolls. */
function useCardWidth(): number {
  const { width, height, isLargeText } = useLayout();
  const minWidth = isLargeText ? Math.min(width - 2 * spacing.screenEdge, MIN_LARGE_TEXT_WIDTH) : MIN_WIDTH;
  const fittedWidth = Math.min(width - RESERVED_SIZE.width, (height - RESERVED_SIZE.height) * CARD_ASPECT_RATIO);
  return clamp(fittedWidth, minWidth, MAX_WIDTH);
}

type FaceProps = {
  side: CardSide;
  shownSide: CardSide;
  /** An index into `CARD_SIDES`, fractional during a flip. */
  position: SharedValue<number>;
  children: ReactNode;
};

/** Only the shown face takes part in layout, so that the card grows with a fact in large text. */
function Face({ side, shownSide, position, children }: FaceProps): ReactElement {
  const isReducedMotion = useIsReducedMotion();
  const sideIndex = CARD_SIDES.indexOf(side);
  const isShown = side === shownSide;
  const flipStyle = useAnimatedStyle(() => {
    const halfTurns = position.get() - sideIndex;
    if (isReducedMotion) return { opacity: Math.max(0, 1 - Math.abs(halfTurns)) };
    return {
      opacity: Math.abs(halfTurns) < 0.5 ? 1 : 0,
      transform: [{ perspective: 1200 }, { rotateY: `${halfTurns * 180}deg` }],
    };
  });
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[isShown ? styles.shownFace : [StyleSheet.absoluteFill, styles.hiddenFace], flipStyle]}
    >
      {children}
    </Animated.View>
  );
}

type FlipCardProps = { card: StarCard; side: CardSide; onPress: () => void };

/** A full-size card that turns to `side`, with a hint under it. Under reduced motion its sides cross-fade. */
export function FlipCard({ card, side, onPress }: FlipCardProps): ReactElement {
  const width = useCardWidth();
  const wasDragged = useSharedValue(false);
  const position = useEasedValue(CARD_SIDES.indexOf(side), { durationMs: REVEAL_DURATION_MS });
  const isLegendary = card.rarity === 'legendary';
  const isShimmering = isLegendary && side === 'picture';
  const picture = <CardPicture card={card} size="large" />;
  useAnnouncement(side === 'fact' ? card.fact : null);

  function onCardPress(): void {
    if (wasDragged.get()) wasDragged.set(false);
    else onPress();
  }

  return (
    <Stack align="center" style={styles.container}>
      <Pressable
        role="button"
        onPress={onCardPress}
        style={({ pressed }) => [{ width, minHeight: width / CARD_ASPECT_RATIO }, pressed && styles.pressed]}
      >
        <Face side="sealed" shownSide={side} position={position}>
          <Illustration asset="rewards/card-back" description={messages.sealed} fit="cover" style={styles.back} />
        </Face>
        <Face side="picture" shownSide={side} position={position}>
          {isLegendary ? (
            <CardShimmer width={width} wasDragged={wasDragged}>
              {picture}
            </CardShimmer>
          ) : (
            picture
          )}
        </Face>
        <Face side="fact" shownSide={side} position={position}>
          <CardFact card={card} width={width} />
        </Face>
      </Pressable>
      <Text variant="caption" color="muted" align="center">
        {isShimmering ? messages.shimmerHint : messages.sideHints[side]}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.x2 },
  pressed: { transform: [{ scale: 0.98 }] },
  shownFace: { flexGrow: 1, zIndex: 1 },
  hiddenFace: { overflow: 'hidden', pointerEvents: 'none' },
  back: { flexGrow: 1, borderRadius: radii.card },
});
