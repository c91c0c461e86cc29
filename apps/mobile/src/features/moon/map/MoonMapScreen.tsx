import { Button, Chip, IconButton, Row, useLayout } from '@orbitling/ui';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import { useHasColumns } from '../../../components/useHasColumns';
import { FeatureDetails } from './components/FeatureDetails';
import { FeatureListSheet } from './components/FeatureListSheet';
import { MapOverview } from './components/MapOverview';
import { MapScene } from './components/MapScene';
import type { FeatureKind } from './moon-features.rules';
import { moonMapMessages as messages } from './moon-map.messages';
import { useMoonMap } from './useMoonMap';

const PANEL_HEIGHT_FRACTIONS = { oneColumn: 0.4, twoColumns: 0.32 };

export function MoonMapScreen(): ReactElement {
  const { camera, selectedFeature, visitedIds, onSelectFeature, onSelectNext, onShowSide } = useMoonMap();
  const [listedKind, setListedKind] = useState<FeatureKind | null>(null);
  const hasColumns = useHasColumns();
  const sideLabels = useLayout().isStacked ? messages.shortSides : messages.sides;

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
            <Chip label={sideLabels.near} onPress={() => onShowSide('near')} />
            <Chip label={sideLabels.far} onPress={() => onShowSide('far')} />
          </Row>
        }
        isPanelExpandable
        panelHeightFraction={PANEL_HEIGHT_FRACTIONS[hasColumns ? 'twoColumns' : 'oneColumn']}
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
