import { Card, MediaRow, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';

export function JupiterCard(): ReactElement {
  const readAloud = useReadAloud([messages.jupiterTitle, messages.jupiterExplanation], { isRequestOnly: true });
  return (
    <Card>
      <MediaRow
        leading={<Illustration asset="objects/jupiter" size={64} />}
        trailing={<ReadAloudButton readAloud={readAloud} />}
      >
        <Text variant="heading" role="heading">
          {messages.jupiterTitle}
        </Text>
      </MediaRow>
      <Text color="reading">{messages.jupiterExplanation}</Text>
    </Card>
  );
}
