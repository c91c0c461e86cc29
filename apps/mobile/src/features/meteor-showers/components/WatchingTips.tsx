import { Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { meteorShowersMessages as messages } from '../meteor-showers.messages';

export function WatchingTips(): ReactElement {
  const readAloud = useReadAloud([messages.howToWatch, messages.watchingTips], { isRequestOnly: true });
  return (
    <>
      <PanelHeading title={messages.howToWatch} detail={messages.howToWatchDetail} readAloud={readAloud} />
      <Text color="reading">{messages.watchingTips}</Text>
      <FlushListGroup>
        <LessonLink lessonId="comets-and-meteors" />
      </FlushListGroup>
      <Text variant="caption" color="muted">
        {messages.credit}
      </Text>
    </>
  );
}
