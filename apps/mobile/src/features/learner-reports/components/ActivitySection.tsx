import { COURSES, getLessonSummary } from '@orbitling/content';
import { Card, ListGroup, ListRow, SectionTitle, Text } from '@orbitling/ui';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { reportMessages as messages } from '../learner-reports.messages';
import type { RecentActivity } from '../learner-reports.rules';

function ActivityRow({ activity }: { activity: RecentActivity }): ReactElement {
  const date = (
    <Text variant="caption" color="muted">
      {formatLocalDate(activity.date, 'd MMM')}
    </Text>
  );
  if ('lessonId' in activity)
    return (
      <ListRow
        icon={BookOpenIcon}
        title={getLessonSummary(activity.lessonId).title}
        detail={messages.lessonRead}
        trailing={date}
      />
    );

  const { kind, courseId, score, total, passed } = activity.attempt;
  const scoreText = messages.fraction(score, total);
  const course = COURSES.find(({ id }) => id === courseId);
  if (!course)
    return (
      <ListRow
        icon={LightningIcon}
        iconColor="success"
        title={messages.attemptKinds[kind]}
        detail={scoreText}
        trailing={date}
      />
    );

  const result = messages.examResults[passed ? 'passed' : 'failed'];
  return (
    <ListRow
      icon={GraduationCapIcon}
      iconColor="primary"
      title={course.title}
      detail={`${messages.attemptKinds.exam} · ${scoreText} · ${result}`}
      trailing={date}
    />
  );
}

export function ActivitySection({ activities }: { activities: RecentActivity[] }): ReactElement {
  return (
    <>
      <SectionTitle>{messages.recent}</SectionTitle>
      {activities.length === 0 ? (
        <Card>
          <Text color="muted">{messages.noActivity}</Text>
        </Card>
      ) : (
        <ListGroup>
          {activities.map((activity, index) => (
            <ActivityRow key={index} activity={activity} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
