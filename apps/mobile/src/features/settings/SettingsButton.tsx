import { IconButton } from '@orbitling/ui';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { settingsMessages as messages } from './settings.messages';

export function SettingsButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={GearSixIcon}
      weight="fill"
      label={messages.title}
      onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
    />
  );
}
