import { useRecords, useRecordSelector } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import type { Profile } from './profiles.schema';
import { activateProfile, readProfiles } from './profiles.service';
import { useOptionalActiveProfile } from './useActiveProfile';

type ProfilesModel = {
  profiles: Profile[];
  activeProfileId: string | undefined;
  onSelect: (profileId: string) => void;
  onEdit: (profileId: string) => void;
  onAdd: () => void;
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
  return {
    profiles: useRecordSelector(readProfiles),
    activeProfileId: useOptionalActiveProfile()?.id,
    onSelect: useEnterProfile(),
    onEdit: (profileId) => navigation.navigate('ProfileEditor', { profileId }),
    onAdd: () => navigation.navigate('ProfileEditor'),
  };
}
