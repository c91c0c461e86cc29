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

export function LearnScreen(): ReactElement {
  const model = useLearn();
  const { isWide, isLandscape, isLargeText } = useLayout();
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
      <Columns isLandscapeOnly leading={<NextStepCard aspectRatio={isLandscape ? 1 : undefined} />}>
        <SectionTitle>{messages.courses}</SectionTitle>
        <Grid columnCount={isWide && !isLandscape && !isLargeText ? 2 : 1}>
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
