import { formatCount } from '../../platform/number-format.rules';
import { MAX_BACKUP_MB } from './backup.constants';
import type { BackupProblem, TaskProgress } from './backup.types';

export const BACKUP_PROBLEM_MESSAGES: Record<BackupProblem, { title: string; remedy: string }> = {
  'too-large': { title: 'That file is too large', remedy: `A backup can be up to ${MAX_BACKUP_MB} MB.` },
  unopenable: {
    title: "That file didn't open",
    remedy: 'If it is in cloud storage, download it to this device first.',
  },
  'not-utf-8': { title: "That file isn't UTF-8 text", remedy: 'Choose the backup just as Orbitling saved it.' },
  'not-a-backup': {
    title: "That isn't an Orbitling backup",
    remedy: 'Look for a file whose name starts with orbitling-backup.',
  },
  damaged: { title: 'That backup is damaged', remedy: 'It is incomplete or was edited. Try another copy.' },
  'invalid-value': {
    title: 'That backup has a wrong or missing value',
    remedy: 'Try a copy that has not been edited.',
  },
  newer: { title: 'That backup is from a newer Orbitling', remedy: 'Update the app on this device, then try again.' },
  empty: { title: 'That backup has no profiles', remedy: 'Try another backup.' },
};

export const backupMessages = {
  title: 'Back up and restore',
  introduction:
    'Progress stays on this device and is not in cloud backups. A backup file keeps it safe, or moves it to a new device.',
  exportTitle: 'Save a backup',
  exportDetail: (profileCount: number): string =>
    profileCount > 0
      ? `One file with ${formatCount(profileCount, 'profile')}, names included`
      : 'There are no profiles to save yet',
  importTitle: 'Restore from a backup',
  importDetail: 'Adds profiles, and never changes those that are here',
  purchaseNote: 'A backup never carries a purchase. Use Restore purchases in Settings for that.',
  failures: {
    export: "The backup wasn't saved. Free up some space and try again.",
    import: "The file wasn't opened. Try again.",
    add: 'Not every profile was added. Check the profile list, then try again.',
  },
  working: 'Working',
  stillWorking: 'The profiles are still being added.',
  taskProgress: ({ doneCount, totalCount }: TaskProgress): string =>
    `${doneCount} of ${formatCount(totalCount, 'profile')} ready`,
  problemText: (remedy: string, fieldPath: string | undefined): string =>
    `${fieldPath ? `The value is "${fieldPath}". ` : ''}${remedy} Nothing on this device has changed.`,
  chooseAnother: 'Choose another file',
  previewTitle: 'Choose profiles to add',
  sameName: 'Name already in use here',
  add: (profileCount: number): string =>
    profileCount > 0 ? `Add ${formatCount(profileCount, 'profile')}` : 'Choose a profile',
  added: (profileCount: number): string => `Added ${formatCount(profileCount, 'profile')}`,
  selectAll: 'All profiles',
};
