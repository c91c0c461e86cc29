import { useToast } from '@orbitling/ui';
import { useState } from 'react';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { toLocalDate } from '../../platform/local-date.rules';
import { useRecords, useRecordSelector } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';
import { readProfiles } from '../profiles/profiles.service';
import { BackupError } from './backup-error';
import { createBackup } from './backup-export.service';
import { addBackupProfile, readBackup } from './backup-import.service';
import { BACKUP_FORMAT } from './backup.constants';
import { backupMessages as messages } from './backup.messages';
import type { BackupProfile } from './backup.types';

/** The new id is drawn for the preview, so that a double tap on "Add" writes the same profile twice and not two. */
export type ImportCandidate = { newId: string; profile: BackupProfile };

type BackupModel = {
  profileCount: number;
  runningTask: 'export' | 'import' | null;
  candidates: ImportCandidate[] | null;
  rejection: BackupError | null;
  onExport: () => Promise<void>;
  onChooseFile: () => Promise<void>;
  onAdd: (candidates: ImportCandidate[]) => void;
  onDismiss: () => void;
};

export function useBackup(): BackupModel {
  const records = useRecords();
  const { clock, documentPicker, randomSource, shareSheet } = useServices();
  const navigation = useAppNavigation();
  const passParentGate = useParentGate();
  const showToast = useToast();
  const { runningTask, runTask } = useExclusiveTask(messages.failures);
  const profileCount = useRecordSelector(readProfiles).length;
  const [candidates, setCandidates] = useState<ImportCandidate[] | null>(null);
  const [rejection, setRejection] = useState<BackupError | null>(null);

  function onDismiss(): void {
    setCandidates(null);
    setRejection(null);
  }

  async function onExport(): Promise<void> {
    if (!(await passParentGate())) return;
    const fileName = `${BACKUP_FORMAT}-${toLocalDate(clock.getNow())}.json`;
    await runTask('export', () => shareSheet.shareJsonFile(fileName, createBackup(records)));
  }

  async function previewFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return;
    try {
      const profiles = await readBackup(pickedDocument);
      setCandidates(profiles.map((profile) => ({ newId: randomSource.createId(), profile })));
    } catch (error) {
      setRejection(error instanceof BackupError ? error : new BackupError('unopenable'));
    }
  }

  async function onChooseFile(): Promise<void> {
    onDismiss();
    if (await passParentGate()) await runTask('import', previewFile);
  }

  function onAdd(selectedCandidates: ImportCandidate[]): void {
    for (const { newId, profile } of selectedCandidates) addBackupProfile(records, profile, newId, clock.getNow());
    onDismiss();
    showToast({ tone: 'success', text: messages.added(selectedCandidates.length) });
    navigation.navigate('Profiles');
  }

  return { profileCount, runningTask, candidates, rejection, onExport, onChooseFile, onAdd, onDismiss };
}
