import { IconButton, Row, Slider, Stack } from '@orbitling/ui';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useMemo, type ReactElement } from 'react';
import { PlayPauseButton } from '../../../components/scene/PlayPauseButton';
import { StepScrubber } from '../../../components/scene/StepScrubber';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { getCameraRadius, MAX_ZOOM, MIN_ZOOM } from './camera.rules';
import { KILOMETERS_PER_MAP_UNIT } from './map-projection.rules';
import { probeMapMessages as messages } from './probe-map.messages';
import type { Journey } from './probe-map.types';
import type { ProbeMap } from './useProbeMap';
import type { Replay } from './useReplay';

export function ZoomControls({ zoom, onStepZoom }: Pick<ProbeMap, 'zoom' | 'onStepZoom'>): ReactElement {
  const { unitSystem } = usePreferences();

  function formatZoom(value: number): string {
    return messages.mapWidth(formatDistance(2 * getCameraRadius(value) * KILOMETERS_PER_MAP_UNIT, unitSystem));
  }

  return (
    <Row>
      <IconButton icon={MagnifyingGlassMinusIcon} label={messages.zoomOut} onPress={() => onStepZoom(-1)} />
      <Stack isFlexible>
        <Slider label={messages.zoom} value={zoom} minimum={MIN_ZOOM} maximum={MAX_ZOOM} formatValue={formatZoom} />
      </Stack>
      <IconButton icon={MagnifyingGlassPlusIcon} label={messages.zoomIn} onPress={() => onStepZoom(1)} />
    </Row>
  );
}

export function ReplayControls({ journey: { samples }, replay }: { journey: Journey; replay: Replay }): ReactElement {
  const { index, settledIndex, isPlaying, onPlay, onPause, onSeek } = replay;
  const years = useMemo(() => samples.map(({ timeMs }) => String(new Date(timeMs).getUTCFullYear())), [samples]);
  return (
    <StepScrubber
      label={messages.year}
      stepLabels={years}
      index={index}
      settledIndex={settledIndex}
      onSlideStart={onPause}
      onSlideEnd={onSeek}
      leading={
        <PlayPauseButton
          isPlaying={isPlaying}
          isPrimary
          playLabel={messages.play}
          pauseLabel={messages.pause}
          onPress={isPlaying ? onPause : onPlay}
        />
      }
    />
  );
}
