import { Card, colors, radii, Row, Stack, Text } from '@orbitling/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { useNow } from '../../../platform/useNow';
import { useProgress } from '../../progress/useProgress';
import { streakMessages as messages } from '../rewards.messages';
import { getStreakWeek, type StreakDay } from '../streak-week.rules';

function DayMarker({ day: { date, isDone, isToday, hasCard } }: { day: StreakDay }): ReactElement {
  const iconColor = isDone ? colors.foreground.onPrimary : colors.foreground.primary;
  return (
    <Stack gap="x1" align="center" isFlexible>
      <View style={[styles.marker, isToday && styles.today, hasCard && styles.cardDay, isDone && styles.done]}>
        {hasCard && <GiftIcon size={20} weight="fill" color={iconColor} />}
        {isDone && !hasCard && <CheckIcon size={18} weight="bold" color={iconColor} />}
      </View>
      <Text variant={isToday ? 'captionStrong' : 'caption'} color={isToday ? 'default' : 'muted'}>
        {formatLocalDate(date, 'EEEEE')}
      </Text>
    </Stack>
  );
}

export function StreakCard(): ReactElement {
  const progress = useProgress();
  const { streakDays, days, doneCount, isTodayDone, daysUntilCard } = getStreakWeek(progress, useNow());
  const hasStreak = streakDays > 0;
  return (
    <Card>
      <Row gap="x1" justify="space-between" isWrapping>
        <Row gap="x1_5" style={styles.title}>
          <FireIcon size={24} weight="fill" color={colors.foreground[hasStreak ? 'streak' : 'muted']} />
          <Text variant="heading">{hasStreak ? messages.title(streakDays) : messages.start}</Text>
        </Row>
        {progress.bestStreakDays > 0 && (
          <Text variant="caption" color="muted">
            {messages.best(progress.bestStreakDays)}
          </Text>
        )}
      </Row>
      <Row accessible role="img" aria-label={messages.week(doneCount)} gap="x1">
        {days.map((day) => (
          <DayMarker key={day.date} day={day} />
        ))}
      </Row>
      <Text variant="caption" color="reading" align="center">
        {messages.nextCard(daysUntilCard, isTodayDone)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  marker: {
    width: '100%',
    maxWidth: 38,
    maxHeight: 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background.raised,
    backgroundColor: colors.background.raised,
  },
  today: { borderColor: colors.foreground.streak },
  cardDay: { borderStyle: 'dashed', borderColor: colors.foreground.primary },
  done: { borderStyle: 'solid', borderColor: colors.foreground.streak, backgroundColor: colors.foreground.streak },
});
