import { Button, Screen, spacing, useLayout, useScreenContentStyle } from '@orbitling/ui';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CertificateOwnerSheet } from '../access/CertificateOwnerSheet';
import { LockedNotice } from '../access/LockedNotice';
import { SettingsButton } from '../settings/SettingsButton';
import { ProfileRow } from './components/ProfileRow';
import { Welcome } from './components/Welcome';
import { profileMessages as messages } from './profiles.messages';
import { useProfiles } from './useProfiles';

export function ProfilesScreen(): ReactElement {
  const model = useProfiles();
  const { isWide, isCompact } = useLayout();
  const contentStyle = useScreenContentStyle('page');
  if (model.profiles.length === 0) return <Welcome onCreate={model.onAdd} />;

  const columnCount = isWide ? 2 : 1;
  return (
    <>
      <Screen
        width="page"
        glow="violet"
        isScrollable={false}
        header={
          <ScreenHeader title={messages.listTitle}>
            <SettingsButton />
          </ScreenHeader>
        }
        footer={<Button icon={PlusCircleIcon} label={messages.add} onPress={model.onAdd} />}
      >
        <FlatList
          key={columnCount}
          data={model.profiles}
          numColumns={columnCount}
          columnWrapperStyle={isWide ? styles.columns : undefined}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            model.isLocked ? (
              <LockedNotice mascotSize={isCompact ? 72 : 130} onOpenCertificates={model.onOpenCertificates} />
            ) : (
              <Mascot pose="wave" size={130} />
            )
          }
          ListHeaderComponentStyle={styles.mascot}
          renderItem={({ item }) => (
            <ProfileRow
              profile={item}
              isActive={item.id === model.activeProfileId}
              onSelect={() => model.onSelect(item.id)}
              onEdit={() => model.onEdit(item.id)}
            />
          )}
        />
      </Screen>
      {model.isChoosingCertificateOwner && (
        <CertificateOwnerSheet
          profiles={model.profiles}
          onSelect={model.onSelectCertificateOwner}
          onClose={model.onCancelCertificates}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.x3 },
  mascot: { alignItems: 'center' },
});
