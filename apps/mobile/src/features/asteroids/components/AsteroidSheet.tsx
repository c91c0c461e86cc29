import { Sheet, Stack, StatRow, Text } from '@orbitling/ui';
import { useEffect, type ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { Mascot } from '../../../components/Mascot';
import { useNow } from '../../../platform/useNow';
import { useRecordDiscovery } from '../../progress/useRecordActivity';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance, formatSpeed } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { describeDate, describeDistance, describeSize } from '../approach-text.rules';
import { asteroidsMessages as messages } from '../asteroids.messages';
import { getRockAsset } from '../asteroids.rules';
import type { CloseApproach } from '../asteroids.types';
import { SizePicture } from './SizePicture';

export function AsteroidSheet({ approach, onClose }: { approach: CloseApproach; onClose: () => void }): ReactElement {
  const { id, name, diameterMeters, isDiameterMeasured, distanceKm, speedKmPerSecond } = approach;
  const { unitSystem } = usePreferences();
  const sizeText = describeSize(approach);
  const dateText = describeDate(approach, useNow());
  const distanceText = describeDistance(approach);
  const readAloud = useReadAloud([name, sizeText, dateText, distanceText]);
  const recordAsteroid = useRecordDiscovery('asteroids');
  useEffect(() => recordAsteroid(id), [id, recordAsteroid]);

  return (
    <Sheet
      title={name}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
      closeLabel={commonMessages.close}
      onClose={onClose}
    >
      {diameterMeters === null ? (
        <Stack align="center">
          <Mascot pose="think" size={150} />
        </Stack>
      ) : (
        <SizePicture rockAsset={getRockAsset(approach)} diameterMeters={diameterMeters} />
      )}
      <Stack gap="x0_5">
        <Text variant="heading">{sizeText}</Text>
        <Text color="reading">{dateText}</Text>
        <Text color="reading">{distanceText}</Text>
      </Stack>
      <StatRow
        stats={[
          { value: formatDistance(distanceKm, unitSystem), label: messages.distance },
          { value: formatSpeed(speedKmPerSecond, unitSystem), label: messages.speed },
        ]}
      />
      {diameterMeters !== null && (
        <Text variant="caption" color="muted">
          {isDiameterMeasured ? messages.measurementNote : messages.estimateNote}
        </Text>
      )}
    </Sheet>
  );
}
