import { getLessonSummary } from '@orbitling/content';
import { Card, colors, radii, Row, sizes, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { useProgress } from '../progress/useProgress';
import { learnMessages as messages } from './learn.messages';
import { getCourseCover, getNextStep, type NextStep } from './next-step.rules';
import { useOpenStep } from './useOpenStep';

function describeStep(step: NextStep, isFirst: boolean): { eyebrow: string; title: string; asset: string } {
  if (step.kind === 'quiz')
    return { eyebrow: messages.nextStep.done, title: messages.nextStep.quiz, asset: 'categories/deep-space' };
  const eyebrow = `${isFirst ? messages.nextStep.first : messages.nextStep.later} · ${step.course.title}`;
  if (step.kind === 'exam') return { eyebrow, title: messages.finalExam, asset: getCourseCover(step.course) };
  const { title, coverAsset } = getLessonSummary(step.lessonId);
  return { eyebrow, title, asset: coverAsset };
}

/** The one thing to do next: a lesson, an exam or, when all are done, a quiz. */
export function NextStepCard({
  method,
  aspectRatio = 1.9,
}: {
  method?: 'replace';
  aspectRatio?: number;
}): ReactElement {
  const { isLargeText } = useLayout();
  const progress = useProgress();
  const openStep = useOpenStep(method);
  const step = getNextStep(progress);
  const { eyebrow, title, asset } = describeStep(step, Object.keys(progress.readLessons).length === 0);
  const playBadge = (
    <View style={styles.play}>
      <PlayIcon size={22} weight="fill" color={colors.foreground.onPrimary} />
    </View>
  );
  const media = (
    <View>
      <Illustration asset={asset} aspectRatio={aspectRatio} />
      {isLargeText && <View style={styles.corner}>{playBadge}</View>}
    </View>
  );
  return (
    <Card media={media} onPress={() => openStep(step)}>
      <Row>
        <Stack gap="x0_5" isFlexible>
          <Text variant="captionStrong" color="primary">
            {eyebrow}
          </Text>
          <Text variant="title">{title}</Text>
        </Stack>
        {!isLargeText && playBadge}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.x3, bottom: spacing.x3 },
  play: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background.primary,
  },
});
