import { getRankTitle } from '@orbitling/content';
import { Button, Card, Grid, MediaRow, ProgressRing, Screen, SectionTitle, Text, useLayout } from '@orbitling/ui';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Illustration } from '../../components/Illustration';
import { RankBadge } from '../../components/RankBadge';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { LessonRow } from './components/LessonRow';
import { learnMessages as messages } from './learn.messages';
import { getCourseCover } from './next-step.rules';
import { useCourse } from './useCourse';
import { useListColumnCount } from './useListColumnCount';

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactElement {
  const model = useCourse(route.params.courseId);
  const { isLandscape, isCompact } = useLayout();
  const columnCount = useListColumnCount();
  const portraitAspectRatio = columnCount > 1 ? 1.7 : 2.1;
  const { course, bestScore } = model;
  const nextLesson = model.lessons.find(({ isRead }) => !isRead);
  const examButton = (
    <Button
      variant={nextLesson ? 'secondary' : 'primary'}
      icon={GraduationCapIcon}
      label={messages.examActions[model.examAction]}
      onPress={model.onOpenExam}
    />
  );
  const summary = (
    <Text variant="caption" color="reading">
      {course.summary}
    </Text>
  );
  const overview = (
    <Card media={<Illustration asset={getCourseCover(course)} aspectRatio={isLandscape ? 1.1 : portraitAspectRatio} />}>
      <MediaRow
        leading={<Illustration asset={`patches/${course.id}`} size={56} />}
        trailing={<ProgressRing fraction={model.fraction} />}
      >
        <Text variant="captionStrong" color="primary">
          {messages.courseNumber(course.order)}
        </Text>
        {!isCompact && summary}
      </MediaRow>
      {isCompact && summary}
    </Card>
  );

  return (
    <Screen
      width="page"
      header={<ScreenHeader title={course.title} />}
      footer={
        nextLesson ? (
          <Button
            icon={BookOpenIcon}
            label={messages.startLesson(nextLesson.order)}
            onPress={() => model.onOpenLesson(nextLesson.id)}
          />
        ) : (
          examButton
        )
      }
    >
      <Columns isLandscapeOnly leading={overview}>
        <SectionTitle>{messages.lessons}</SectionTitle>
        <Grid columnCount={columnCount}>
          {model.lessons.map((lesson) => (
            <LessonRow
              key={lesson.id}
              lesson={lesson}
              isRead={lesson.isRead}
              onPress={() => model.onOpenLesson(lesson.id)}
            />
          ))}
          <Card>
            <MediaRow leading={<RankBadge rankIndex={course.rankAwarded} size={64} />}>
              <Text variant="heading">{messages.finalExam}</Text>
              <Text variant="caption" color="muted">
                {bestScore === undefined
                  ? messages.examRules(getRankTitle(course.rankAwarded))
                  : messages.examPassed(bestScore)}
              </Text>
            </MediaRow>
            {nextLesson && examButton}
            {bestScore !== undefined && (
              <Button
                variant="secondary"
                icon={CertificateIcon}
                label={messages.viewCertificate}
                onPress={model.onOpenCertificate}
              />
            )}
          </Card>
        </Grid>
      </Columns>
    </Screen>
  );
}
