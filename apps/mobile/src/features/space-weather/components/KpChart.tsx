import { colors, radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { getStormLevel, groupByDay, type KpDay } from '../kp.rules';
import { MAX_KP, MIN_STORM_KP, STORM_COLORS } from '../space-weather.constants';
import { formatKp, spaceWeatherMessages as messages } from '../space-weather.messages';
import type { KpPeriod } from '../space-weather.schema';

const HEIGHT_PER_KP = 11;
/** Kp 0 is a measurement, so it has a bar too. */
const MIN_BAR_HEIGHT = 3;
const MIN_LABELED_PERIOD_COUNT = 6;

function getBarHeight(kp: number): number {
  return MIN_BAR_HEIGHT + kp * HEIGHT_PER_KP;
}

const PLOT_HEIGHT = getBarHeight(MAX_KP);

/** With large text the label is one letter, because ten days share the width. */
function DayBars({ day: { date, periods } }: { day: KpDay }): ReactElement {
  const weekdayPattern = useLayout().isLargeText ? 'EEEEE' : 'EEEEEE';
  return (
    <View style={{ flex: periods.length }}>
      <View style={styles.bars}>
        {periods.map(({ startMs, kp, isForecast }) => (
          <View
            key={startMs}
            style={[
              styles.bar,
              isForecast && styles.forecastBar,
              { height: getBarHeight(kp), backgroundColor: colors.foreground[STORM_COLORS[getStormLevel(kp)]] },
            ]}
          />
        ))}
      </View>
      {periods.length >= MIN_LABELED_PERIOD_COUNT && (
        <Text variant="caption" color="muted" align="center" style={styles.dayLabel}>
          {formatLocalDate(date, weekdayPattern)}
        </Text>
      )}
    </View>
  );
}

export function KpChart({ periods }: { periods: readonly KpPeriod[] }): ReactElement {
  const days = groupByDay(periods);
  const dayTexts = days.map(({ date, peakKp }) => `${formatLocalDate(date, 'EEEE d MMMM')}: ${formatKp(peakKp)}`);
  const forecastPercent = (100 * periods.filter(({ isForecast }) => isForecast).length) / periods.length;
  return (
    <Stack accessible role="img" aria-label={messages.chart(dayTexts)} gap="x1">
      <Row justify="space-between">
        <Text variant="caption" color="muted">
          {messages.measured}
        </Text>
        {forecastPercent > 0 && (
          <Text variant="caption" color="muted">
            {messages.forecast}
          </Text>
        )}
      </Row>
      <View style={styles.plot}>
        <View style={[styles.forecastArea, { width: `${forecastPercent}%` }]} />
        <View style={styles.stormArea}>
          <Text variant="caption" color="streak">
            {messages.stormLine}
          </Text>
        </View>
        {days.map((day) => (
          <DayBars key={day.date} day={day} />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', height: PLOT_HEIGHT },
  bar: { flex: 1, marginHorizontal: 0.5, borderRadius: radii.pill },
  forecastBar: { opacity: 0.65 },
  forecastArea: {
    position: 'absolute',
    right: 0,
    height: PLOT_HEIGHT,
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.background.raised,
  },
  stormArea: {
    position: 'absolute',
    justifyContent: 'flex-end',
    width: '100%',
    height: PLOT_HEIGHT - getBarHeight(MIN_STORM_KP),
    borderBottomWidth: 1,
    borderBottomColor: colors.stroke.control,
  },
  // A partial day is narrower than its label.
  dayLabel: { marginTop: spacing.x1, marginHorizontal: -spacing.x1 },
});
