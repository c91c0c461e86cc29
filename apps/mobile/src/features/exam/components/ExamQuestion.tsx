import type { Course } from '@orbitling/content';
import { Button, Card, IconButton, MediaRow, Row, Screen, Stack, Text, useLayout } from '@orbitling/ui';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { getQuestionScript } from '../../quiz/question-script.rules';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { QuestionView } from '../../quiz/QuestionView';
import { getAnswers, getCurrentItem } from '../../quiz/session.rules';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { examMessages as messages } from '../exam.messages';
import type { ExamModel } from '../useExam';

export function ExamQuestion({ course, model }: { course: Course; model: ExamModel }): ReactElement {
  const { session } = model;
  const { isCompact, isWide, isLargeText } = useLayout();
  const item = getCurrentItem(session);
  const readAloud = useReadAloud(getQuestionScript(item));
  const questionNumber = session.currentIndex + 1;
  const isLastQuestion = questionNumber === session.items.length;

  const banner = (
    <Card surface="feature">
      <MediaRow leading={<Illustration asset={`patches/${course.id}`} size={isWide && !isLargeText ? 180 : 72} />}>
        <Text variant="captionStrong" color="primary">
          {messages.title}
        </Text>
        <Text variant="title">{course.title}</Text>
        <Text variant="caption" color="reading">
          {messages.savedNote}
        </Text>
      </MediaRow>
    </Card>
  );
  const footer = (
    <Row>
      <IconButton
        shape="square"
        icon={ArrowLeftIcon}
        label={messages.previous}
        isDisabled={questionNumber === 1}
        onPress={model.onPrevious}
      />
      <Stack isFlexible>
        <Button
          label={isLastQuestion ? messages.finish : messages.next}
          isDisabled={item.selectedIndex === null}
          onPress={isLastQuestion ? model.onFinish : model.onNext}
        />
      </Stack>
    </Row>
  );

  return (
    <Screen
      key={item.questionId}
      width="page"
      header={
        <QuestionHeader
          questionNumber={questionNumber}
          questionCount={session.items.length}
          answerCount={getAnswers(session).length}
        />
      }
      footer={footer}
    >
      <QuestionView
        item={item}
        banner={!isCompact && banner}
        isRevealed={false}
        readAloud={readAloud}
        onSelect={model.onSelect}
      />
      {isCompact && isLargeText && questionNumber === 1 && banner}
    </Screen>
  );
}
