import { radii, Row, spacing, Stack, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Mascot } from '../../../components/Mascot';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { ANSWER_WINDOW_MS } from '../multiplayer.constants';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { useStageScale } from '../useStageScale';
import { AnswerTile } from './AnswerTile';
import { CountdownRing } from './CountdownRing';
import { StageText } from './StageText';

const RING_SIZE = 72;
const PICTURE_HEIGHT = 136;
/** A longer prompt takes a smaller font size, which leaves room for all four answers. */
const MAX_SHORT_PROMPT_LENGTH = 70;
const GRID_ROWS = [
  [0, 1],
  [2, 3],
];
const LIST_ROWS = [[0], [1], [2], [3]];

type QuestionStageProps = {
  question: PublicQuestion;
  /** On the monotonic clock. */
  deadlineMs: number;
  hasSound: boolean;
  /** Shown opposite the countdown. */
  status: ReactNode;
  onAnswer?: (choiceIndex: number) => void;
};

/** An open question: the countdown, the prompt and four answers that fill the rest of the screen. */
export function QuestionStage({ question, deadlineMs, hasSound, status, onAnswer }: QuestionStageProps): ReactElement {
  const { prompt, choices, imageAsset } = question;
  const scale = useStageScale();
  const { isLargeText } = useLayout();
  const readAloud = useReadAloud([prompt, ...choices]);
  // Squared, because the picture gives up more height than the text on a small screen.
  const pictureHeight = PICTURE_HEIGHT * Math.min(scale, scale ** 2);
  useAnnouncement(prompt);
  return (
    <>
      <Row justify="space-between">
        <CountdownRing deadlineMs={deadlineMs} durationMs={ANSWER_WINDOW_MS} size={RING_SIZE} hasSound={hasSound} />
        {imageAsset === undefined ? (
          <Mascot pose="think" size={RING_SIZE * scale} />
        ) : (
          <Illustration
            asset={imageAsset}
            fit="cover"
            style={[styles.picture, { height: pictureHeight, maxWidth: 1.7 * pictureHeight }]}
          />
        )}
        <View style={{ width: Math.max(RING_SIZE, RING_SIZE * scale) }}>{status}</View>
      </Row>
      <Row justify="space-between">
        <StageText role="heading" size={prompt.length <= MAX_SHORT_PROMPT_LENGTH ? 26 : 21} testID="question-prompt">
          {prompt}
        </StageText>
        <ReadAloudButton readAloud={readAloud} />
      </Row>
      <View style={styles.answers}>
        {(isLargeText ? LIST_ROWS : GRID_ROWS).map((choiceIndexes, rowIndex) => (
          <View key={rowIndex} style={styles.answerRow}>
            {choiceIndexes.map((choiceIndex) => (
              <Stack key={choiceIndex} isFlexible>
                <AnswerTile
                  question={question}
                  choiceIndex={choiceIndex}
                  isSpoken={readAloud.position?.partIndex === choiceIndex + 1}
                  onAnswer={onAnswer}
                />
              </Stack>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, borderRadius: radii.card },
  answers: { flexGrow: 1, margin: -spacing.x1 },
  answerRow: { flexGrow: 1, flexDirection: 'row' },
});
