import { sizes, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type IntroductionProps = { artwork: ReactNode; headline: string; summary: string };

export function Introduction({ artwork, headline, summary }: IntroductionProps): ReactElement {
  return (
    <Stack gap="x2" align="center" style={styles.introduction}>
      {artwork}
      <Text variant="title" role="heading" align="center">
        {headline}
      </Text>
      <Text color="reading" align="center">
        {summary}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  introduction: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, marginBottom: spacing.x2 },
});
