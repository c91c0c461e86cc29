import { IconButton, SectionTitle, useIsReducedMotion, useLayout } from '@orbitling/ui';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useState, type ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { PlayPauseButton } from '../../components/scene/PlayPauseButton';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { ObjectDetails } from './components/ObjectDetails';
import { ObjectListSheet } from './components/ObjectListSheet';
import { RegionDetails } from './components/RegionDetails';
import { RegionObjectList } from './components/RegionObjectList';
import { RegionObjectStrip } from './components/RegionObjectStrip';
import { ZoomControls } from './components/ZoomControls';
import { UniverseScene } from './scene/UniverseScene';
import { universeScaleMessages as messages } from './universe-scale.messages';
import { useUniverseScale } from './useUniverseScale';

const PREFERRED_PANEL_HEIGHTS = { phone: 338, tablet: 390 };
const MAXIMUM_PANEL_FRACTION = 0.44;

export function UniverseScaleScreen(): ReactElement {
  const model = useUniverseScale();
  const { region, selectedObject, isTouring, onSelectObject, onToggleTour } = model;
  const { height, isWide, isLandscape, isLargeText } = useLayout();
  const isReducedMotion = useIsReducedMotion();
  const [isListOpen, setIsListOpen] = useState(false);
  const panelFraction = isLargeText
    ? MAXIMUM_PANEL_FRACTION
    : Math.min(PREFERRED_PANEL_HEIGHTS[isWide ? 'tablet' : 'phone'] / height, MAXIMUM_PANEL_FRACTION);

  const tourButton = (
    <PlayPauseButton
      isPlaying={isTouring}
      playLabel={messages.startTour}
      pauseLabel={messages.stopTour}
      onPress={onToggleTour}
    />
  );

  return (
    <>
      <SceneScreen
        renderScene={(size) => <UniverseScene {...size} model={model} />}
        actions={
          <IconButton icon={ListBulletsIcon} label={commonMessages.showList} onPress={() => setIsListOpen(true)} />
        }
        controls={!isReducedMotion && tourButton}
        isPanelExpandable
        panelHeightFraction={panelFraction}
        panelKey={selectedObject?.id ?? region.title}
        panelFooter={<ZoomControls model={model} />}
        isFooterAlwaysPinned
      >
        {selectedObject ? <ObjectDetails object={selectedObject} /> : <RegionDetails region={region} />}
        {isLandscape && selectedObject && <SectionTitle>{region.title}</SectionTitle>}
        {isLandscape && <RegionObjectList region={region} onSelectObject={onSelectObject} />}
        {!isLandscape && (isWide || !selectedObject) && (
          <RegionObjectStrip region={region} onSelectObject={onSelectObject} />
        )}
      </SceneScreen>
      {isListOpen && <ObjectListSheet onSelectObject={onSelectObject} onClose={() => setIsListOpen(false)} />}
    </>
  );
}
