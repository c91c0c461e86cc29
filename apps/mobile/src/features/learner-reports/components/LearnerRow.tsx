import { ListGroup, ListRow, ProgressRing } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Avatar } from '../../profiles/Avatar';
import { getDisplayName } from '../../profiles/profiles.messages';
import type { Profile } from '../../profiles/profiles.schema';
import { useProfileProgress } from '../../progress/useProgress';
import { reportMessages as messages } from '../learner-reports.messages';
import { getCertificates, LESSON_IDS } from '../learner-reports.rules';

export function LearnerRow({ profile, onPress }: { profile: Profile; onPress: () => void }): ReactElement {
  const progress = useProfileProgress(profile.id);
  const lessonCount = Object.keys(progress.readLessons).length;
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar avatarId={profile.avatarId} size={52} />}
        title={getDisplayName(profile.name)}
        detail={messages.summary(lessonCount, getCertificates(progress).length)}
        trailing={<ProgressRing fraction={lessonCount / LESSON_IDS.length} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
