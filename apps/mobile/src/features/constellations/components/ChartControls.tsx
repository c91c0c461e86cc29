import { Button, Callout, Chip, IconButton, Row, sizes, Slider, Stack, useLayout } from '@orbitling/ui';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { SliderReadout } from '../../../components/scene/SliderReadout';
import { ZoomButtons } from '../../../components/scene/ZoomButtons';
import { observerLocationMessages } from '../../observer-location/observer-location.messages';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import type { ChartCamera } from '../chart/useChartCamera';
import { constellationMessages as messages, puzzleMessages } from '../constellations.messages';
import type { Night } from '../constellations.types';
import { formatNightTime, getStepMinutes, TIME_STEP_MINUTES } from '../night.rules';
import { NightModeButton } from './NightMode';

const ZOOM_STEP_RATIO = 1.6;
const TIME_TEXT_WIDTH = 64;

type ChartControlsProps = {
  night: Night;
  location: ObserverLocation;
  camera: ChartCamera;
  onSettleTime: (minute: number) => void;
  onOpenList: () => void;
  onOpenPuzzles: () => void;
};

export function ChartControls(props: ChartControlsProps): ReactElement {
  const { night, location, camera, onSettleTime, onOpenList, onOpenPuzzles } = props;
  const { minute, zoomBy } = camera;
  const { isCompact, isStacked } = useLayout();
  // The UI thread cannot format a time in a time zone.
  const stepTimes = useMemo(
    () => getStepMinutes(night).map((stepMinute) => formatNightTime(night, stepMinute, location)),
    [location, night],
  );
  const time = useDerivedValue(() => stepTimes[Math.round(minute.get() / TIME_STEP_MINUTES)] ?? '');

  // The list repeats the whole notice.
  const noDarkSkyNotice = isStacked ? (
    <Chip label={observerLocationMessages.noDarkSkyTitle} icon={InfoIcon} onPress={onOpenList} />
  ) : (
    <Callout
      title={observerLocationMessages.noDarkSkyTitle}
      text={observerLocationMessages.noDarkSkyText(location.cityName)}
    />
  );
  const puzzlesButton = isStacked ? (
    <IconButton
      icon={StarIcon}
      weight="fill"
      shape="square"
      isPrimary
      label={puzzleMessages.title}
      onPress={onOpenPuzzles}
    />
  ) : (
    <Button
      size="medium"
      icon={StarIcon}
      label={isCompact ? puzzleMessages.shortTitle : puzzleMessages.title}
      onPress={onOpenPuzzles}
      style={styles.button}
    />
  );

  return (
    <Stack gap="x2" style={styles.controls}>
      <Row justify="space-between" style={styles.floatingRow}>
        <NightModeButton />
        <ZoomButtons stepRatio={ZOOM_STEP_RATIO} onZoom={zoomBy} />
      </Row>
      {!night.isDark && noDarkSkyNotice}
      <Row>
        <Stack isFlexible>
          <Slider
            label={messages.time}
            value={minute}
            minimum={0}
            maximum={night.durationMinutes}
            formatValue={(value) => formatNightTime(night, value, location)}
            onSlideEnd={onSettleTime}
          />
        </Stack>
        <SliderReadout text={time} label={messages.shownTime} textWidth={TIME_TEXT_WIDTH} />
      </Row>
      <Row gap="x2" isWrapping>
        <Button
          variant="secondary"
          size="medium"
          icon={ListBulletsIcon}
          label={messages.upTonight}
          onPress={onOpenList}
          style={styles.button}
        />
        {puzzlesButton}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, pointerEvents: 'box-none' },
  floatingRow: { pointerEvents: 'box-none' },
  button: { flexGrow: 1 },
});
