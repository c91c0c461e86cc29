import { colors, radii, ScrollArea, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { getStormLevel, groupByDay, type KpDay } from '../kp.rules';
import { MAX_KP, MIN_STORM_KP, STORM_COLORS } from '../space-weather.constants';
import { formatKp, spaceWeatherMessages as messages } from '../space-weather.messages';
import type { KpPeriod } from '../space-weather.schema';

/** In points at the default font scale. A narrower panel scrolls the chart sideways. */
const MIN_CHART_WIDTH = 260;
/** In points at the default font scale. */
const HEADER_HEIGHT = 24;
const HEIGHT_PER_KP = 11;
/** Kp 0 is a measurement, so it has a bar too. */
const MIN_BAR_HEIGHT = 3;
const MIN_LABELED_PERIOD_COUNT = 6;

function getBarHeight(kp: number): number {
  return MIN_BAR_HEIGHT + kp * HEIGHT_PER_KP;
}

function ChartLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={style}>
      {text}
    </Text>
  );
}

function DayBars({ day: { date, periods }, plotHeight }: { day: KpDay; plotHeight: number }): ReactElement {
  return (
    <View style={{ flex: periods.length }}>
      <View style={[styles.bars, { height: plotHeight }]}>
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
  const { fontScale } = useLayout();
  const plotHeight = HEADER_HEIGHT * fontScale + getBarHeight(MAX_KP);
  const days = groupByDay(periods);
  const dayTexts = days.map(({ date, peakKp }) => `${formatLocalDate(date, 'EEEE d MMMM')}: ${formatKp(peakKp)}`);
  const forecastPercent = (100 * periods.filter(({ isForecast }) => isForecast).length) / periods.length;
  return (
    <ScrollArea
      horizontal
      alwaysBounceHorizontal={false}
      persistentScrollbar
      contentContainerStyle={styles.scrollContent}
    >
      <View
        accessible
        role="img"
        aria-label={messages.chart(dayTexts)}
        style={[styles.chart, { width: MIN_CHART_WIDTH * fontScale }]}
      >
        <View style={[styles.forecastArea, { width: `${forecastPercent}%`, height: plotHeight }]} />
        <View style={[styles.stormArea, { height: plotHeight - getBarHeight(MIN_STORM_KP) }]}>
          <ChartLabel text={messages.stormLine} style={styles.stormLabel} />
        </View>
        <ChartLabel text={messages.measured} style={styles.measuredLabel} />
        {forecastPercent > 0 && <ChartLabel text={messages.forecast} style={styles.forecastLabel} />}
        {days.map((day) => (
          <DayBars key={day.date} day={day} plotHeight={plotHeight} />
        ))}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  chart: { flexDirection: 'row', flexGrow: 1 },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 0.5, borderRadius: radii.pill },
  forecastBar: { opacity: 0.65 },
  forecastArea: {
    position: 'absolute',
    right: 0,
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.background.raised,
  },
  stormArea: {
    position: 'absolute',
    width: '100%',
    borderBottomWidth: 1,
    borderBottomColor: colors.stroke.control,
  },
  stormLabel: { position: 'absolute', bottom: 0, color: colors.foreground.streak },
  measuredLabel: { position: 'absolute', top: spacing.x1 },
  forecastLabel: { position: 'absolute', top: spacing.x1, right: spacing.x1_5 },
  dayLabel: { marginTop: spacing.x1, textAlign: 'center' },
});
