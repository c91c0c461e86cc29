import { IconButton, Screen, useAnnouncement, useLayout } from '@orbitling/ui';
import { useIsFocused } from '@react-navigation/native';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useOptionalActiveProfile } from '../../profiles/useActiveProfile';
import { SettingsButton } from '../../settings/SettingsButton';
import { accessMessages as messages } from '../access.messages';
import { LockedNotice } from '../LockedNotice';

export function LockedScreen({ isTab }: { isTab: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const profileId = useOptionalActiveProfile()?.id;
  const { isCompact } = useLayout();
  useAnnouncement(useIsFocused() ? messages.lockedTitle : null);
  return (
    <Screen
      width="page"
      glow="violet"
      header={
        <ScreenHeader kind={isTab ? 'tab' : 'back'} title={isTab ? commonMessages.appName : undefined}>
          <IconButton
            icon={UsersThreeIcon}
            weight="fill"
            label={messages.switchProfile}
            onPress={() => navigation.navigate('Profiles')}
          />
          <SettingsButton />
        </ScreenHeader>
      }
    >
      <View style={styles.notice}>
        <LockedNotice
          mascotSize={isCompact ? 120 : 240}
          onOpenCertificates={profileId ? () => navigation.navigate('Certificates', { profileId }) : undefined}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center' },
});
