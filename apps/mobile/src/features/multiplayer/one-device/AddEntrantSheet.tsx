import { Button, Chip, Sheet, spacing, Stack, Text } from '@orbitling/ui';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { findNameProblem } from '../../profiles/name.rules';
import { getDisplayName } from '../../profiles/profiles.messages';
import type { Profile } from '../../profiles/profiles.schema';
import { IdentityFields } from '../components/IdentityFields';
import { oneDeviceMessages as messages } from './one-device.messages';
import type { OneDeviceSetupModel } from './useOneDeviceSetup';

export function AddEntrantSheet({ model, onClose }: { model: OneDeviceSetupModel; onClose: () => void }): ReactElement {
  const [identity, setIdentity] = useState({ name: '', avatarId: model.unusedAvatarId });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function addGuest(): void {
    setIsSubmitted(true);
    if (findNameProblem(identity.name)) return;
    model.onAddGuest(identity);
    onClose();
  }

  function addProfile(profile: Profile): void {
    model.onAddProfile(profile);
    onClose();
  }

  return (
    <Sheet
      title={messages.addTitle}
      closeLabel={commonMessages.close}
      onClose={onClose}
      footer={<Button label={messages.add} onPress={addGuest} />}
    >
      {model.otherProfiles.length > 0 && (
        <Stack gap="x1_5">
          <Text variant="captionStrong" color="muted">
            {messages.profilesLabel}
          </Text>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.profiles}
          >
            {model.otherProfiles.map((profile) => (
              <Chip
                key={profile.id}
                icon={PlusCircleIcon}
                label={getDisplayName(profile.name)}
                onPress={() => addProfile(profile)}
              />
            ))}
          </ScrollView>
        </Stack>
      )}
      <IdentityFields
        nameLabel={messages.nameLabel}
        identity={identity}
        isSubmitted={isSubmitted}
        onChange={setIdentity}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  profiles: { gap: spacing.x2 },
});
