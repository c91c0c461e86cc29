import { useState } from 'react';
import { useRecordSelector } from '../../../platform/records/useRecords';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useServices } from '../../../platform/useServices';
import { AVATAR_NAMES } from '../../profiles/profiles.constants';
import { getDisplayName } from '../../profiles/profiles.messages';
import type { Profile } from '../../profiles/profiles.schema';
import { readProfiles } from '../../profiles/profiles.service';
import { useOptionalActiveProfile } from '../../profiles/useActiveProfile';
import { MAX_PLAYER_COUNT, ONE_DEVICE_QUESTION_COUNTS } from '../multiplayer.constants';
import type { MatchSettings, PlayerIdentity } from '../multiplayer.types';
import { getUniqueName } from '../nickname.rules';
import { MIN_PLAYER_COUNT, type Entrant } from './one-device.rules';

export type OneDeviceSetupModel = {
  entrants: Entrant[];
  /** The profiles that are not in the game yet. */
  otherProfiles: Profile[];
  unusedAvatarId: number;
  settings: MatchSettings;
  canStart: boolean;
  onAddProfile: (profile: Profile) => void;
  onAddGuest: (identity: PlayerIdentity) => void;
  onRemove: (entrantId: string) => void;
  onChangeSettings: (settings: MatchSettings) => void;
  onStart: () => void;
};

function toEntrant({ id, name, avatarId }: Profile): Entrant {
  return { id, name: getDisplayName(name), avatarId, isProfile: true };
}

export function useOneDeviceSetup(): OneDeviceSetupModel {
  const navigation = useAppNavigation();
  const { randomSource } = useServices();
  const activeProfile = useOptionalActiveProfile();
  const profiles = useRecordSelector(readProfiles);
  const [entrants, setEntrants] = useState(activeProfile ? [toEntrant(activeProfile)] : []);
  const [settings, setSettings] = useState<MatchSettings>({
    topic: 'mixed',
    questionCount: ONE_DEVICE_QUESTION_COUNTS.initial,
  });

  function addEntrant(entrant: Entrant): void {
    if (entrants.length < MAX_PLAYER_COUNT)
      setEntrants([...entrants, { ...entrant, name: getUniqueName(entrant.name, entrants) }]);
  }

  return {
    entrants,
    otherProfiles: profiles.filter((profile) => !entrants.some(({ id }) => id === profile.id)),
    unusedAvatarId: AVATAR_NAMES.findIndex((_, index) => !entrants.some(({ avatarId }) => avatarId === index)),
    settings,
    canStart: entrants.length >= MIN_PLAYER_COUNT,
    onAddProfile: (profile) => addEntrant(toEntrant(profile)),
    onAddGuest: (identity) => addEntrant({ ...identity, id: randomSource.createId(), isProfile: false }),
    onRemove: (entrantId) => setEntrants(entrants.filter(({ id }) => id !== entrantId)),
    onChangeSettings: setSettings,
    onStart: () => navigation.replace('OneDeviceGame', { ...settings, entrants }),
  };
}
