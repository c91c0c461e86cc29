import { Button, IconButton, Row, Stack, useLayout } from '@orbitling/ui';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { useState, type ReactElement } from 'react';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { StepScrubber } from '../../components/scene/StepScrubber';
import { formatObserverTime } from '../observer-location/observer-time.rules';
import { ObserverLocationChip } from '../observer-location/ObserverLocationChip';
import { ShowerDetails } from './components/ShowerDetails';
import { ShowerListSheet } from './components/ShowerListSheet';
import { ShowerScene } from './components/ShowerScene';
import { WatchingTips } from './components/WatchingTips';
import { meteorShowersMessages as messages } from './meteor-showers.messages';
import { useMeteorShowers } from './useMeteorShowers';
import { useNightScrubber } from './useNightScrubber';

export function MeteorShowersScreen(): ReactElement {
  const { now, location, forecasts, selectedForecast, onSelectShower, onStep } = useMeteorShowers();
  const { scrubbedIndex, settledIndex, onScrubEnd } = useNightScrubber(selectedForecast);
  const [isListOpen, setIsListOpen] = useState(false);
  const { isStacked } = useLayout();
  const listAction = { label: messages.allShowers, onPress: () => setIsListOpen(true) };

  const scrubber = (
    <StepScrubber
      label={messages.timeSlider}
      stepLabels={selectedForecast.samples.map(({ instant }) => formatObserverTime(instant, location))}
      index={scrubbedIndex}
      settledIndex={settledIndex}
      onSlideEnd={onScrubEnd}
    />
  );
  const footer = (
    <Row gap="x2" justify="space-between">
      <IconButton icon={CaretLeftIcon} shape="square" label={messages.previousShower} onPress={() => onStep(-1)} />
      {isStacked ? (
        <IconButton {...listAction} icon={ListBulletsIcon} shape="square" isPrimary />
      ) : (
        <Stack isFlexible>
          <Button {...listAction} />
        </Stack>
      )}
      <IconButton icon={CaretRightIcon} shape="square" label={messages.nextShower} onPress={() => onStep(1)} />
    </Row>
  );

  return (
    <>
      <SceneScreen
        renderScene={(size) => (
          <ShowerScene size={size} forecast={selectedForecast} location={location} sampleIndex={scrubbedIndex} />
        )}
        actions={<ObserverLocationChip />}
        controls={scrubber}
        isPanelExpandable
        panelHeightFraction={0.44}
        panelKey={selectedForecast.shower.id}
        panelFooter={footer}
        isFooterAlwaysPinned
      >
        <ShowerDetails forecast={selectedForecast} now={now} location={location} />
        <WatchingTips />
      </SceneScreen>
      {isListOpen && (
        <ShowerListSheet
          forecasts={forecasts}
          now={now}
          latitude={location.latitude}
          onSelectShower={onSelectShower}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
