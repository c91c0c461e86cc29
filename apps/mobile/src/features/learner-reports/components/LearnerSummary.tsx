import { getRankTitle } from '@orbitling/content';
import { Card, MediaRow, StatRow, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName, profileMessages } from '../../profiles/profiles.messages';
import type { Profile } from '../../profiles/profiles.schema';
import type { Progress } from '../../progress/progress.types';
import { reportMessages as messages } from '../learner-reports.messages';
import { getOverallAccuracy, LESSON_IDS } from '../learner-reports.rules';

export function LearnerSummary({ profile, progress }: { profile: Profile; progress: Progress }): ReactElement {
  const stats = [
    {
      value: messages.fraction(Object.keys(progress.readLessons).length, LESSON_IDS.length),
      label: messages.stats.lessons,
    },
    { value: messages.percent(getOverallAccuracy(progress)), label: messages.stats.accuracy },
    { value: messages.days(progress.bestStreakDays), label: messages.stats.streak },
  ];
  return (
    <Card>
      <MediaRow leading={<Avatar avatarId={profile.avatarId} size={72} />}>
        <Text variant="name" role="heading" align="left">
          {getDisplayName(profile.name)}
        </Text>
        <Text variant="captionStrong" color="primary">
          {profileMessages.summary(getRankTitle(progress.rankIndex), progress.xp)}
        </Text>
        <Text variant="caption" color="muted">
          {messages.lastActive(progress.lastActiveDate && formatLocalDate(progress.lastActiveDate))}
        </Text>
      </MediaRow>
      <StatRow stats={stats} />
    </Card>
  );
}
