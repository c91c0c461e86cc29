import { useToast } from '@orbitling/ui';
import { usePreventRemove } from '@react-navigation/native';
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
import type { BackupProfile, TaskProgress } from './backup.types';

type BackupTask = keyof typeof messages.failures;

type BackupModel = {
  profileCount: number;
  runningTask: BackupTask | null;
  taskProgress: TaskProgress | null;
  candidates: BackupProfile[] | null;
  rejection: BackupError | null;
  onExport: () => Promise<void>;
  onChooseFile: () => Promise<void>;
  onAdd: (candidates: BackupProfile[]) => Promise<void>;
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
  const [candidates, setCandidates] = useState<BackupProfile[] | null>(null);
  const [rejection, setRejection] = useState<BackupError | null>(null);
  const [taskProgress, setTaskProgress] = useState<TaskProgress | null>(null);
  // Adding spans many frames, and "Delete all data" in between would leave a profile without its history.
  usePreventRemove(runningTask === 'add', () => showToast({ tone: 'information', text: messages.stillWorking }));

  async function runBackupTask(name: BackupTask, task: () => Promise<void>): Promise<void> {
    await runTask(name, () => task().finally(() => setTaskProgress(null)));
  }

  function onDismiss(): void {
    setCandidates(null);
    setRejection(null);
  }

  async function onExport(): Promise<void> {
    if (!(await passParentGate())) return;
    const fileName = `${BACKUP_FORMAT}-${toLocalDate(clock.getNow())}.json`;
    await runBackupTask('export', async () =>
      shareSheet.shareJsonFile(fileName, await createBackup(records, setTaskProgress)),
    );
  }

  async function previewFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return;
    try {
      setCandidates(await readBackup(pickedDocument, setTaskProgress));
    } catch (error) {
      setRejection(error instanceof BackupError ? error : new BackupError('unopenable'));
    }
  }

  async function onChooseFile(): Promise<void> {
    onDismiss();
    if (await passParentGate()) await runBackupTask('import', previewFile);
  }

  async function addProfiles(profiles: BackupProfile[]): Promise<void> {
    onDismiss();
    for (const [index, profile] of profiles.entries()) {
      await addBackupProfile(records, profile, randomSource.createId(), clock.getNow());
      setTaskProgress({ doneCount: index + 1, totalCount: profiles.length });
    }
    showToast({ tone: 'success', text: messages.added(profiles.length) });
    navigation.navigate('Profiles');
  }

  const onAdd = (profiles: BackupProfile[]): Promise<void> => runBackupTask('add', () => addProfiles(profiles));

  return { profileCount, runningTask, taskProgress, candidates, rejection, onExport, onChooseFile, onAdd, onDismiss };
}
