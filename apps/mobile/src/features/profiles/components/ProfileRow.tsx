import { getRankTitle } from '@orbitling/content';
import { colors, IconButton, MediaRow, PressableSurface, radii, sizes, spacing, Text, useLayout } from '@orbitling/ui';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfileProgress } from '../../progress/useProgress';
import { Avatar } from '../Avatar';
import { getDisplayName, profileMessages as messages } from '../profiles.messages';
import type { Profile } from '../profiles.schema';

type ProfileRowProps = { profile: Profile; isActive: boolean; onSelect: () => void; onEdit: () => void };

export function ProfileRow({ profile, isActive, onSelect, onEdit }: ProfileRowProps): ReactElement {
  const { rankIndex, xp } = useProfileProgress(profile.id);
  const { isStacked, isWide, isLargeText } = useLayout();
  const avatarSize = isWide && !isLargeText ? 104 : 60;
  const name = getDisplayName(profile.name);
  return (
    <View style={styles.row}>
      <PressableSurface
        onPress={onSelect}
        style={[styles.profile, !isStacked && styles.besideEditButton, isActive && styles.activeProfile]}
      >
        <MediaRow leading={<Avatar avatarId={profile.avatarId} size={avatarSize} />}>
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
        </MediaRow>
      </PressableSurface>
      <View style={[styles.editButton, isStacked && styles.topEditButton]}>
        <IconButton icon={PencilSimpleIcon} label={messages.edit(name)} onPress={onEdit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center' },
  profile: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.x3,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  activeProfile: { borderColor: colors.foreground.primary },
  besideEditButton: { paddingRight: sizes.touchTarget + spacing.x6 },
  // A sibling that covers the profile's button, because a screen reader cannot reach a button inside another.
  editButton: { position: 'absolute', right: spacing.x4 },
  topEditButton: { top: spacing.x5 },
});
