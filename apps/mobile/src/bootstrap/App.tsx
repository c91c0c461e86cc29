import { colors, fontSources, ToastProvider } from '@orbitling/ui';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ImageExportProvider } from '../components/image-export/ImageExportProvider';
import { EntitlementProvider } from '../features/access/EntitlementProvider';
import { ParentGateProvider } from '../features/parent-gate/ParentGateProvider';
import { ReminderSync } from '../features/reminders/ReminderSync';
import { RecordStore } from '../platform/records/record.store';
import { RecordsContext } from '../platform/records/useRecords';
import type { Services } from '../platform/services.types';
import { ServicesContext } from '../platform/useServices';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';
import { StorageProblemDialog } from './StorageProblemDialog';
import { UiPreferencesProvider } from './UiPreferencesProvider';

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [records] = useState(() => new RecordStore(services.storage));
  // The splash screen stays until the first view is rendered.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <RecordsContext value={records}>
            <UiPreferencesProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <AppContent />
              </ErrorBoundary>
            </UiPreferencesProvider>
          </RecordsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactElement {
  return (
    <ToastProvider>
      <ParentGateProvider>
        <ImageExportProvider>
          <EntitlementProvider>
            <RootNavigator />
            <ReminderSync />
          </EntitlementProvider>
        </ImageExportProvider>
      </ParentGateProvider>
      <StorageProblemDialog />
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background.page },
});
