import { SegmentedControl, Sheet } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../../components/common.messages';
import { FEATURE_KINDS, getFeaturesOfKind, type FeatureKind, type MoonFeature } from '../moon-features.rules';
import { moonMapMessages as messages } from '../moon-map.messages';
import { FeatureList } from './FeatureList';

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
      <FeatureList features={getFeaturesOfKind(kind)} visitedIds={visitedIds} onSelectFeature={selectFeature} />
    </Sheet>
  );
}
