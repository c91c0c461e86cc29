import { ListGroup, ListRow, Pill, SegmentedControl, Sheet } from '@orbitling/ui';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../../components/common.messages';
import { FEATURE_KINDS, getFeaturesOfKind, type FeatureKind, type MoonFeature } from '../moon-features.repository';
import { KIND_APPEARANCES } from '../moon-map.constants';
import { moonMapMessages as messages } from '../moon-map.messages';

const KIND_OPTIONS = FEATURE_KINDS.map((kind) => ({ value: kind, label: messages.kinds[kind] }));

type FeatureListSheetProps = {
  kind: FeatureKind;
  visitedIds: readonly string[];
  onChangeKind: (kind: FeatureKind) => void;
  onSelectFeature: (feature: MoonFeature) => void;
  onClose: () => void;
};

export function FeatureListSheet(props: FeatureListSheetProps): ReactElement {
  const { kind, visitedIds, onChangeKind, onSelectFeature, onClose } = props;

  function selectFeature(feature: MoonFeature): void {
    onSelectFeature(feature);
    onClose();
  }

  return (
    <Sheet title={messages.places} closeLabel={commonMessages.close} onClose={onClose}>
      <SegmentedControl label={messages.placeKind} options={KIND_OPTIONS} value={kind} onChange={onChangeKind} />
      <ListGroup>
        {getFeaturesOfKind(kind).map((feature) => (
          <ListRow
            key={feature.id}
            icon={MapPinIcon}
            iconColor={KIND_APPEARANCES[kind].color}
            title={feature.name}
            detail={feature.detail}
            trailing={visitedIds.includes(feature.id) && <Pill text={messages.visited} color="success" size="small" />}
            onPress={() => selectFeature(feature)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
