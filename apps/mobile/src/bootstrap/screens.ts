import type { ComponentType } from 'react';
import type { RootParamList, TabParamList } from '../platform/navigation.types';

type ScreenEntry = {
  name: Exclude<keyof RootParamList, 'Tabs'>;
  /** A screen's module is evaluated when it first opens, not at startup. */
  load: () => ComponentType;
  /** Screens need an active profile unless this is set. */
  isProfileOptional?: boolean;
};

export const TAB_SCREENS: { name: keyof TabParamList; load: ScreenEntry['load'] }[] = [
  { name: 'Home', load: () => require('../features/home/HomeScreen').HomeScreen },
  { name: 'Learn', load: () => require('../features/learn/LearnScreen').LearnScreen },
  { name: 'Explore', load: () => require('../features/explore/ExploreScreen').ExploreScreen },
  { name: 'Rewards', load: () => require('../features/rewards/RewardsScreen').RewardsScreen },
];

export const SCREENS: ScreenEntry[] = [
  {
    name: 'Profiles',
    load: () => require('../features/profiles/ProfilesScreen').ProfilesScreen,
    isProfileOptional: true,
  },
  {
    name: 'ProfileEditor',
    load: () => require('../features/profiles/ProfileEditorScreen').ProfileEditorScreen,
    isProfileOptional: true,
  },
  {
    name: 'Certificates',
    load: () => require('../features/certificates/CertificatesScreen').CertificatesScreen,
    isProfileOptional: true,
  },
  {
    name: 'Certificate',
    load: () => require('../features/certificates/CertificateScreen').CertificateScreen,
    isProfileOptional: true,
  },
  { name: 'Course', load: () => require('../features/learn/CourseScreen').CourseScreen },
  { name: 'Lesson', load: () => require('../features/learn/LessonScreen').LessonScreen },
  { name: 'Glossary', load: () => require('../features/learn/GlossaryScreen').GlossaryScreen },
  { name: 'QuizCategories', load: () => require('../features/quiz/QuizCategoriesScreen').QuizCategoriesScreen },
  { name: 'Quiz', load: () => require('../features/quiz/QuizScreen').QuizScreen },
  { name: 'Exam', load: () => require('../features/exam/ExamScreen').ExamScreen },
];
