import {
  EdgeFade,
  radii,
  Row,
  Screen,
  ScrollArea,
  useAnnouncement,
  useLayout,
  useScreenContentStyle,
} from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Mascot } from '../../../components/Mascot';
import { StepHeader } from '../../../components/StepHeader';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { quizMessages } from '../../quiz/quiz.messages';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { ANSWER_WINDOW_MS } from '../multiplayer.constants';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { useStageScale, useTimedBaseSize } from '../useStageScale';
import { AnswerGrid } from './AnswerGrid';
import { CountdownRing } from './CountdownRing';
import { StageText } from './StageText';

const RING_SIZE = 72;
const PICTURE_HEIGHTS = { regular: 136, uprightTablet: 196, largeText: 80 };
/** A longer prompt takes a smaller font size, which leaves room for all four answers. */
const MAX_SHORT_PROMPT_LENGTH = 70;

function QuestionPicture({ asset }: { asset: string | undefined }): ReactElement {
  const scale = useStageScale();
  const { isUprightTablet, isLargeText } = useLayout();
  if (asset === undefined) return <Mascot pose="think" size={RING_SIZE * scale} />;
  const standardHeight = isUprightTablet ? PICTURE_HEIGHTS.uprightTablet : PICTURE_HEIGHTS.regular;
  // Squared, because the picture gives up more height than the text on a small screen.
  const height = (isLargeText ? PICTURE_HEIGHTS.largeText : standardHeight) * Math.min(scale, scale ** 2);
  return <Illustration asset={asset} fit="cover" style={[styles.picture, { height, maxWidth: 1.7 * height }]} />;
}

type QuestionStageProps = {
  question: PublicQuestion;
  questionNumber: number;
  questionCount: number;
  /** On the monotonic clock. */
  deadlineMs: number;
  hasSound: boolean;
  /** Shown opposite the countdown, or after the answers where the layout is stacked. */
  status: ReactNode;
  footer?: ReactNode;
  onAnswer?: (choiceIndex: number) => void;
};

/** The screen of an open question. In a stacked layout the answers may scroll, so the header holds the countdown. */
export function QuestionStage(props: QuestionStageProps): ReactElement {
  const { question, questionNumber, questionCount, deadlineMs, hasSound, status, footer, onAnswer } = props;
  const { prompt, choices, imageAsset } = question;
  const scale = useStageScale();
  const baseSize = useTimedBaseSize();
  const { isStacked, isHeaderPinned: hasRoomForPicture } = useLayout();
  const contentStyle = useScreenContentStyle();
  const readAloud = useReadAloud([prompt, ...choices]);
  useAnnouncement(prompt);

  const countdown = (
    <CountdownRing deadlineMs={deadlineMs} durationMs={ANSWER_WINDOW_MS} size={RING_SIZE} hasSound={hasSound} />
  );
  const heading = (
    <StageText
      role="heading"
      size={prompt.length <= MAX_SHORT_PROMPT_LENGTH ? 26 : 21}
      baseSize={baseSize}
      testID="question-prompt"
    >
      {prompt}
    </StageText>
  );
  const spokenIndex = (readAloud.position?.partIndex ?? 0) - 1;
  const answers = <AnswerGrid question={question} spokenIndex={spokenIndex} onAnswer={onAnswer} />;

  if (isStacked) {
    const progressLabel = quizMessages.progress(questionNumber, questionCount);
    const header = (
      <StepHeader color="success" fraction={questionNumber / questionCount} label={progressLabel}>
        {countdown}
        <ReadAloudButton readAloud={readAloud} />
      </StepHeader>
    );
    return (
      <Screen isScrollable={false} header={header} footer={footer}>
        <ScrollArea persistentScrollbar contentContainerStyle={contentStyle}>
          {hasRoomForPicture && (
            <Row justify="center">
              <QuestionPicture asset={imageAsset} />
            </Row>
          )}
          {heading}
          {answers}
          <Row justify="space-between">
            <StageText variant="caption" size={13} color="muted">
              {progressLabel}
            </StageText>
            {status}
          </Row>
        </ScrollArea>
        <EdgeFade background="page" />
      </Screen>
    );
  }

  return (
    <Screen
      width="page"
      header={
        <QuestionHeader questionNumber={questionNumber} questionCount={questionCount} answerCount={questionNumber} />
      }
      footer={footer}
    >
      <Row justify="space-between">
        {countdown}
        <QuestionPicture asset={imageAsset} />
        <View style={{ minWidth: Math.max(RING_SIZE, RING_SIZE * scale) }}>{status}</View>
      </Row>
      <Row justify="space-between">
        {heading}
        <ReadAloudButton readAloud={readAloud} />
      </Row>
      {answers}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, borderRadius: radii.card },
});
