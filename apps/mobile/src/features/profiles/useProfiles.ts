import { useState } from 'react';
import { useRecords, useRecordSelector } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useIsLocked } from '../access/useEntitlement';
import type { Profile } from './profiles.schema';
import { activateProfile, readProfiles } from './profiles.service';
import { useOptionalActiveProfile } from './useActiveProfile';

type ProfilesModel = {
  profiles: Profile[];
  activeProfileId: string | undefined;
  isLocked: boolean;
  isChoosingCertificateOwner: boolean;
  onSelect: (profileId: string) => void;
  onEdit: (profileId: string) => void;
  onAdd: () => void;
  onOpenCertificates: () => void;
  onSelectCertificateOwner: (profileId: string) => void;
  onCancelCertificates: () => void;
};

/** Switches to a profile and starts again from Home, so that no screen of the previous learner stays open. */
export function useEnterProfile(): (profileId: string) => void {
  const records = useRecords();
  const navigation = useAppNavigation();
  return (profileId) => {
    activateProfile(records, profileId);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}

export function useProfiles(): ProfilesModel {
  const navigation = useAppNavigation();
  const profiles = useRecordSelector(readProfiles);
  const [isChoosingCertificateOwner, setIsChoosingCertificateOwner] = useState(false);
  const onlyProfile = profiles.length === 1 ? profiles[0] : undefined;

  function onSelectCertificateOwner(profileId: string): void {
    setIsChoosingCertificateOwner(false);
    navigation.navigate('Certificates', { profileId });
  }

  return {
    profiles,
    isLocked: useIsLocked(),
    isChoosingCertificateOwner,
    activeProfileId: useOptionalActiveProfile()?.id,
    onSelect: useEnterProfile(),
    onEdit: (profileId) => navigation.navigate('ProfileEditor', { profileId }),
    onAdd: () => navigation.navigate('ProfileEditor'),
    onOpenCertificates: () =>
      onlyProfile ? onSelectCertificateOwner(onlyProfile.id) : setIsChoosingCertificateOwner(true),
    onSelectCertificateOwner,
    onCancelCertificates: () => setIsChoosingCertificateOwner(false),
  };
}
