import { Pill, Row, StatRow, Text } from '@orbitling/ui';
import { secondsInHour } from 'date-fns/constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance, formatSpeed } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { StationFix } from '../spacecraft.schema';
import { findRegionName } from './regions.rules';
import { formatLatitude, formatLongitude, stationMessages as messages } from './station.messages';

type StationDetailsProps = { fix: StationFix; isLive: boolean; status: ReactNode };

export function StationDetails({ fix, isLive, status }: StationDetailsProps): ReactElement {
  const { unitSystem } = usePreferences();
  const regionName = findRegionName(fix);
  const title = isLive ? messages.over(regionName) : messages.lastSeenOver(regionName);
  // Speech stops when its text changes, so a new title waits until the speech ends.
  const [spokenTitle, setSpokenTitle] = useState(title);
  const readAloud = useReadAloud([messages.name, spokenTitle, messages.story], { isRequestOnly: true });
  if (spokenTitle !== title && !readAloud.isSpeaking) setSpokenTitle(title);
  const speedStats = fix.velocity
    ? [{ value: formatSpeed(fix.velocity / secondsInHour, unitSystem), label: messages.speed }]
    : [];

  return (
    <>
      <PanelHeading title={title} detail={messages.name} readAloud={readAloud} />
      <Row gap="x2" isWrapping>
        {status}
        {fix.visibility && <Pill size="small" color="reading" text={messages.visibility[fix.visibility]} />}
      </Row>
      <StatRow
        stats={[
          { value: formatLatitude(fix.latitude), label: messages.latitude },
          { value: formatLongitude(fix.longitude), label: messages.longitude },
          { value: formatDistance(fix.altitude, unitSystem), label: messages.altitude },
          ...speedStats,
          { value: messages.lapTime, label: messages.lap },
        ]}
      />
      <Text color="reading">{messages.story}</Text>
      <Text variant="caption" color="muted">
        {messages.trackNote}
      </Text>
    </>
  );
}
