import { Chip, Row, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ZoomButtons } from '../../../components/scene/ZoomButtons';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { NEXT_SPEEDS } from '../timeline.rules';
import type { Timeline } from '../useTimeline';

const ZOOM_STEP_RATIO = 2;

type MapControlsProps = { timeline: Timeline; onZoom: (ratio: number) => void };

export function MapControls({ timeline, onZoom }: MapControlsProps): ReactElement {
  const { speed, onChangeSpeed, onPlay, onShowToday } = timeline;
  const { isCompact, isLargeText } = useLayout();
  const gap = isCompact && !isLargeText ? 'x1' : 'x2';

  function playNextSpeed(): void {
    onChangeSpeed(NEXT_SPEEDS[speed]);
    onPlay();
  }

  return (
    <Row gap={gap} justify="space-between" isWrapping={isLargeText}>
      <Row gap={gap} isWrapping={isLargeText} style={styles.chips}>
        <Chip label={(isCompact ? messages.shortSpeeds : messages.speeds)[speed]} onPress={playNextSpeed} />
        <Chip label={messages.today} onPress={onShowToday} />
      </Row>
      <ZoomButtons stepRatio={ZOOM_STEP_RATIO} onZoom={onZoom} />
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
