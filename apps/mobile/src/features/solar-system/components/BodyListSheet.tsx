import { ListRow, Pill, Sheet } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink, RowThumbnail } from '../../../components/LessonLink';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { BODIES } from '../bodies.constants';
import { getDistanceOrigin } from '../body-facts.rules';
import { getDistanceKm, type Ephemeris } from '../ephemeris/position.rules';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { BodyId } from '../solar-system.types';
import { formatDay } from '../timeline.rules';

type BodyListSheetProps = {
  ephemeris: Ephemeris;
  day: number;
  visitedIds: readonly string[];
  onSelectBody: (bodyId: BodyId) => void;
  onClose: () => void;
};

/** The list alternative to the map. */
export function BodyListSheet({ ephemeris, day, visitedIds, onSelectBody, onClose }: BodyListSheetProps): ReactElement {
  const { unitSystem } = usePreferences();

  function formatLocation(bodyId: BodyId): string {
    if (bodyId === 'asteroid-belt') return messages.beltLocation;
    const originId = getDistanceOrigin(bodyId);
    const distance = formatDistance(getDistanceKm(ephemeris, originId, bodyId, day), unitSystem);
    return `${distance} ${messages.distanceLabels[originId]}`;
  }

  function selectBody(bodyId: BodyId): void {
    onSelectBody(bodyId);
    onClose();
  }

  return (
    <Sheet title={messages.listTitle(formatDay(day))} closeLabel={commonMessages.close} onClose={onClose}>
      <FlushListGroup>
        {BODIES.map(({ id, name, imageAsset }) => (
          <ListRow
            key={id}
            leading={<RowThumbnail asset={imageAsset} />}
            title={name}
            detail={formatLocation(id)}
            trailing={visitedIds.includes(id) && <Pill text={messages.visited} color="success" size="small" />}
            onPress={() => selectBody(id)}
          />
        ))}
        <LessonLink lessonId="solar-system-tour" />
      </FlushListGroup>
    </Sheet>
  );
}
