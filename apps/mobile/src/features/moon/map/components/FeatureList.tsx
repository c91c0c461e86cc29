import { ListRow, Pill } from '@orbitling/ui';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../../components/FlushListGroup';
import type { MoonFeature } from '../moon-features.rules';
import { KIND_APPEARANCES } from '../moon-map.constants';
import { moonMapMessages as messages } from '../moon-map.messages';

type FeatureListProps = {
  features: readonly MoonFeature[];
  visitedIds: readonly string[];
  onSelectFeature: (feature: MoonFeature) => void;
};

export function FeatureList({ features, visitedIds, onSelectFeature }: FeatureListProps): ReactElement {
  return (
    <FlushListGroup>
      {features.map((feature) => (
        <ListRow
          key={feature.id}
          icon={MapPinIcon}
          iconColor={KIND_APPEARANCES[feature.kind].color}
          title={feature.name}
          detail={feature.detail}
          trailing={visitedIds.includes(feature.id) && <Pill text={messages.visited} color="success" size="small" />}
          onPress={() => onSelectFeature(feature)}
        />
      ))}
    </FlushListGroup>
  );
}
