import { CATEGORY_TITLES } from '@orbitling/content';
import { Card, ProgressBar, Row, SectionTitle, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { EXAM_PASS_SCORE, EXAM_QUESTION_COUNT } from '../../progress/progress.constants';
import type { Progress } from '../../progress/progress.types';
import { reportMessages as messages } from '../learner-reports.messages';
import { getCategoryAccuracies } from '../learner-reports.rules';

const PASS_FRACTION = EXAM_PASS_SCORE / EXAM_QUESTION_COUNT;

export function AccuracySection({ progress }: { progress: Progress }): ReactElement {
  const accuracies = getCategoryAccuracies(progress);
  return (
    <>
      <SectionTitle>{messages.accuracy}</SectionTitle>
      <Card>
        {accuracies.length === 0 && <Text color="muted">{messages.noAnswers}</Text>}
        {accuracies.map(({ category, answerCount, fraction }) => (
          <Stack key={category} gap="x1">
            <Row gap="x1" justify="space-between" isWrapping>
              <Text variant="bodyStrong">{CATEGORY_TITLES[category]}</Text>
              <Text variant="caption" color="muted">
                {messages.topicScore(messages.percent(fraction), answerCount)}
              </Text>
            </Row>
            <ProgressBar
              fraction={fraction}
              label={CATEGORY_TITLES[category]}
              color={fraction >= PASS_FRACTION ? 'success' : 'primary'}
            />
          </Stack>
        ))}
      </Card>
    </>
  );
}
