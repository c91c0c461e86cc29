import { colors, durationsMs, radii, spacing, Stack, useIsReducedMotion } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { formatNumber } from '../../../platform/number-format.rules';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { Standing } from '../protocol/game-message.schema';
import { isWinner } from '../scoring.rules';
import { useStageScale } from '../useStageScale';
import { PlayerAvatar } from './PlayerAvatar';
import { PlayerStatus } from './PlayerStatus';
import { StageText } from './StageText';

const RISE_DISTANCE = 80;
/** A longer name takes a smaller font size, so that its words fit a step. */
const MAX_SHORT_NAME_LENGTH = 9;
const THIRD_STEP = { color: colors.foreground.streak, height: 96, avatarSize: 70, delayMs: 0 };
const STEPS = [
  { color: colors.foreground.primary, height: 168, avatarSize: 88, delayMs: 1000 },
  { color: colors.foreground.muted, height: 126, avatarSize: 70, delayMs: 450 },
  THIRD_STEP,
];

type PodiumColumnProps = { standing: Standing; isOwn: boolean; hasCaption: boolean };

export function PodiumColumn({ standing, isOwn, hasCaption }: PodiumColumnProps): ReactElement {
  const { name, score, position, isAway } = standing;
  const { color, height, avatarSize, delayMs } = STEPS[position - 1] ?? THIRD_STEP;
  const scale = useStageScale();
  const nameSize = name.length <= MAX_SHORT_NAME_LENGTH ? 16 : 13;
  const progress = useSharedValue(useIsReducedMotion() ? 1 : 0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: durationsMs.emphasis, easing: Easing.out(Easing.back(1.5)) })),
    );
  }, [delayMs, progress]);

  return (
    <Animated.View
      accessible
      role="group"
      aria-label={`${messages.position(position)}, ${name}, ${messages.points(score)}`}
      style={[styles.column, riseStyle]}
    >
      <Stack align="center" gap="x0_5">
        {isWinner(standing) && <CrownIcon size={34 * scale} weight="fill" color={color} />}
        <PlayerAvatar player={standing} size={avatarSize * scale} />
        {hasCaption && (
          <>
            <StageText variant="bodyStrong" size={nameSize} align="center">
              {name}
            </StageText>
            <PlayerStatus isAway={isAway} isOwn={isOwn} />
            <StageText variant="caption" size={14} color="reading">
              {formatNumber(score)}
            </StageText>
          </>
        )}
      </Stack>
      <LinearGradient
        colors={[color, color, `${color}00`]}
        locations={[0, 0.5, 1]}
        style={[styles.step, { height: height * scale }]}
      >
        <StageText size={36} baseSize={24} color="onPrimary">
          {position}
        </StageText>
      </LinearGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: '36%', gap: spacing.x1_5 },
  step: {
    alignItems: 'center',
    paddingTop: spacing.x1,
    borderTopLeftRadius: radii.button,
    borderTopRightRadius: radii.button,
  },
});
