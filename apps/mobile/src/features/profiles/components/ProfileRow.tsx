import { getRankTitle } from '@orbitling/content';
import { colors, IconButton, PressableSurface, radii, Row, spacing, Stack, Text } from '@orbitling/ui';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProfileProgress } from '../../progress/useProgress';
import { Avatar } from '../Avatar';
import { getDisplayName, profileMessages as messages } from '../profiles.messages';
import type { Profile } from '../profiles.schema';

type ProfileRowProps = { profile: Profile; isActive: boolean; onSelect: () => void; onEdit: () => void };

export function ProfileRow({ profile, isActive, onSelect, onEdit }: ProfileRowProps): ReactElement {
  const { rankIndex, xp } = useProfileProgress(profile.id);
  const name = getDisplayName(profile.name);
  return (
    <Row gap="x1" style={[styles.row, isActive && styles.activeRow]}>
      <PressableSurface onPress={onSelect} style={styles.profile}>
        <Avatar avatarId={profile.avatarId} size={60} />
        <Stack gap="x0_5" isFlexible>
          {isActive && (
            <Text variant="captionStrong" color="primary">
              {messages.playingNow}
            </Text>
          )}
          <Text variant="bodyStrong" align="left">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {messages.summary(getRankTitle(rankIndex), xp)}
          </Text>
        </Stack>
      </PressableSurface>
      <IconButton icon={PencilSimpleIcon} label={messages.edit(name)} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    paddingRight: spacing.x3,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.background.card,
    backgroundColor: colors.background.card,
  },
  activeRow: { borderColor: colors.foreground.primary },
  profile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.x3,
    padding: spacing.x3,
    borderRadius: radii.card,
  },
});
