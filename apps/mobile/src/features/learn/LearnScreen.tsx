import { COURSES, getGlossary } from '@orbitling/content';
import { Chip, Grid, ListGroup, ListRow, Screen, SectionTitle, useLayout } from '@orbitling/ui';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CourseRow } from './components/CourseRow';
import { learnMessages as messages } from './learn.messages';
import { NextStepCard } from './NextStepCard';
import { useLearn } from './useLearn';
import { useListColumnCount } from './useListColumnCount';

export function LearnScreen(): ReactElement {
  const model = useLearn();
  const { isLandscape, isLargeText } = useLayout();
  const columnCount = useListColumnCount();
  return (
    <Screen
      width="page"
      header={
        <ScreenHeader kind="tab" title={messages.title}>
          <Chip
            icon={CertificateIcon}
            label={messages.passedCount(model.passedCount, COURSES.length)}
            hint={messages.certificatesHint}
            onPress={model.onOpenCertificates}
          />
        </ScreenHeader>
      }
    >
      <Columns isLandscapeOnly leading={<NextStepCard aspectRatio={isLandscape && !isLargeText ? 1 : undefined} />}>
        <SectionTitle>{messages.courses}</SectionTitle>
        <Grid columnCount={columnCount}>
          {model.courses.map(({ course, progress }) => (
            <CourseRow
              key={course.id}
              course={course}
              progress={progress}
              onPress={() => model.onOpenCourse(course.id)}
            />
          ))}
        </Grid>
        <ListGroup>
          <ListRow
            icon={BookOpenTextIcon}
            iconColor="cyan"
            title={messages.glossary}
            detail={messages.glossaryDetail(getGlossary().length)}
            onPress={model.onOpenGlossary}
          />
        </ListGroup>
      </Columns>
    </Screen>
  );
}
