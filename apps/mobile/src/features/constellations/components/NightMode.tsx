import { IconButton } from '@orbitling/ui';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { constellationMessages as messages } from '../constellations.messages';
import { useNightMode } from '../useNightMode';

// Before Android 10 (API level 29), `mixBlendMode` is ignored and an opaque filter would hide the screen.
const HAS_BLEND_MODES = Platform.OS !== 'android' || Platform.Version >= 29;

export function NightModeButton(): ReactElement {
  const { isOn, onToggle } = useNightMode();
  return (
    <IconButton
      icon={EyeIcon}
      weight="fill"
      isPrimary={isOn}
      label={isOn ? messages.turnOffNightMode : messages.turnOnNightMode}
      onPress={onToggle}
    />
  );
}

/** Wraps a screen. In night mode it turns all of it red and hides the status bar, which cannot be tinted. */
export function NightModeFilter({ children }: { children: ReactNode }): ReactElement {
  const { isOn } = useNightMode();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {children}
      {isOn && (
        <View
          testID="night-mode-filter"
          style={[StyleSheet.absoluteFill, styles.filter, HAS_BLEND_MODES ? styles.multiplied : styles.translucent]}
        />
      )}
      {isOn && isFocused && <StatusBar hidden style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, isolation: 'isolate' },
  filter: { pointerEvents: 'none' },
  multiplied: { backgroundColor: '#FF3818', mixBlendMode: 'multiply' },
  translucent: { backgroundColor: '#700000A6' },
});
