import { Screen, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { AnswerTile } from '../components/AnswerTile';
import { CenteredStage } from '../components/CenteredStage';
import { CountdownRing } from '../components/CountdownRing';
import { PlayerBadge } from '../components/PlayerBadge';
import { QuestionPreview } from '../components/QuestionPreview';
import { QuestionStage } from '../components/QuestionStage';
import { StageText } from '../components/StageText';
import { ANSWER_WINDOW_MS } from '../multiplayer.constants';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { useStageScale } from '../useStageScale';
import type { PlayerViewProps } from './player-view.types';
import { playerMessages as messages } from './player.messages';
import { omitUnknownImages } from './question-images';

type LockedAnswerProps = { question: PublicQuestion; choiceIndex: number; deadlineMs: number };

function LockedAnswer({ question, choiceIndex, deadlineMs }: LockedAnswerProps): ReactElement {
  const scale = useStageScale();
  const { fontScale } = useLayout();
  useAnnouncement(messages.answerLocked);
  return (
    <CenteredStage>
      <StageText role="heading" size={32} align="center">
        {messages.answerLocked}
      </StageText>
      <View
        style={{
          width: '100%',
          maxWidth: 280 * Math.max(scale, fontScale),
          minHeight: (190 * Math.min(1, scale)) / fontScale,
        }}
      >
        <AnswerTile question={question} choiceIndex={choiceIndex} />
      </View>
      <CountdownRing deadlineMs={deadlineMs} durationMs={ANSWER_WINDOW_MS} size={72} hasSound={false} />
      <StageText variant="body" size={16} color="reading" align="center">
        {messages.waitingForOthers}
      </StageText>
    </CenteredStage>
  );
}

type PlayerQuestionProps = PlayerViewProps<'question'> & { onAnswer: (choiceIndex: number) => void };

export function PlayerQuestion({ snapshot, ownStanding, footer, onAnswer }: PlayerQuestionProps): ReactElement {
  const { questionIndex, questionCount, isOpen, selectedIndex, deadlineMs } = snapshot;
  const question = omitUnknownImages(snapshot.question);
  const progress = { questionNumber: questionIndex + 1, questionCount };
  const countdown = { deadlineMs, hasSound: false };
  if (isOpen && selectedIndex === null) {
    return (
      <QuestionStage
        {...progress}
        {...countdown}
        question={question}
        status={<PlayerBadge standing={ownStanding} />}
        footer={footer}
        onAnswer={onAnswer}
      />
    );
  }
  return (
    <Screen
      width="page"
      glow="violet"
      header={<QuestionHeader {...progress} answerCount={progress.questionNumber} />}
      footer={footer}
    >
      {!isOpen && <QuestionPreview {...progress} {...countdown} prompt={question.prompt} />}
      {selectedIndex !== null && (
        <LockedAnswer question={question} choiceIndex={selectedIndex} deadlineMs={deadlineMs} />
      )}
    </Screen>
  );
}
