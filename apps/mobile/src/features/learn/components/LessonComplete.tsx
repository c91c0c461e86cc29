import type { Lesson } from '@orbitling/content';
import { ListGroup, ListRow, Screen, SectionTitle, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RowThumbnail } from '../../../components/LessonLink';
import { ResultHeading } from '../../../components/ResultHeading';
import { ResultLayout } from '../../../components/ResultLayout';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { getModulesForLesson } from '../../explore/explore.constants';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { FinishButton } from '../../rewards/FinishButton';
import { learnMessages as messages } from '../learn.messages';
import { NextStepCard } from '../NextStepCard';

export function LessonComplete({ lesson, xpEarned }: { lesson: Lesson; xpEarned: number }): ReactElement {
  const navigation = useAppNavigation();
  const { isShort } = useLayout();
  const readAloud = useReadAloud([messages.lessonComplete, lesson.title]);
  return (
    <Screen
      width="page"
      glow="violet"
      hasConfetti
      header={
        <ScreenHeader kind="close">
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
      footer={<FinishButton />}
    >
      <ResultLayout
        heading={
          <ResultHeading pose="cheer" title={messages.lessonComplete} detail={lesson.title} xpEarned={xpEarned} />
        }
      >
        {!isShort && <SectionTitle>{messages.upNext}</SectionTitle>}
        <NextStepCard method="replace" aspectRatio={isShort ? 2.8 : undefined} />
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
