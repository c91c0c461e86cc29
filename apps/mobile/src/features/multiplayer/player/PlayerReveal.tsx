import { Card, Screen, MediaRow } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { formatNumber } from '../../../platform/number-format.rules';
import { Avatar } from '../../profiles/Avatar';
import { QuestionHeader } from '../../quiz/QuestionHeader';
import { AnswerOutcome } from '../components/AnswerOutcome';
import { StageText } from '../components/StageText';
import { multiplayerMessages } from '../multiplayer.messages';
import { findPlayerAhead } from '../scoring.rules';
import { useStageScale } from '../useStageScale';
import type { PlayerViewProps } from './player-view.types';
import { playerMessages as messages } from './player.messages';
import { omitUnknownImages } from './question-images';

export function PlayerReveal({ snapshot, ownStanding, footer }: PlayerViewProps<'reveal'>): ReactElement {
  const { questionIndex, questionCount, question, correctIndex, explanation, selectedIndex, standings } = snapshot;
  const { avatarId, position, score, lastPoints } = ownStanding;
  const scale = useStageScale();
  const playerAhead = findPlayerAhead(standings, ownStanding);
  const questionNumber = questionIndex + 1;
  return (
    <Screen
      width="page"
      glow={lastPoints > 0 ? 'violet' : 'blue'}
      hasConfetti={lastPoints > 0}
      header={
        <QuestionHeader questionNumber={questionNumber} questionCount={questionCount} answerCount={questionNumber} />
      }
      footer={footer}
    >
      <AnswerOutcome
        question={{ ...omitUnknownImages(question), correctIndex, explanation }}
        selectedIndex={selectedIndex}
        standing={ownStanding}
      >
        <Card>
          <MediaRow
            accessible
            leading={<Avatar avatarId={avatarId} size={48 * scale} />}
            trailing={
              <StageText size={22} color="primary">
                {formatNumber(score)}
              </StageText>
            }
          >
            <StageText size={22}>{multiplayerMessages.position(position)}</StageText>
            <StageText variant="caption" size={14} color="muted">
              {playerAhead ? messages.gap(playerAhead.score - score, playerAhead.name) : messages.leading}
            </StageText>
          </MediaRow>
        </Card>
      </AnswerOutcome>
    </Screen>
  );
}
