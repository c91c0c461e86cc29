import { colors, Grid, PressableSurface, radii, sizes, spacing, Text, useLayout } from '@orbitling/ui';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate, type LocalDate } from '../../../platform/local-date.rules';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { getCalendarDays } from '../moon-days.rules';
import { moonMessages as messages } from '../moon.messages';
import { PhaseIcon } from '../PhaseIcon';

const DAYS_PER_WEEK = 7;
/** A week reaches nearer to the sheet's edges than other content does. */
const WEEK_MARGIN = spacing.x1;
// In points at the default font scale.
const ICON_SIZE = 28;
const DAY_CONTENT_WIDTH = 33;

export type CalendarProps = {
  today: LocalDate;
  selectedDate: LocalDate;
  location: ObserverLocation;
  onChooseDate: (date: LocalDate) => void;
};

function useColumnCount(): number {
  const { width, fontScale } = useLayout();
  const sheetWidth = Math.min(width, sizes.column);
  const dayWidth = Math.max(sizes.touchTarget, DAY_CONTENT_WIDTH * fontScale);
  const weekWidth = DAYS_PER_WEEK * (dayWidth + spacing.x0_5) + 2 * WEEK_MARGIN;
  if (weekWidth <= sheetWidth) return DAYS_PER_WEEK;
  return Math.floor((sheetWidth - 2 * spacing.screenEdge) / (dayWidth + spacing.x1));
}

/** The days of a month, a week to a row. Where fewer than seven fit a row, each day names its own weekday. */
export function CalendarGrid(props: CalendarProps & { monthStart: LocalDate }): ReactElement {
  const { monthStart, today, selectedDate, location, onChooseDate } = props;
  const { fontScale } = useLayout();
  const days = useMemo(() => getCalendarDays(monthStart, location), [location, monthStart]);
  const columnCount = useColumnCount();
  const hasWeekRows = columnCount === DAYS_PER_WEEK;
  const restSurface = hasWeekRows ? 'clear' : 'raised';
  const weekdayHeadings = messages.weekdayInitials.map((initial, index) => (
    <Text key={index} aria-hidden variant="captionStrong" color="muted" align="center">
      {initial}
    </Text>
  ));
  const leadingBlanks = Array.from({ length: parseISO(monthStart).getDay() }, (_, index) => <View key={index} />);

  return (
    <View style={hasWeekRows && styles.weeks}>
      <Grid columnCount={columnCount} gap={hasWeekRows ? 'x0_5' : 'x1'}>
        {hasWeekRows && weekdayHeadings}
        {hasWeekRows && leadingBlanks}
        {days.map(({ date, name, cycleAngle }, index) => (
          <PressableSurface
            key={date}
            aria-label={messages.calendarDay(date, name)}
            surface={date === selectedDate ? 'selected' : restSurface}
            onPress={() => onChooseDate(date)}
            style={[styles.day, date === today && styles.today]}
          >
            {!hasWeekRows && (
              <Text variant="caption" color="reading">
                {formatLocalDate(date, 'EEE')}
              </Text>
            )}
            <PhaseIcon cycleAngle={cycleAngle} latitude={location.latitude} size={ICON_SIZE * fontScale} />
            <Text variant="captionStrong" color={date === today ? 'primary' : 'reading'}>
              {index + 1}
            </Text>
          </PressableSurface>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { marginHorizontal: WEEK_MARGIN - spacing.screenEdge },
  day: {
    alignItems: 'center',
    gap: spacing.x0_5,
    paddingTop: spacing.x1,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.foreground.primary },
});
