import { Dialog, Screen } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StoreRequestDialog } from '../access/StoreRequestDialog';
import { useStoreRequest } from '../access/useStoreRequest';
import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { LearnersSection } from './components/LearnersSection';
import { PlanSection } from './components/PlanSection';
import { PreferencesSection } from './components/PreferencesSection';
import { settingsMessages as messages } from './settings.messages';
import { useDataDeletion } from './useDataDeletion';

export function SettingsScreen(): ReactElement {
  const storeRequest = useStoreRequest();
  const deletion = useDataDeletion();
  return (
    <>
      <Screen width="page" header={<ScreenHeader title={messages.title} />}>
        <Columns
          leading={
            <>
              <PlanSection onRestore={storeRequest.onRestore} />
              <PreferencesSection />
            </>
          }
        >
          <LearnersSection />
          <DataSection onDelete={deletion.onRequest} />
          <AboutSection />
        </Columns>
      </Screen>
      <StoreRequestDialog request={storeRequest} />
      {deletion.isConfirming && (
        <Dialog
          artwork={<Mascot pose="think" size={110} />}
          title={messages.deleteTitle}
          description={messages.deleteText}
          confirmAction={{ variant: 'danger', label: messages.confirmDelete, onPress: deletion.onConfirm }}
          cancelAction={{ label: messages.cancelDelete, onPress: deletion.onCancel }}
        />
      )}
    </>
  );
}
