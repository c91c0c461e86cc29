import {
  colors,
  IconButton,
  PressableSurface,
  radii,
  Row,
  Sheet,
  sizes,
  spacing,
  Text,
  useLayout,
} from '@orbitling/ui';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { formatLocalDate, toLocalDate, type LocalDate } from '../../../platform/local-date.rules';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { getCalendarDays } from '../moon-days.rules';
import { moonMessages as messages } from '../moon.messages';
import { PhaseIcon } from '../PhaseIcon';

/** A seventh, rounded down so that a week never wraps early. */
const COLUMN_PERCENT = 14.28;

type CalendarSheetProps = {
  today: LocalDate;
  selectedDate: LocalDate;
  location: ObserverLocation;
  onChooseDate: (date: LocalDate) => void;
  onClose: () => void;
};

export function CalendarSheet({
  today,
  selectedDate,
  location,
  onChooseDate,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { isCompact } = useLayout();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate)));
  const monthStart = toLocalDate(month);
  const days = useMemo(() => getCalendarDays(monthStart, location), [location, monthStart]);

  function chooseDate(date: LocalDate): void {
    onChooseDate(date);
    onClose();
  }

  return (
    <Sheet title={messages.calendar} closeLabel={commonMessages.close} onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon={CaretLeftIcon}
          label={messages.previousMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite">
          {formatLocalDate(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton icon={CaretRightIcon} label={messages.nextMonth} onPress={() => setMonth(addMonths(month, 1))} />
      </Row>
      <View style={[styles.grid, isCompact && styles.edgeToEdgeGrid]}>
        {messages.weekdayInitials.map((initial, index) => (
          <Text key={index} aria-hidden variant="captionStrong" color="muted" align="center" style={styles.weekday}>
            {initial}
          </Text>
        ))}
        <View style={{ width: `${month.getDay() * COLUMN_PERCENT}%` }} />
        {days.map(({ date, name, cycleAngle }, index) => (
          <PressableSurface
            key={date}
            aria-label={messages.calendarDay(date, name)}
            surface={date === selectedDate ? 'selected' : 'clear'}
            onPress={() => chooseDate(date)}
            style={[styles.day, date === today && styles.today]}
          >
            <PhaseIcon cycleAngle={cycleAngle} latitude={location.latitude} size={28} />
            <Text variant="captionStrong" color={date === today ? 'primary' : 'reading'}>
              {index + 1}
            </Text>
          </PressableSurface>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.x1, marginHorizontal: -spacing.x3 },
  // Seven 48-point days need 336 points, so a narrower phone gives them all of its width.
  edgeToEdgeGrid: { marginHorizontal: -spacing.screenEdge },
  weekday: { width: `${COLUMN_PERCENT}%` },
  day: {
    alignItems: 'center',
    gap: spacing.x0_5,
    width: `${COLUMN_PERCENT}%`,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.x1,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.foreground.primary },
});
