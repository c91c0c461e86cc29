import { Button, Chip, IconButton, Row } from '@orbitling/ui';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import { FeatureDetails } from './components/FeatureDetails';
import { FeatureListSheet } from './components/FeatureListSheet';
import { MapOverview } from './components/MapOverview';
import { MapScene } from './components/MapScene';
import type { FeatureKind } from './moon-features.rules';
import { moonMapMessages as messages } from './moon-map.messages';
import { useMoonMap } from './useMoonMap';

export function MoonMapScreen(): ReactElement {
  const { camera, selectedFeature, visitedIds, onSelectFeature, onSelectNext, onShowSide } = useMoonMap();
  const [listedKind, setListedKind] = useState<FeatureKind | null>(null);

  return (
    <>
      <SceneScreen
        renderScene={(size) => (
          <MapScene size={size} camera={camera} selectedFeature={selectedFeature} onSelectFeature={onSelectFeature} />
        )}
        actions={
          <IconButton
            icon={ListBulletsIcon}
            label={commonMessages.showList}
            onPress={() => setListedKind(selectedFeature?.kind ?? 'sea')}
          />
        }
        controls={
          <Row gap="x2" justify="center" style={styles.sideChips}>
            <Chip label={messages.nearSide} onPress={() => onShowSide('near')} />
            <Chip label={messages.farSide} onPress={() => onShowSide('far')} />
          </Row>
        }
        isPanelExpandable
        panelHeightFraction={0.4}
        panelKey={selectedFeature?.id}
        panelFooter={selectedFeature && <Button label={messages.nextPlace} onPress={onSelectNext} />}
      >
        {selectedFeature ? (
          <FeatureDetails feature={selectedFeature} visitedIds={visitedIds} onSelectFeature={onSelectFeature} />
        ) : (
          <MapOverview visitedIds={visitedIds} onOpenKind={setListedKind} />
        )}
      </SceneScreen>
      {listedKind && (
        <FeatureListSheet
          kind={listedKind}
          visitedIds={visitedIds}
          onChangeKind={setListedKind}
          onSelectFeature={onSelectFeature}
          onClose={() => setListedKind(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideChips: { pointerEvents: 'box-none' },
});
