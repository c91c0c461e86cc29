import { formatNumber } from '../../platform/number-format.rules';
import { hasPrintableText, MAX_NAME_LENGTH, type NameProblem } from './name.rules';

export const NAME_PROBLEM_MESSAGES: Record<NameProblem, string> = {
  empty: 'Type a name with at least 1 letter.',
  'too-long': `That name is too long. Use ${MAX_NAME_LENGTH} letters or fewer.`,
};

export function getDisplayName(name: string): string {
  return hasPrintableText(name) ? name : 'Explorer';
}

export const profileMessages = {
  welcomeTitle: 'Welcome to Orbitling',
  welcomeText: "I'm Tycho. Let's read, play and explore space together.",
  welcomeImage: 'Tycho, a small friendly space probe, waves above Earth',
  noProfiles: 'No profiles yet',
  promises: { offline: 'Works offline', noAds: 'No ads', noAccount: 'No account' },
  createFirst: 'Create a profile',
  joinGame: 'Join a game',
  listTitle: "Who's exploring?",
  add: 'Add a profile',
  playingNow: 'Playing now',
  summary: (rankTitle: string, xp: number): string => `${rankTitle} · ${formatNumber(xp)}\u00A0XP`,
  edit: (name: string): string => `Edit ${name}`,
  newTitle: 'New explorer',
  editTitle: 'Edit profile',
  nameLabel: 'Name',
  namePlaceholder: 'First name',
  avatarLabel: 'Pick an avatar',
  levelLabel: 'Quiz level',
  levels: { easy: 'Just starting', medium: 'Curious', hard: 'Space expert' },
  levelHint: 'Quizzes start here, then adjust to each answer.',
  autoRead: 'Read to me',
  autoReadDetail: 'Reads every page and question aloud',
  certificates: 'Certificates',
  create: "Let's go",
  save: 'Save',
  delete: 'Delete profile',
  deleteTitle: 'Delete this profile?',
  deleteText: (name: string): string =>
    `All the progress, certificates and star cards of ${name} will be gone for good.`,
  confirmDelete: 'Delete',
  cancelDelete: 'Keep profile',
  discard: {
    title: 'Leave without saving?',
    description: 'Your changes to this profile will be lost.',
    leaveLabel: 'Leave',
    stayLabel: 'Keep editing',
  },
};
