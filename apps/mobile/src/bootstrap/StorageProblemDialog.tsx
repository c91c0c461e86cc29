import { Dialog, useToast } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { commonMessages } from '../components/common.messages';
import { Mascot } from '../components/Mascot';
import { useRecords } from '../platform/records/useRecords';
import { bootstrapMessages as messages, STORAGE_PROBLEM_MESSAGES } from './bootstrap.messages';

export function StorageProblemDialog(): ReactElement | null {
  const records = useRecords();
  const showToast = useToast();
  const kind = useStore(records.state, ({ problems }) => problems[0]?.kind);
  if (!kind) return null;

  function retrySaving(): void {
    if (records.saveChanges()) records.dismissProblems('unsaved');
    else showToast({ tone: 'error', text: messages.stillUnsaved });
  }

  const isUnsaved = kind === 'unsaved';
  return (
    <Dialog
      {...STORAGE_PROBLEM_MESSAGES[kind]}
      artwork={<Mascot pose="puzzled" size={110} />}
      confirmAction={isUnsaved ? { label: commonMessages.tryAgain, onPress: retrySaving } : undefined}
      cancelAction={{
        label: isUnsaved ? commonMessages.notNow : messages.acknowledge,
        onPress: () => records.dismissProblems(kind),
      }}
    />
  );
}
