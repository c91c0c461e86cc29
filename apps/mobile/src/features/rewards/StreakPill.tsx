import { Pill } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../platform/useNow';
import { getCurrentStreakDays } from '../progress/streak.rules';
import { useProgress } from '../progress/useProgress';
import { streakMessages as messages } from './rewards.messages';

export function StreakPill(): ReactElement {
  const streakDays = getCurrentStreakDays(useProgress(), useToday());
  return (
    <View accessible role="img" aria-label={messages.title(streakDays)}>
      <Pill icon={FireIcon} iconColor={streakDays > 0 ? 'streak' : 'muted'} text={String(streakDays)} />
    </View>
  );
}
