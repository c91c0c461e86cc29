import { Dialog, Screen, spacing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useTextSizeAnchor } from './useTextSizeAnchor';

export function SettingsScreen(): ReactElement {
  const storeRequest = useStoreRequest();
  const deletion = useDataDeletion();
  const { scrollRef, contentRef, anchorRef } = useTextSizeAnchor();
  return (
    <>
      <Screen width="page" scrollRef={scrollRef} header={<ScreenHeader title={messages.title} />}>
        <View ref={contentRef} style={styles.content}>
          <Columns
            leading={
              <>
                <PlanSection onRestore={storeRequest.onRestore} />
                <PreferencesSection textSizeRef={anchorRef} />
              </>
            }
          >
            <LearnersSection />
            <DataSection onDelete={deletion.onRequest} />
            <AboutSection />
          </Columns>
        </View>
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

const styles = StyleSheet.create({
  content: { gap: spacing.x3 },
});
