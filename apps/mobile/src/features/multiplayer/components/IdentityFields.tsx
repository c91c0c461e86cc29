import { Row, spacing, Stack, TextField, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../profiles/Avatar';
import { AvatarPicker } from '../../profiles/AvatarPicker';
import { findNameProblem, MAX_NAME_CODE_UNITS } from '../../profiles/name.rules';
import { NAME_PROBLEM_MESSAGES } from '../../profiles/profiles.messages';
import type { PlayerIdentity } from '../multiplayer.types';

type IdentityFieldsProps = {
  nameLabel: string;
  identity: PlayerIdentity;
  /** An invalid name shows its error only after the form was submitted. */
  isSubmitted: boolean;
  onChange: (identity: PlayerIdentity) => void;
};

export function IdentityFields({ nameLabel, identity, isSubmitted, onChange }: IdentityFieldsProps): ReactElement {
  const { isStacked } = useLayout();
  const nameProblem = isSubmitted ? findNameProblem(identity.name) : null;
  return (
    <>
      <Row align="flex-start">
        {!isStacked && (
          <View style={styles.avatar}>
            <Avatar avatarId={identity.avatarId} size={72} />
          </View>
        )}
        <Stack isFlexible>
          <TextField
            label={nameLabel}
            value={identity.name}
            error={nameProblem && NAME_PROBLEM_MESSAGES[nameProblem]}
            maxLength={MAX_NAME_CODE_UNITS}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => onChange({ ...identity, name })}
          />
        </Stack>
      </Row>
      <AvatarPicker avatarId={identity.avatarId} onChange={(avatarId) => onChange({ ...identity, avatarId })} />
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: spacing.x2 },
});
