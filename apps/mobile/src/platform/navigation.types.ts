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
  Worlds: undefined;
  Spacecraft: undefined;
  UniverseScale: undefined;
  SpaceWeather: undefined;
  ObserverLocation: undefined;
  RewardReveal: undefined;
  Ranks: undefined;
  StarCard: { cardId: string };
  DailyChallenge: undefined;
  DailyPicture: undefined;
  Moon: undefined;
  MoonMap: undefined;
  Paywall: undefined;
  Settings: undefined;
  Reminders: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  Asteroids: undefined;
  Launches: { rocketId?: string } | undefined;
  RocketGallery: { rocketId: string } | undefined;
  Multiplayer: undefined;
  HostSetup: undefined;
  HostGame: { topic: CategoryFilter; questionCount: number };
  JoinGame: undefined;
  OneDeviceSetup: undefined;
  OneDeviceGame: {
    topic: CategoryFilter;
    questionCount: number;
    entrants: { id: string; name: string; avatarId: number; isProfile: boolean }[];
  };
  Constellations: { targetId?: string } | undefined;
  ConstellationList: { minute: number; isSearching: boolean };
  StarPuzzles: undefined;
  StarPuzzle: { constellationId: string };
  MeteorShowers: undefined;
  RocketLab: undefined;
  RocketBuilder: { missionId: string };
  RocketFlight: { missionId: string };
  Backup: undefined;
  Classroom: undefined;
  LearnerReport: { profileId: string };
};
