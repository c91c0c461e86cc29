import type { LessonSummary } from '@orbitling/content';
import { colors, MediaRow, PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { learnMessages as messages } from '../learn.messages';

type LessonRowProps = { lesson: LessonSummary; isRead: boolean; onPress: () => void };

export function LessonRow({ lesson, isRead, onPress }: LessonRowProps): ReactElement {
  const cover = <Illustration asset={lesson.coverAsset} size={80} fit="cover" style={styles.cover} />;
  const indicator = isRead ? (
    <CheckCircleIcon size={28} weight="fill" color={colors.foreground.success} />
  ) : (
    <CaretRightIcon size={20} weight="bold" color={colors.foreground.muted} />
  );
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <MediaRow leading={cover} trailing={indicator}>
        <Text variant="captionStrong" color={isRead ? 'success' : 'primary'}>
          {messages.lessonStatus(lesson.order, isRead, lesson.pageCount)}
        </Text>
        <Text variant="heading">{lesson.title}</Text>
        <Text variant="caption" color="muted">
          {lesson.summary}
        </Text>
      </MediaRow>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', padding: spacing.x3, borderRadius: radii.card },
  cover: { borderRadius: radii.button },
});
