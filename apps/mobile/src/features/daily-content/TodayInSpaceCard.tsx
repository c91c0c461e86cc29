import { Card, colors, MediaRow, radii, Row, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../platform/useNow';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { eventMessages as messages } from './daily-content.messages';
import { countYearsSince, findDailyEntry, formatEntryDate } from './daily-entry.rules';

export function TodayInSpaceCard(): ReactElement {
  const today = useToday();
  const entry = findDailyEntry(today);
  const readAloud = useReadAloud([messages.spokenDate(formatEntryDate(entry), entry.year), entry.todayInSpace], {
    isRequestOnly: true,
  });
  return (
    <Card>
      <MediaRow
        leading={
          <View accessible role="img" aria-label={formatEntryDate(entry)} style={styles.date}>
            <Text variant="captionStrong" color="onPrimary">
              {formatEntryDate(entry, 'MMM').toUpperCase()}
            </Text>
            <Text variant="title" color="onPrimary">
              {formatEntryDate(entry, 'd')}
            </Text>
          </View>
        }
        trailing={<ReadAloudButton readAloud={readAloud} />}
      >
        <Text variant="captionStrong" color="primary" role="heading">
          {messages.title}
        </Text>
        <Row gap="x1_5" align="baseline" isWrapping>
          <Text variant="heading">{entry.year}</Text>
          <Text variant="caption" color="muted">
            {messages.yearsAgo(countYearsSince(entry, today))}
          </Text>
        </Row>
      </MediaRow>
      <Text color="reading">{entry.todayInSpace}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    alignItems: 'center',
    minWidth: 54,
    padding: spacing.x1,
    borderRadius: radii.medium,
    backgroundColor: colors.background.danger,
  },
});
