import { formatCount } from '../../platform/number-format.rules';
import type { Settings } from './settings.repository';
import type { UnitSystem } from './units.rules';

export const TEXT_SIZE_OPTIONS: { value: Settings['textSize']; label: string }[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'large', label: 'Large' },
  { value: 'largest', label: 'Largest' },
];

export const UNIT_OPTIONS: { value: UnitSystem; label: string }[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export const settingsMessages = {
  title: 'Settings',
  seePlans: 'See plans',
  switchToLifetime: 'Switch to lifetime',
  preferencesTitle: 'Preferences',
  sound: { title: 'Sound', detail: 'Effects for answers and rewards' },
  reducedMotion: { title: 'Reduced motion', detail: 'Calmer screens that move less' },
  textSize: { title: 'Text size', detail: "Also grows with your device's text size" },
  units: 'Units',
  unitDetails: { metric: 'Explore shows km, kg and °C', imperial: 'Explore shows miles, lb and °F' },
  learnersTitle: 'Learners',
  manageProfiles: 'Manage profiles',
  learnerProgress: 'Learner progress',
  reminders: 'Streak reminders',
  reminderCount: (profileCount: number): string =>
    profileCount === 0 ? 'Off' : `On for ${formatCount(profileCount, 'profile')}`,
  dataTitle: 'Your data',
  backup: 'Back up and restore',
  deleteAll: 'Delete all data',
  deleteTitle: 'Delete all data?',
  deleteText:
    'Every profile, certificate, star card and setting on this device will be gone for good. Your purchase and trial dates stay.',
  confirmDelete: 'Delete everything',
  cancelDelete: 'Keep my data',
  deleted: 'All data was deleted.',
  aboutTitle: 'About',
  credits: 'Credits',
  contact: 'Contact us',
  version: (version: string): string => `Orbitling ${version}`,
};
