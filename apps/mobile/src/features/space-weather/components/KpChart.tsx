import { colors, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { getStormLevel, groupByDay, type KpDay } from '../kp.rules';
import { MAX_KP, MIN_STORM_KP, STORM_COLORS } from '../space-weather.constants';
import { formatKp, spaceWeatherMessages as messages } from '../space-weather.messages';
import type { KpPeriod } from '../space-weather.schema';

const HEADER_HEIGHT = 24;
const HEIGHT_PER_KP = 11;
/** Kp 0 is a measurement, so it has a bar too. */
const MIN_BAR_HEIGHT = 3;
const MIN_LABELED_PERIOD_COUNT = 6;

function getBarHeight(kp: number): number {
  return MIN_BAR_HEIGHT + kp * HEIGHT_PER_KP;
}

const PLOT_HEIGHT = HEADER_HEIGHT + getBarHeight(MAX_KP);

/** It does not grow with the text size, because ten days share the width. */
function ChartLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text variant="caption" color="muted" isFixedSize style={style}>
      {text}
    </Text>
  );
}

function DayBars({ day: { date, periods } }: { day: KpDay }): ReactElement {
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
        <ChartLabel text={formatLocalDate(date, 'EEEEEE')} style={styles.dayLabel} />
      )}
    </View>
  );
}

export function KpChart({ periods }: { periods: readonly KpPeriod[] }): ReactElement {
  const days = groupByDay(periods);
  const dayTexts = days.map(({ date, peakKp }) => `${formatLocalDate(date, 'EEEE d MMMM')}: ${formatKp(peakKp)}`);
  const forecastPercent = (100 * periods.filter(({ isForecast }) => isForecast).length) / periods.length;
  return (
    <View accessible role="img" aria-label={messages.chart(dayTexts)} style={styles.chart}>
      <View style={[styles.forecastArea, { width: `${forecastPercent}%` }]} />
      <View style={styles.stormArea}>
        <ChartLabel text={messages.stormLine} style={styles.stormLabel} />
      </View>
      <ChartLabel text={messages.measured} style={styles.measuredLabel} />
      {forecastPercent > 0 && <ChartLabel text={messages.forecast} style={styles.forecastLabel} />}
      {days.map((day) => (
        <DayBars key={day.date} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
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
    width: '100%',
    height: PLOT_HEIGHT - getBarHeight(MIN_STORM_KP),
    borderBottomWidth: 1,
    borderBottomColor: colors.stroke.control,
  },
  stormLabel: { position: 'absolute', bottom: 0, color: colors.foreground.streak },
  measuredLabel: { position: 'absolute', top: spacing.x1 },
  forecastLabel: { position: 'absolute', top: spacing.x1, right: spacing.x1_5 },
  dayLabel: { marginTop: spacing.x1, textAlign: 'center' },
});
