import { UiPreferencesContext } from '@orbitling/ui';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/bootstrap/App';
import { CrashScreen } from '../src/bootstrap/CrashScreen';
import { FONT_SCALES } from '../src/features/settings/settings.constants';
import type { LaunchParameters } from './browser/launch-parameters';
import { Gallery } from './gallery/Gallery';
import { DevMenu } from './menu/DevMenu';
import type { FakeServices } from './services.fake';

const MENU_KEY = 'F2';

/** The app, and over it the dev menu or the gallery when one is asked for. */
export function DevRoot({ services, launch }: { services: FakeServices; launch: LaunchParameters }): ReactElement {
  const [view, setView] = useState(launch.view);
  const showApp = (): void => setView('app');
  const preferences = { ...useContext(UiPreferencesContext), fontScale: FONT_SCALES[launch.textSize ?? 'standard'] };

  useEffect(() => {
    function toggleMenu({ key }: KeyboardEvent): void {
      if (key === MENU_KEY) setView((current) => (current === 'menu' ? 'app' : 'menu'));
    }
    document.addEventListener('keydown', toggleMenu, { capture: true });
    return () => document.removeEventListener('keydown', toggleMenu, { capture: true });
  }, []);

  return (
    <>
      <View style={view === 'app' ? styles.app : styles.hiddenApp}>
        <App services={services} />
      </View>
      {view !== 'app' && (
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <SafeAreaProvider>
            <UiPreferencesContext value={preferences}>
              {view === 'menu' && (
                <DevMenu services={services} onOpenGallery={() => setView('gallery')} onClose={showApp} />
              )}
              {view === 'gallery' && <Gallery onClose={showApp} />}
              {view === 'crash' && <CrashScreen resetErrorBoundary={showApp} />}
            </UiPreferencesContext>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hiddenApp: { display: 'none' },
});
