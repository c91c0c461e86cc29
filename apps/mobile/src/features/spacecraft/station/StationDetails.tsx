import { Pill, Row, StatRow, Text } from '@orbitling/ui';
import { secondsInHour } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance, formatSpeed } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { StationFix } from '../spacecraft.schema';
import { findRegionName } from './regions.rules';
import { formatLatitude, formatLongitude, stationMessages as messages } from './station.messages';

export function StationDetails({ fix, status }: { fix: StationFix; status: ReactNode }): ReactElement {
  const { unitSystem } = usePreferences();
  const title = messages.over(findRegionName(fix));
  const readAloud = useReadAloud([messages.name, title, messages.story], { isRequestOnly: true });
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
      <FlushListGroup>
        <LessonLink lessonId="space-stations" />
        <LessonLink lessonId="satellites" />
      </FlushListGroup>
    </>
  );
}
