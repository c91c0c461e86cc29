import { ProgressBar, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { getAchievementFraction, type AchievementItem } from '../collection.rules';
import { achievementMessages as messages } from '../rewards.messages';

export function AchievementProgress({ item }: { item: AchievementItem }): ReactElement {
  return (
    <>
      <ProgressBar fraction={getAchievementFraction(item)} label={messages.progressBar} />
      <Text variant="caption" color="muted" align="center">
        {messages.progress(item.value, item.achievement.target)}
      </Text>
    </>
  );
}
