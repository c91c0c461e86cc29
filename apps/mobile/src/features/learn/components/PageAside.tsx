import type { LessonPage } from '@orbitling/content';
import { colors, MediaRow, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { learnMessages as messages } from '../learn.messages';

const POSES = { whoa: 'cheer', try: 'wave', think: 'think' } as const;

export function PageAside({ kind, text }: NonNullable<LessonPage['aside']>): ReactElement {
  return (
    <MediaRow accessible style={styles.aside} leading={<Mascot pose={POSES[kind]} size={72} />}>
      <Text variant="captionStrong" color="primary">
        {messages.asides[kind]}
      </Text>
      <Text>{text}</Text>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  aside: { padding: spacing.x3, borderRadius: radii.card, backgroundColor: colors.background.card },
});
