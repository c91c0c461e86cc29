import { useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Mascot } from '../../../components/Mascot';
import { quizMessages } from '../../quiz/quiz.messages';
import { PREVIEW_DURATION_MS } from '../multiplayer.constants';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import { useStageScale, useTimedBaseSize } from '../useStageScale';
import { CenteredStage } from './CenteredStage';
import { CountdownRing } from './CountdownRing';
import { StageText } from './StageText';

type QuestionPreviewProps = {
  prompt: string;
  questionNumber: number;
  questionCount: number;
  deadlineMs: number;
  hasSound: boolean;
};

/** The prompt alone, so that slower readers can start before the clock does. */
export function QuestionPreview({
  prompt,
  questionNumber,
  questionCount,
  ...countdown
}: QuestionPreviewProps): ReactElement {
  const scale = useStageScale();
  const baseSize = useTimedBaseSize();
  const { isLargeText } = useLayout();
  const label =
    questionNumber === questionCount ? messages.lastQuestion : quizMessages.progress(questionNumber, questionCount);
  useAnnouncement(`${label}. ${prompt}`);
  return (
    <CenteredStage>
      {!isLargeText && <Mascot pose="read" size={130 * scale} />}
      <StageText size={18} baseSize={baseSize} color="primary" align="center">
        {label}
      </StageText>
      <StageText role="heading" size={32} baseSize={baseSize} align="center">
        {prompt}
      </StageText>
      <CountdownRing {...countdown} durationMs={PREVIEW_DURATION_MS} size={104} />
    </CenteredStage>
  );
}
