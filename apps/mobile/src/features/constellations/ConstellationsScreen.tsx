import { Button, IconButton } from '@orbitling/ui';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useState, type ReactElement } from 'react';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { useHasColumns } from '../../components/useHasColumns';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { getCityKey } from '../observer-location/cities.rules';
import { ObserverLocationChip } from '../observer-location/ObserverLocationChip';
import { SkyChart } from './chart/SkyChart';
import { useChartCamera } from './chart/useChartCamera';
import { ChartControls } from './components/ChartControls';
import { NightModeFilter } from './components/NightMode';
import { TargetDetails } from './components/TargetDetails';
import { constellationMessages as messages, puzzleMessages } from './constellations.messages';
import { useConstellations } from './useConstellations';
import { useTonight, type Tonight } from './useTonight';

const PANEL_HEIGHT_FRACTIONS = { oneColumn: 0.49, twoColumns: 0.34 };

function TonightSky({ night: initialNight, location, describeEntry }: Tonight): ReactElement {
  // `useTonight` recomputes the same night as the clock ticks, which must not move the camera.
  const [night] = useState(initialNight);
  const navigation = useAppNavigation();
  const { selection, onSelect, onSettleTime, onOpenList, onOpenPuzzles } = useConstellations(night);
  const hasColumns = useHasColumns();
  const camera = useChartCamera(night);
  const target = selection?.target;

  const actions = (
    <>
      <ObserverLocationChip />
      <IconButton
        icon={MagnifyingGlassIcon}
        label={messages.search}
        onPress={() => onOpenList({ isSearching: true })}
      />
    </>
  );
  const controls = !selection && (
    <ChartControls
      night={night}
      location={location}
      camera={camera}
      onSettleTime={onSettleTime}
      onOpenList={() => onOpenList({ isSearching: false })}
      onOpenPuzzles={onOpenPuzzles}
    />
  );
  const puzzleButton = target?.kind === 'constellation' && target.hasFigure && (
    <Button
      icon={StarIcon}
      size="medium"
      label={puzzleMessages.title}
      onPress={() => navigation.navigate('StarPuzzle', { constellationId: target.id })}
    />
  );

  return (
    <SceneScreen
      renderScene={(size) => (
        <SkyChart
          {...size}
          description={messages.chartDescription(location.cityName)}
          night={night}
          camera={camera}
          selection={selection}
          onSelect={onSelect}
        />
      )}
      actions={actions}
      controls={controls}
      isPanelExpandable
      panelKey={target?.id}
      panelFooter={puzzleButton}
      panelHeightFraction={PANEL_HEIGHT_FRACTIONS[hasColumns ? 'twoColumns' : 'oneColumn']}
    >
      {selection && (
        <TargetDetails
          target={selection.target}
          position={describeEntry(selection)}
          onClose={() => onSelect(undefined)}
        />
      )}
    </SceneScreen>
  );
}

export function ConstellationsScreen(): ReactElement {
  const tonight = useTonight();
  // The key resets the camera and the time for another city or another night.
  return (
    <NightModeFilter>
      <TonightSky key={`${getCityKey(tonight.location)}:${tonight.night.startMs}`} {...tonight} />
    </NightModeFilter>
  );
}
