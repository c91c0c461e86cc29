import { colors, Row, Text } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';

export function EarnedLabel({ text }: { text: string }): ReactElement {
  return (
    <Row gap="x1" justify="center">
      <CheckCircleIcon size={16} weight="fill" color={colors.foreground.success} />
      <Text variant="captionStrong" color="success">
        {text}
      </Text>
    </Row>
  );
}
