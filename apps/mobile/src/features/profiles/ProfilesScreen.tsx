import { Button, useLayout } from '@orbitling/ui';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactElement } from 'react';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CertificateOwnerSheet } from '../access/CertificateOwnerSheet';
import { LockedNotice } from '../access/LockedNotice';
import { SettingsButton } from '../settings/SettingsButton';
import { ProfileRow } from './components/ProfileRow';
import { Welcome } from './components/Welcome';
import { ProfileListLayout } from './ProfileListLayout';
import { profileMessages as messages } from './profiles.messages';
import { useProfiles } from './useProfiles';

export function ProfilesScreen(): ReactElement {
  const model = useProfiles();
  const { isCompact, isStacked, isWide } = useLayout();
  if (model.profiles.length === 0) return <Welcome onCreate={model.onAdd} />;

  return (
    <>
      <ProfileListLayout
        glow="violet"
        header={
          <ScreenHeader title={messages.listTitle}>
            <SettingsButton />
          </ScreenHeader>
        }
        footer={<Button icon={PlusCircleIcon} label={messages.add} onPress={model.onAdd} />}
        introduction={
          model.isLocked ? (
            <LockedNotice mascotSize={isCompact ? 72 : 130} onOpenCertificates={model.onOpenCertificates} />
          ) : (
            !isStacked && <Mascot pose="wave" size={isWide ? 240 : 130} />
          )
        }
        profiles={model.profiles}
        renderProfile={(profile) => (
          <ProfileRow
            profile={profile}
            isActive={profile.id === model.activeProfileId}
            onSelect={() => model.onSelect(profile.id)}
            onEdit={() => model.onEdit(profile.id)}
          />
        )}
      />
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
