import type { Lesson } from '@orbitling/content';
import { Sheet, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { learnMessages as messages } from '../learn.messages';

export function GoDeeperSheet({ lesson, onClose }: { lesson: Lesson; onClose: () => void }): ReactElement {
  const readAloud = useReadAloud(lesson.goDeeper.flatMap(({ title, text }) => [title, text]));
  return (
    <Sheet
      title={messages.goDeeper}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
      closeLabel={commonMessages.close}
      onClose={onClose}
    >
      {lesson.goDeeper.map(({ title, text }) => (
        <Stack key={title} gap="x1">
          <Text variant="heading" color="primary" role="heading">
            {title}
          </Text>
          <Text color="reading">{text}</Text>
        </Stack>
      ))}
      <Stack gap="x1">
        <Text variant="captionStrong" role="heading">
          {messages.sources}
        </Text>
        {lesson.sources.map(({ title }) => (
          <Text key={title} variant="caption" color="muted">
            {title}
          </Text>
        ))}
      </Stack>
    </Sheet>
  );
}
