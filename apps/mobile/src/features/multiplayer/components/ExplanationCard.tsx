import { Card, Stack, MediaRow } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { quizMessages } from '../../quiz/quiz.messages';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { RevealedQuestion } from '../multiplayer.types';
import { useStageScale } from '../useStageScale';
import { getChoiceSymbol } from './choice-symbols';
import { IconBadge } from './IconBadge';
import { StageText } from './StageText';

export function ExplanationCard({ question }: { question: RevealedQuestion }): ReactElement {
  const { choices, choiceImageAssets, correctIndex, explanation } = question;
  const size = 48 * useStageScale();
  const answer = choices[correctIndex] ?? '';
  const imageAsset = choiceImageAssets?.[correctIndex];
  const readAloud = useReadAloud([quizMessages.answerIs(answer), explanation]);
  const picture =
    imageAsset === undefined ? (
      <IconBadge {...getChoiceSymbol(correctIndex)} size={size} />
    ) : (
      <Illustration asset={imageAsset} size={size} />
    );
  return (
    <Card surface="success">
      <MediaRow leading={picture} trailing={<ReadAloudButton readAloud={readAloud} />}>
        <Stack accessible gap="x0_5">
          <StageText variant="captionStrong" size={13} color="success">
            {messages.correctAnswer}
          </StageText>
          <StageText size={22}>{answer}</StageText>
        </Stack>
      </MediaRow>
      <StageText variant="body" size={18} color="reading">
        {explanation}
      </StageText>
    </Card>
  );
}
