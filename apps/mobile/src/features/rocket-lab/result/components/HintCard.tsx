import { Button, Card, MediaRow, Text } from '@orbitling/ui';
import { RocketLaunchIcon } from 'phosphor-react-native/src/icons/RocketLaunch';
import type { ReactElement } from 'react';
import { Mascot } from '../../../../components/Mascot';
import { HINT_TEXTS, resultMessages as messages } from '../result.messages';
import type { HintKind } from '../result.types';

export function HintCard({ kind, onTry }: { kind: HintKind; onTry: () => void }): ReactElement {
  return (
    <Card>
      <MediaRow leading={<Mascot pose="think" size={64} />}>
        <Text variant="captionStrong" color="primary">
          {messages.hint}
        </Text>
        <Text color="reading">{HINT_TEXTS[kind]}</Text>
      </MediaRow>
      <Button label={messages.tryHint} icon={RocketLaunchIcon} variant="secondary" size="medium" onPress={onTry} />
    </Card>
  );
}
