import { Pill, PressableSurface, radii, Row, Stack, Text } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useToday } from '../../../platform/useNow';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName } from '../../profiles/profiles.messages';
import { useActiveProfile } from '../../profiles/useActiveProfile';
import { getCurrentStreakDays } from '../../progress/streak.rules';
import { useProgress } from '../../progress/useProgress';
import { homeMessages as messages } from '../home.messages';

const LONG_NAME_LENGTH = 7;

export function HomeHeader(): ReactElement {
  const navigation = useAppNavigation();
  const { name, avatarId } = useActiveProfile();
  const streakDays = getCurrentStreakDays(useProgress(), useToday());
  return (
    <Row gap="x2">
      <PressableSurface
        aria-label={messages.switchProfile}
        surface="clear"
        onPress={() => navigation.navigate('Profiles')}
        style={styles.avatar}
      >
        <Avatar avatarId={avatarId} size={52} />
      </PressableSurface>
      <Stack isFlexible>
        <Text variant={name.length < LONG_NAME_LENGTH ? 'name' : 'bodyStrong'} role="heading">
          {messages.greeting(getDisplayName(name))}
        </Text>
      </Stack>
      <View accessible role="img" aria-label={messages.streak(streakDays)}>
        <Pill icon={FireIcon} iconColor={streakDays > 0 ? 'streak' : 'muted'} text={String(streakDays)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill },
});
