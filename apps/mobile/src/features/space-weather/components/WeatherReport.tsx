import { SectionTitle, StatRow, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { formatLocalDate, toLocalDate } from '../../../platform/local-date.rules';
import { useNow } from '../../../platform/useNow';
import { findOutlookKp, getForecastDays } from '../kp.rules';
import { formatKp, spaceWeatherMessages as messages } from '../space-weather.messages';
import type { KpForecast } from '../space-weather.schema';
import { AuroraOutlook } from './AuroraOutlook';
import { KpChart } from './KpChart';
import { StormSummary } from './StormSummary';

export function WeatherReport({ forecast, status }: { forecast: KpForecast; status: ReactNode }): ReactElement {
  const { currentKp, periods } = forecast;
  const now = useNow();
  const forecastStats = getForecastDays(periods, now).map(({ date, peakKp }) => ({
    value: formatKp(peakKp),
    label: date === toLocalDate(now) ? messages.laterToday : formatLocalDate(date, 'EEEE'),
  }));

  return (
    <PanelColumns
      leading={
        <>
          <StormSummary kp={currentKp} status={status} />
          <AuroraOutlook kp={findOutlookKp(periods, now)} />
        </>
      }
    >
      <SectionTitle>{messages.chartTitle}</SectionTitle>
      <KpChart periods={periods} />
      {forecastStats.length > 0 && <StatRow stats={forecastStats} />}
      <Text variant="caption" color="muted">
        {messages.kpNote}
      </Text>
    </PanelColumns>
  );
}
