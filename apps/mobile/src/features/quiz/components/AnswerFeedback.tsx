import { getQuestion } from '@orbitling/content';
import {
  Button,
  colors,
  Entrance,
  Pill,
  radii,
  Row,
  ScrollArea,
  sizes,
  spacing,
  Text,
  useAnnouncement,
  useBottomPadding,
  useIsOverlayOpen,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatXpEarned } from '../../../components/common.messages';
import { Mascot } from '../../../components/Mascot';
import { createScript } from '../../read-aloud/read-aloud.rules';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import type { ReadAloud } from '../../read-aloud/useReadAloud';
import { getCorrectChoice, getFeedbackScript } from '../question-script.rules';
import { quizMessages as messages } from '../quiz.messages';
import { isItemCorrect } from '../session.rules';
import type { SessionItem } from '../session.schema';

type AnswerFeedbackProps = {
  item: SessionItem;
  xpIfCorrect: number | undefined;
  nextLabel: string;
  readAloud: ReadAloud;
  onLayout: () => void;
  onNext: () => void;
};

export function AnswerFeedback({
  item,
  xpIfCorrect,
  nextLabel,
  readAloud,
  onLayout,
  onNext,
}: AnswerFeedbackProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const isOverlayOpen = useIsOverlayOpen();
  const { isCompact } = useLayout();
  const isCorrect = isItemCorrect(item);
  useAnnouncement(createScript(getFeedbackScript(item)));
  return (
    <View aria-hidden={isOverlayOpen} onLayout={onLayout} style={[styles.panel, { paddingBottom }]}>
      {!isCompact && (
        <Entrance style={styles.mascot}>
          <Mascot pose={isCorrect ? 'cheer' : 'think'} size={104} />
        </Entrance>
      )}
      <Row>
        <Row isFlexible isWrapping>
          <Text variant="title" color={isCorrect ? 'success' : 'streak'}>
            {isCorrect ? messages.correct : messages.wrong}
          </Text>
          {isCorrect && xpIfCorrect !== undefined && (
            <Pill size="small" color="primary" text={formatXpEarned(xpIfCorrect)} />
          )}
        </Row>
        {/* On a small screen the prompt's button has scrolled out of view. */}
        {isCompact && <ReadAloudButton readAloud={readAloud} />}
      </Row>
      <ScrollArea>
        {/* On a small screen the panel can cover the choice that is marked correct. */}
        {!isCorrect && isCompact && (
          <Text variant="bodyStrong">{messages.answerIs(getCorrectChoice(item.questionId))}</Text>
        )}
        <Text color="reading">{getQuestion(item.questionId).explanation}</Text>
      </ScrollArea>
      <Button label={nextLabel} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: spacing.x3,
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '52%',
    padding: spacing.screenEdge,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background.card,
  },
  mascot: { position: 'absolute', top: -48, right: spacing.x4, pointerEvents: 'none' },
});
