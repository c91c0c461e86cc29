import { ListRow, Pill, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../components/Illustration';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { PanelList } from '../../../components/scene/PanelList';
import { useProgress } from '../../progress/useProgress';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { PROBES } from '../probes.repository';
import { getProbeReading, getTrajectory } from '../probes.rules';
import type { Probe } from '../spacecraft.types';
import { formatUtcDate, probeMapMessages as messages } from './probe-map.messages';

export function ProbeList({ now, onSelect }: { now: Date; onSelect: (probe: Probe) => void }): ReactElement {
  const { unitSystem } = usePreferences();
  const visitedIds = useProgress().discoveries.probes ?? [];
  const title = messages.title(PROBES.length);
  const readAloud = useReadAloud([title, messages.introduction], { isRequestOnly: true });

  const rows = PROBES.map((probe) => {
    const reading = getProbeReading(probe.id, now);
    const detail = reading
      ? messages.listDistance(formatDistance(reading.earthDistanceKm, unitSystem))
      : messages.listPathEnd(formatUtcDate(getTrajectory(probe.id).endMs));
    return (
      <ListRow
        key={probe.id}
        leading={<Illustration asset={probe.imageAsset} size={48} />}
        title={probe.name}
        detail={detail}
        trailing={visitedIds.includes(probe.id) && <Pill text={messages.visited} color="success" size="small" />}
        onPress={() => onSelect(probe)}
      />
    );
  });

  return (
    <>
      <PanelHeading title={title} detail={messages.introduction} readAloud={readAloud} />
      <PanelList>{rows}</PanelList>
      <Text variant="caption" color="muted">
        {messages.note}
      </Text>
    </>
  );
}
