import {
  colors,
  durationsMs,
  MediaRow,
  radii,
  Row,
  spacing,
  Stack,
  useEasedValue,
  useIsReducedMotion,
} from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getChoiceSymbol } from '../components/choice-symbols';
import { IconBadge } from '../components/IconBadge';
import { StageText } from '../components/StageText';
import { multiplayerMessages } from '../multiplayer.messages';
import type { RevealedQuestion } from '../multiplayer.types';
import { useStageScale } from '../useStageScale';
import { hostMessages as messages } from './host.messages';

type AnswerDistributionProps = {
  question: RevealedQuestion;
  /** Indexed by choice. */
  answerCounts: readonly number[];
};

function ChoiceBar({
  question,
  answerCounts,
  choiceIndex,
}: AnswerDistributionProps & { choiceIndex: number }): ReactElement {
  const scale = useStageScale();
  const symbol = getChoiceSymbol(choiceIndex);
  const text = question.choices[choiceIndex];
  const count = answerCounts[choiceIndex] ?? 0;
  const isCorrect = choiceIndex === question.correctIndex;
  const fraction = count / Math.max(1, ...answerCounts);
  const easedFraction = useEasedValue(fraction, {
    initialValue: useIsReducedMotion() ? fraction : 0,
    durationMs: durationsMs.emphasis,
  });
  const fillStyle = useAnimatedStyle(() => ({ width: `${easedFraction.get() * 100}%` }));
  return (
    <MediaRow
      accessible
      role="group"
      aria-label={`${text}, ${messages.answerCount(count)}`}
      accessibilityHint={isCorrect ? multiplayerMessages.correctAnswer : undefined}
      leading={<IconBadge {...symbol} size={44 * scale} />}
      trailing={
        <StageText size={26} color={isCorrect ? 'success' : 'muted'} align="center" style={{ minWidth: 26 * scale }}>
          {count}
        </StageText>
      }
      style={[styles.row, isCorrect && styles.correctRow]}
    >
      <Stack gap="x1">
        <Row gap="x1_5">
          <StageText size={18} color={isCorrect ? 'default' : 'muted'}>
            {text}
          </StageText>
          {isCorrect && <CheckCircleIcon size={22 * scale} weight="fill" color={colors.foreground.success} />}
        </Row>
        <View style={[styles.track, { height: 10 * scale }]}>
          <Animated.View style={[styles.fill, { backgroundColor: colors.foreground[symbol.color] }, fillStyle]} />
        </View>
      </Stack>
    </MediaRow>
  );
}

export function AnswerDistribution(props: AnswerDistributionProps): ReactElement {
  return (
    <Stack gap="x2">
      {props.answerCounts.map((_, choiceIndex) => (
        <ChoiceBar key={choiceIndex} {...props} choiceIndex={choiceIndex} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.x2,
    paddingRight: spacing.x3,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.background.card,
  },
  correctRow: { borderColor: colors.foreground.success },
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.background.raised },
  fill: { height: '100%', borderRadius: radii.pill },
});
