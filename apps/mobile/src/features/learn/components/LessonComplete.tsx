import type { Lesson } from '@orbitling/content';
import { ListGroup, ListRow, Screen, SectionTitle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RowThumbnail } from '../../../components/LessonLink';
import { ResultHeading } from '../../../components/ResultHeading';
import { ResultLayout } from '../../../components/ResultLayout';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { getModulesForLesson } from '../../explore/explore.constants';
import { FinishButton } from '../../rewards/FinishButton';
import { learnMessages as messages } from '../learn.messages';
import { NextStepCard } from '../NextStepCard';

export function LessonComplete({ lesson, xpEarned }: { lesson: Lesson; xpEarned: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen width="page" glow="violet" hasConfetti footer={<FinishButton />}>
      <ResultLayout
        heading={
          <ResultHeading pose="cheer" title={messages.lessonComplete} detail={lesson.title} xpEarned={xpEarned} />
        }
      >
        <SectionTitle>{messages.upNext}</SectionTitle>
        <NextStepCard method="replace" />
        {getModulesForLesson(lesson.id).map(({ route, title, imageAsset }) => (
          <ListGroup key={route}>
            <ListRow
              leading={<RowThumbnail asset={imageAsset} />}
              title={title}
              detail={messages.exploreIt}
              onPress={() => navigation.navigate(route)}
            />
          </ListGroup>
        ))}
      </ResultLayout>
    </Screen>
  );
}
