import type { Course } from '@orbitling/content';
import { colors, MediaRow, PressableSurface, ProgressRing, radii, spacing, Text } from '@orbitling/ui';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { CourseProgress } from '../../progress/progress.rules';
import { learnMessages as messages } from '../learn.messages';

type CourseRowProps = { course: Course; progress: CourseProgress; onPress: () => void };

export function CourseRow({ course, progress, onPress }: CourseRowProps): ReactElement {
  const indicator =
    progress.fraction === 1 ? (
      <SealCheckIcon size={46} weight="fill" color={colors.foreground.success} />
    ) : (
      <ProgressRing fraction={progress.fraction} />
    );
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <MediaRow leading={<Illustration asset={`patches/${course.id}`} size={64} />} trailing={indicator}>
        <Text variant="heading">{course.title}</Text>
        <Text variant="caption" color="muted">
          {messages.describeCourse(progress, course.lessonIds.length)}
        </Text>
      </MediaRow>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.x2, paddingHorizontal: spacing.x3, borderRadius: radii.card },
});
