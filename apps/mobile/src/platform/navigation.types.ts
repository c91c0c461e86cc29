import type { CategoryFilter } from '@orbitling/content';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Learn: undefined;
  Explore: undefined;
  Rewards: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Profiles: undefined;
  ProfileEditor: { profileId: string } | undefined;
  Certificates: { profileId: string };
  Certificate: { profileId: string; courseId: string; pass?: { score: number; xpEarned: number } };
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Glossary: undefined;
  QuizCategories: undefined;
  Quiz: { topic: CategoryFilter | 'practice' };
  Exam: { courseId: string };
  SolarSystem: undefined;
  RocketLab: undefined;
  Worlds: undefined;
  Spacecraft: undefined;
  Constellations: undefined;
  Moon: undefined;
  UniverseScale: undefined;
  Launches: undefined;
  MeteorShowers: undefined;
  SpaceWeather: undefined;
  Asteroids: undefined;
  Settings: undefined;
  Multiplayer: undefined;
  JoinGame: undefined;
  Backup: undefined;
  Classroom: undefined;
  LearnerReport: { profileId: string };
};
