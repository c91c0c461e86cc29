import { Button, Card, Row, Stack, Text } from '@orbitling/ui';
import { RocketLaunchIcon } from 'phosphor-react-native/src/icons/RocketLaunch';
import type { ReactElement } from 'react';
import { Mascot } from '../../../../components/Mascot';
import { HINT_TEXTS, resultMessages as messages } from '../result.messages';
import type { HintKind } from '../result.types';

export function HintCard({ kind, onTry }: { kind: HintKind; onTry: () => void }): ReactElement {
  return (
    <Card>
      <Row>
        <Mascot pose="think" size={64} />
        <Stack gap="x0_5" isFlexible>
          <Text variant="captionStrong" color="primary">
            {messages.hint}
          </Text>
          <Text color="reading">{HINT_TEXTS[kind]}</Text>
        </Stack>
      </Row>
      <Button label={messages.tryHint} icon={RocketLaunchIcon} variant="secondary" size="medium" onPress={onTry} />
    </Card>
  );
}
