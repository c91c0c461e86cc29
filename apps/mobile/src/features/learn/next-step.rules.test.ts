import { COURSES } from '@orbitling/content';
import { applySteps, createExam, createLesson } from '../../../test/support/activity-builders';
import { getNextStep } from './next-step.rules';

const readLessons = (course) => course.lessonIds.map(createLesson);
const finishCourse = (course) => [...readLessons(course), createExam(20, { courseId: course.id })];

test.each([
  ['a new learner is the first lesson', [], { lessonId: 'planet-earth' }],
  ['a learner who skipped ahead stays in that course', [createLesson('jupiter')], { lessonId: 'saturn' }],
  ['a course that is read is its exam', readLessons(COURSES[0]), { kind: 'exam', course: COURSES[0] }],
  ['a finished course is the next course', finishCourse(COURSES[0]), { lessonId: 'our-star' }],
  ['a graduate is a quiz', COURSES.flatMap(finishCourse), { kind: 'quiz' }],
])('the next step for %s', (_, steps, expected) => {
  expect(getNextStep(applySteps(...steps).progress)).toMatchObject(expected);
});
