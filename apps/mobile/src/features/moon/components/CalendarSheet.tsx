import { IconButton, Row, Sheet, sizes, spacing, Text } from '@orbitling/ui';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { formatLocalDate, toLocalDate, type LocalDate } from '../../../platform/local-date.rules';
import { moonMessages as messages } from '../moon.messages';
import { CalendarGrid, type CalendarProps } from './CalendarGrid';

/** The screen's edges and the two month buttons. */
const MONTH_RESERVED_WIDTH = 2 * (spacing.screenEdge + sizes.touchTarget + spacing.x1);

export function CalendarSheet({ onClose, ...props }: CalendarProps & { onClose: () => void }): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(props.selectedDate)));
  const monthStart = toLocalDate(month);

  function chooseDate(date: LocalDate): void {
    props.onChooseDate(date);
    onClose();
  }

  return (
    <Sheet title={messages.calendar} closeLabel={commonMessages.close} onClose={onClose}>
      <Row gap="x1" justify="space-between">
        <IconButton
          icon={CaretLeftIcon}
          label={messages.previousMonth}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" align="center" aria-live="polite" reservedWidth={MONTH_RESERVED_WIDTH}>
          {formatLocalDate(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton icon={CaretRightIcon} label={messages.nextMonth} onPress={() => setMonth(addMonths(month, 1))} />
      </Row>
      <CalendarGrid {...props} monthStart={monthStart} onChooseDate={chooseDate} />
    </Sheet>
  );
}
