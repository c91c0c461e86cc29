import type { LessonPage } from '@orbitling/content';
import { colors, radii, Row, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { learnMessages as messages } from '../learn.messages';

const POSES = { whoa: 'cheer', try: 'wave', think: 'think' } as const;

export function PageAside({ kind, text }: NonNullable<LessonPage['aside']>): ReactElement {
  return (
    <Row accessible style={styles.aside}>
      <Mascot pose={POSES[kind]} size={72} />
      <Stack gap="x0_5" isFlexible>
        <Text variant="captionStrong" color="primary">
          {messages.asides[kind]}
        </Text>
        <Text>{text}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  aside: { padding: spacing.x3, borderRadius: radii.card, backgroundColor: colors.background.card },
});
