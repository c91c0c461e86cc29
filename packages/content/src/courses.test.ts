import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { HANDS_ON_IDS } from './content.constants';
import { courseSchema, lessonSchema } from './content.schema';
import { COURSES, getLesson, getLessonSummary } from './courses';

const LESSONS = COURSES.flatMap(({ lessonIds }) => lessonIds.map(getLesson));
const PAGES = LESSONS.flatMap(({ pages }) => pages);

function hashImage(imageAsset) {
  return createHash('sha256')
    .update(readFileSync(require.resolve(`../../artwork/images/${imageAsset}.webp`)))
    .digest('hex');
}

test('there are 11 valid courses', () => {
  expect(courseSchema.array().parse(COURSES)).toHaveLength(11);
});

test('the courses share ten promotions', () => {
  expect(COURSES.map(({ rankAwarded }) => rankAwarded)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 9, 10]);
});

test('there are 38 valid lessons', () => {
  expect(lessonSchema.array().parse(LESSONS)).toHaveLength(38);
});

test('each lesson names its course and its order in it', () => {
  const expected = COURSES.flatMap((course) =>
    course.lessonIds.map((id, index) => ({ id, courseId: course.id, order: index + 1 })),
  );

  expect(LESSONS).toMatchObject(expected);
});

test('the summaries are those that `npm run content` writes', () => {
  const expected = LESSONS.map(({ pages, goDeeper, sources, ...summary }) => ({ ...summary, pageCount: pages.length }));

  expect(LESSONS.map(({ id }) => getLessonSummary(id))).toEqual(expected);
});

test('a page has 25 to 60 words', () => {
  const countWords = ({ text }) => text.split(/\s+/).length;

  expect(PAGES.filter((page) => countWords(page) < 25 || countWords(page) > 60)).toEqual([]);
});

test('no two pages have the same picture', () => {
  expect(new Set(PAGES.map(({ imageAsset }) => hashImage(imageAsset))).size).toBe(PAGES.length);
});

test('every course has its own hands-on page', () => {
  const idsByCourse = COURSES.map(({ lessonIds }) =>
    lessonIds.flatMap((id) => getLesson(id).pages.flatMap(({ handsOnId }) => handsOnId ?? [])),
  );

  expect(idsByCourse).toEqual(HANDS_ON_IDS.map((id) => [id]));
});
