import type { LessonPage } from '@orbitling/content';
import { Row, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelMarker } from './LabelMarker';

export function PictureLegend({ labels }: { labels: NonNullable<LessonPage['labels']> }): ReactElement {
  return (
    <View style={styles.legend}>
      {labels.map(({ text }, index) => (
        <Row key={index} gap="x2" align="flex-start" style={styles.entry}>
          <LabelMarker labelIndex={index} />
          <Text variant="captionStrong">{text}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.x2, columnGap: spacing.x5 },
  entry: { maxWidth: '100%' },
});
