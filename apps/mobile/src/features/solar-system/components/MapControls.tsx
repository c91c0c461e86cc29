import { Chip, IconButton, Row, useLayout } from '@orbitling/ui';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { NEXT_SPEEDS } from '../timeline.rules';
import type { Timeline } from '../useTimeline';

const ZOOM_STEP_RATIO = 2;

type MapControlsProps = { timeline: Timeline; onZoom: (ratio: number) => void };

export function MapControls({ timeline, onZoom }: MapControlsProps): ReactElement {
  const { speed, onChangeSpeed, onPlay, onShowToday } = timeline;
  const { isCompact, isLargeText } = useLayout();
  const gap = isCompact ? 'x1' : 'x2';

  function playNextSpeed(): void {
    onChangeSpeed(NEXT_SPEEDS[speed]);
    onPlay();
  }

  return (
    <Row gap={gap} justify="space-between" isWrapping={isLargeText} style={styles.controls}>
      <Row gap={gap} style={styles.chips}>
        <Chip label={(isCompact ? messages.shortSpeeds : messages.speeds)[speed]} onPress={playNextSpeed} />
        <Chip label={messages.today} onPress={onShowToday} />
      </Row>
      <Row gap={gap}>
        <IconButton icon={MinusIcon} label={messages.zoomOut} onPress={() => onZoom(1 / ZOOM_STEP_RATIO)} />
        <IconButton icon={PlusIcon} label={messages.zoomIn} onPress={() => onZoom(ZOOM_STEP_RATIO)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  chips: { flexShrink: 1 },
});
