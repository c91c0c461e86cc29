import { CATEGORIES, COURSES } from '@orbitling/content';
import { AVATAR_NAMES } from '../../src/features/profiles/profiles.constants';
import { addLearner, type Scenario } from './learner-builder';

const MIA = { id: 'mia', name: 'Mia' };
const CLASS_NAMES =
  'Aarav Amara Ava Bao Camila Chen Dara Eli Emeka Fatima Finn Hana Ines Isla Jonas Kai Kenji Lena Leo Luca Maya Nia Noor Omar Priya Rafa Sofia Tariq Yara Zoë'.split(
    ' ',
  );

export const UNUSUAL_NAMES = ['山田太郎', 'ليلى', 'Łucja', 'W'.repeat(24), 'A&B <3'];

export const LEARNING_SCENARIOS: Record<string, Scenario> = {
  empty: () => {},
  new: (records, now) => addLearner(records, now, MIA),
  'auto-read': (records, now) => addLearner(records, now, { ...MIA, isAutoReadEnabled: true }),
  /** Mia was active on each of the last 6 days. Kenji has one certificate. */
  week: (records, now) => {
    addLearner(records, now, { id: 'kenji', name: 'Kenji', avatarId: 1 }).passCourse('home-in-space', 17, 3);
    const mia = addLearner(records, now, MIA);
    mia.passCourse('home-in-space', 18, 6);
    mia.playQuiz('earth-moon', 8, 5);
    mia.passCourse('the-sun', 16, 4);
    mia.playQuiz('planets', 6, 3);
    mia.passCourse('the-moon', 19, 2);
    mia.readLesson('mercury', 1);
    mia.readLesson('venus', 1);
  },
  graduate: (records, now) => {
    const mia = addLearner(records, now, MIA);
    COURSES.forEach(({ id }, index) => mia.passCourse(id, 20, COURSES.length + CATEGORIES.length - index));
    CATEGORIES.forEach((category, index) => mia.playQuiz(category, 10, CATEGORIES.length - index));
  },
  classroom: (records, now) => {
    CLASS_NAMES.forEach((name, index) => {
      const pupil = addLearner(records, now, { id: `pupil-${index}`, name, avatarId: index % AVATAR_NAMES.length });
      for (const { id } of COURSES.slice(0, index % 4)) pupil.passCourse(id, 16 + (index % 5), 2);
      pupil.playQuiz('planets', 3 + (index % 8), 1);
    });
  },
  names: (records, now) => {
    UNUSUAL_NAMES.forEach((name, index) =>
      addLearner(records, now, { id: `name-${index}`, name, avatarId: index }).passCourse('home-in-space', 18, 0),
    );
  },
  nameless: (records, now) =>
    addLearner(records, now, { id: 'nameless', name: '\u200B' }).passCourse('home-in-space', 18, 0),
};
