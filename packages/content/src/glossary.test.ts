import { glossaryEntrySchema } from './content.schema';
import { COURSES, getLesson } from './courses';
import { getGlossary } from './glossary';

const FORMS = getGlossary().flatMap(({ term, variants = [] }) => [term, ...variants].map((form) => form.toLowerCase()));
const LINKS = COURSES.flatMap(({ lessonIds }) => lessonIds)
  .flatMap((lessonId) => getLesson(lessonId).pages)
  .flatMap(({ text, glossaryTerms = [] }) => glossaryTerms.map((phrase) => ({ text, phrase })));

test('there are at least 100 valid entries', () => {
  expect(glossaryEntrySchema.array().parse(getGlossary()).length).toBeGreaterThanOrEqual(100);
});

test('no term or variant is defined twice', () => {
  expect(FORMS.filter((form, index) => FORMS.indexOf(form) !== index)).toEqual([]);
});

test('every linked phrase has an entry', () => {
  expect(LINKS.filter(({ phrase }) => !FORMS.includes(phrase.toLowerCase()))).toEqual([]);
});

test('every linked phrase occurs on its page', () => {
  expect(LINKS.filter(({ text, phrase }) => !new RegExp(`\\b${phrase}\\b`).test(text))).toEqual([]);
});
