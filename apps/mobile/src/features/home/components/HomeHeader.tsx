import { PressableSurface, radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName } from '../../profiles/profiles.messages';
import { useActiveProfile } from '../../profiles/useActiveProfile';
import { StreakPill } from '../../rewards/StreakPill';
import { SettingsButton } from '../../settings/SettingsButton';
import { homeMessages as messages } from '../home.messages';

/** On a phone, in UTF-16 code units: a longer name takes smaller text, and then a row of its own. */
const MAX_NAME_LENGTHS = { large: 6, inline: 12 };

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isCompact, isLargeText } = useLayout();
  const { name, avatarId } = useActiveProfile();
  const displayName = getDisplayName(name);
  const isLarge = isWide || (!isCompact && displayName.length <= MAX_NAME_LENGTHS.large);
  const isInline = isWide || (!isLargeText && displayName.length <= MAX_NAME_LENGTHS.inline);
  const greeting = (
    <Text variant={isLarge ? 'name' : 'bodyStrong'} role="heading">
      {messages.greeting(displayName)}
    </Text>
  );
  return (
    <Stack gap="x2" style={styles.header}>
      <Row gap="x2">
        <PressableSurface
          aria-label={messages.switchProfile}
          surface="clear"
          onPress={() => navigation.navigate('Profiles')}
          style={styles.avatar}
        >
          <Avatar avatarId={avatarId} size={52} />
        </PressableSurface>
        <Stack isFlexible>{isInline && greeting}</Stack>
        <StreakPill />
        <SettingsButton />
      </Row>
      {!isInline && greeting}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.x1 },
  avatar: { borderRadius: radii.pill },
});
