import { SectionTitle, StatRow, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { formatLocalDate } from '../../../platform/local-date.rules';
import { useToday } from '../../../platform/useNow';
import { getForecastDays } from '../kp.rules';
import { formatKp, spaceWeatherMessages as messages } from '../space-weather.messages';
import type { KpForecast } from '../space-weather.schema';
import { AuroraOutlook } from './AuroraOutlook';
import { KpChart } from './KpChart';
import { StormSummary } from './StormSummary';

export function WeatherReport({ forecast, status }: { forecast: KpForecast; status: ReactNode }): ReactElement {
  const { currentKp, periods } = forecast;
  const today = useToday();
  const forecastStats = getForecastDays(periods, today).map(({ date, peakKp }) => ({
    value: formatKp(peakKp),
    label: date === today ? messages.laterToday : formatLocalDate(date, 'EEEE'),
  }));

  return (
    <PanelColumns
      leading={
        <>
          <StormSummary kp={currentKp} status={status} />
          <AuroraOutlook kp={currentKp} />
        </>
      }
    >
      <SectionTitle>{messages.chartTitle}</SectionTitle>
      <KpChart periods={periods} />
      {forecastStats.length > 0 && <StatRow stats={forecastStats} />}
      <Text variant="caption" color="muted">
        {messages.kpNote}
      </Text>
      <FlushListGroup>
        <LessonLink lessonId="solar-storms" />
        <LessonLink lessonId="auroras" />
      </FlushListGroup>
    </PanelColumns>
  );
}
