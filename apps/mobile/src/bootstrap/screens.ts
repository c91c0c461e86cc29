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
  {
    name: 'ObserverLocation',
    load: () => require('../features/observer-location/ObserverLocationScreen').ObserverLocationScreen,
    isProfileOptional: true,
  },
  { name: 'RewardReveal', load: () => require('../features/rewards/RewardRevealScreen').RewardRevealScreen },
  { name: 'Ranks', load: () => require('../features/rewards/RanksScreen').RanksScreen },
  { name: 'StarCard', load: () => require('../features/rewards/StarCardScreen').StarCardScreen },
  {
    name: 'DailyChallenge',
    load: () => require('../features/daily-content/DailyChallengeScreen').DailyChallengeScreen,
  },
  { name: 'DailyPicture', load: () => require('../features/daily-content/DailyPictureScreen').DailyPictureScreen },
  { name: 'Moon', load: () => require('../features/moon/MoonScreen').MoonScreen },
  { name: 'MoonMap', load: () => require('../features/moon/map/MoonMapScreen').MoonMapScreen },
  {
    name: 'Paywall',
    load: () => require('../features/access/paywall/PaywallScreen').PaywallScreen,
    isProfileOptional: true,
  },
  {
    name: 'Settings',
    load: () => require('../features/settings/SettingsScreen').SettingsScreen,
    isProfileOptional: true,
  },
  {
    name: 'Reminders',
    load: () => require('../features/reminders/RemindersScreen').RemindersScreen,
    isProfileOptional: true,
  },
  {
    name: 'Privacy',
    load: () => require('../features/settings/legal/PrivacyScreen').PrivacyScreen,
    isProfileOptional: true,
  },
  { name: 'Terms', load: () => require('../features/settings/legal/TermsScreen').TermsScreen, isProfileOptional: true },
  {
    name: 'Credits',
    load: () => require('../features/settings/credits/CreditsScreen').CreditsScreen,
    isProfileOptional: true,
  },
  { name: 'Asteroids', load: () => require('../features/asteroids/AsteroidsScreen').AsteroidsScreen },
  { name: 'Launches', load: () => require('../features/launches/LaunchesScreen').LaunchesScreen },
  { name: 'RocketGallery', load: () => require('../features/launches/RocketGalleryScreen').RocketGalleryScreen },
  { name: 'Multiplayer', load: () => require('../features/multiplayer/MultiplayerScreen').MultiplayerScreen },
  { name: 'HostSetup', load: () => require('../features/multiplayer/host/HostSetupScreen').HostSetupScreen },
  { name: 'HostGame', load: () => require('../features/multiplayer/host/HostGameScreen').HostGameScreen },
  {
    name: 'JoinGame',
    load: () => require('../features/multiplayer/player/JoinGameScreen').JoinGameScreen,
    isProfileOptional: true,
  },
  {
    name: 'OneDeviceSetup',
    load: () => require('../features/multiplayer/one-device/OneDeviceSetupScreen').OneDeviceSetupScreen,
    isProfileOptional: true,
  },
  {
    name: 'OneDeviceGame',
    load: () => require('../features/multiplayer/one-device/OneDeviceGameScreen').OneDeviceGameScreen,
    isProfileOptional: true,
  },
  {
    name: 'Constellations',
    load: () => require('../features/constellations/ConstellationsScreen').ConstellationsScreen,
  },
  {
    name: 'ConstellationList',
    load: () => require('../features/constellations/ConstellationListScreen').ConstellationListScreen,
  },
  { name: 'StarPuzzles', load: () => require('../features/constellations/puzzle/StarPuzzlesScreen').StarPuzzlesScreen },
  { name: 'StarPuzzle', load: () => require('../features/constellations/puzzle/StarPuzzleScreen').StarPuzzleScreen },
  { name: 'MeteorShowers', load: () => require('../features/meteor-showers/MeteorShowersScreen').MeteorShowersScreen },
  { name: 'RocketLab', load: () => require('../features/rocket-lab/RocketLabScreen').RocketLabScreen },
  {
    name: 'RocketBuilder',
    load: () => require('../features/rocket-lab/builder/RocketBuilderScreen').RocketBuilderScreen,
  },
  { name: 'RocketFlight', load: () => require('../features/rocket-lab/flight/RocketFlightScreen').RocketFlightScreen },
  { name: 'Backup', load: () => require('../features/backup/BackupScreen').BackupScreen, isProfileOptional: true },
  {
    name: 'Classroom',
    load: () => require('../features/learner-reports/ClassroomScreen').ClassroomScreen,
    isProfileOptional: true,
  },
  {
    name: 'LearnerReport',
    load: () => require('../features/learner-reports/LearnerReportScreen').LearnerReportScreen,
    isProfileOptional: true,
  },
  { name: 'Worlds', load: () => require('../features/surface-walk/WorldsScreen').WorldsScreen },
  { name: 'SurfaceWalk', load: () => require('../features/surface-walk/SurfaceWalkScreen').SurfaceWalkScreen },
  { name: 'SolarSystem', load: () => require('../features/solar-system/SolarSystemScreen').SolarSystemScreen },
  { name: 'Spacecraft', load: () => require('../features/spacecraft/SpacecraftScreen').SpacecraftScreen },
  { name: 'SpaceWeather', load: () => require('../features/space-weather/SpaceWeatherScreen').SpaceWeatherScreen },
  { name: 'UniverseScale', load: () => require('../features/universe-scale/UniverseScaleScreen').UniverseScaleScreen },
];
