import { getQuestion } from '@orbitling/content';
import { Pill, Row, Stack, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatXpEarned } from '../../../components/common.messages';
import { createScript } from '../../read-aloud/read-aloud.rules';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import type { ReadAloud } from '../../read-aloud/useReadAloud';
import { getCorrectChoice, getFeedbackScript } from '../question-script.rules';
import { quizMessages as messages } from '../quiz.messages';
import { isItemCorrect } from '../session.rules';
import type { SessionItem } from '../session.schema';

type AnswerFeedbackProps = { item: SessionItem; xpIfCorrect: number | undefined; readAloud: ReadAloud };

export function AnswerFeedback({ item, xpIfCorrect, readAloud }: AnswerFeedbackProps): ReactElement {
  const { isCompact, isLargeText, isStacked } = useLayout();
  // The prompt's button and the choice that is marked correct can have scrolled out of view.
  const isQuestionHidden = isCompact || isLargeText;
  const isCorrect = isItemCorrect(item);
  useAnnouncement(createScript(getFeedbackScript(item)));
  return (
    <Stack>
      <Row align={isLargeText ? 'flex-start' : 'center'}>
        <Row isFlexible isWrapping>
          <Text variant={isStacked ? 'heading' : 'title'} color={isCorrect ? 'success' : 'streak'}>
            {isCorrect ? messages.correct : messages.wrong}
          </Text>
          {isCorrect && xpIfCorrect !== undefined && (
            <Pill size="small" color="primary" text={formatXpEarned(xpIfCorrect)} />
          )}
        </Row>
        {isQuestionHidden && <ReadAloudButton readAloud={readAloud} />}
      </Row>
      <View>
        {!isCorrect && isQuestionHidden && (
          <Text variant="bodyStrong">{messages.answerIs(getCorrectChoice(item.questionId))}</Text>
        )}
        <Text color="reading">{getQuestion(item.questionId).explanation}</Text>
      </View>
    </Stack>
  );
}
