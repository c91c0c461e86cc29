import { ListGroup, SectionTitle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { LessonLink } from '../../../components/LessonLink';
import { rocketLabMessages as messages } from '../rocket-lab.messages';

export function RocketLessons(): ReactElement {
  return (
    <>
      <SectionTitle>{messages.learnMore}</SectionTitle>
      <ListGroup>
        <LessonLink lessonId="how-rockets-work" />
        <LessonLink lessonId="gravity-and-orbits" />
        <LessonLink lessonId="reusable-boosters" />
      </ListGroup>
    </>
  );
}
