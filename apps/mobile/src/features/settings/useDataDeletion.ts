import { useToast } from '@orbitling/ui';
import { useState } from 'react';
import { useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useParentGate } from '../parent-gate/useParentGate';
import { settingsMessages as messages } from './settings.messages';
import { deleteAllData } from './settings.service';

type DataDeletion = {
  isConfirming: boolean;
  onRequest: () => Promise<void>;
  onCancel: () => void;
  onConfirm: () => void;
};

export function useDataDeletion(): DataDeletion {
  const records = useRecords();
  const navigation = useAppNavigation();
  const passParentGate = useParentGate();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    isConfirming,
    onRequest: async () => setIsConfirming(await passParentGate()),
    onCancel: () => setIsConfirming(false),
    onConfirm: () => {
      navigation.reset({ routes: [{ name: 'Profiles' }] });
      deleteAllData(records);
      showToast({ tone: 'success', text: messages.deleted });
    },
  };
}
