import { colors, Grid, PressableSurface, radii, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { AVATAR_NAMES } from './profiles.constants';
import { profileMessages as messages } from './profiles.messages';

type AvatarPickerProps = { avatarId: number; onChange: (avatarId: number) => void };

export function AvatarPicker({ avatarId, onChange }: AvatarPickerProps): ReactElement {
  const { isUprightTablet, isLandscape, isCompact } = useLayout();
  const defaultSize = isCompact ? 54 : 66;
  const avatarSize = isUprightTablet ? 116 : defaultSize;
  return (
    <Stack gap="x1_5" role="radiogroup" aria-label={messages.avatarLabel}>
      <Text variant="captionStrong" color="muted">
        {messages.avatarLabel}
      </Text>
      <Grid columnCount={isLandscape ? 6 : 4} gap="x1">
        {AVATAR_NAMES.map((name, index) => (
          <PressableSurface
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={index === avatarId}
            surface="clear"
            feedback="select"
            onPress={() => onChange(index)}
            style={[styles.option, index === avatarId && styles.selectedOption]}
          >
            <Avatar avatarId={index} size={avatarSize} />
          </PressableSurface>
        ))}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    alignSelf: 'center',
    padding: spacing.x0_5,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.foreground.primary },
});
