import { Callout, Stack, StatRow, Text, useLayout } from '@orbitling/ui';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { formatExactDuration } from '../../../components/scene/duration.messages';
import { useIsScreenActive } from '../../../platform/useIsScreenActive';
import { useNow } from '../../../platform/useNow';
import { formatDistance, formatExactDistance, formatSpeed } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { getProbeReading, getTrajectory } from '../probes.rules';
import type { ProbeId } from '../spacecraft.types';
import { formatUtcDate, probeMapMessages as messages } from './probe-map.messages';

function LastReading({ probeId }: { probeId: ProbeId }): ReactElement | null {
  const { unitSystem } = usePreferences();
  const { endMs } = getTrajectory(probeId);
  const reading = getProbeReading(probeId, new Date(endMs));
  if (!reading) return null;
  const distance = formatDistance(reading.earthDistanceKm, unitSystem);
  return <Callout title={messages.unknownTitle} text={messages.unknownText(formatUtcDate(endMs), distance)} />;
}

/** Ticks once a second while the screen is active. */
export function ProbeReadings({ probeId }: { probeId: ProbeId }): ReactElement {
  const { unitSystem } = usePreferences();
  const { isStacked } = useLayout();
  const now = useNow(useIsScreenActive() ? millisecondsInSecond : millisecondsInHour);
  const reading = getProbeReading(probeId, now);
  if (!reading) return <LastReading probeId={probeId} />;

  const { earthDistanceKm, signalSeconds, speedKmPerSecond } = reading;
  const speedStats =
    speedKmPerSecond === null ? [] : [{ value: formatSpeed(speedKmPerSecond, unitSystem), label: messages.speed }];
  return (
    <>
      <Stack accessible gap="x0_5">
        <Text variant={isStacked ? 'bodyStrong' : 'name'} color="primary">
          {formatExactDistance(earthDistanceKm, unitSystem)}
        </Text>
        <Text variant="caption" color="muted">
          {messages.distance}
        </Text>
      </Stack>
      <StatRow stats={[...speedStats, { value: formatExactDuration(signalSeconds), label: messages.signalTime }]} />
    </>
  );
}
