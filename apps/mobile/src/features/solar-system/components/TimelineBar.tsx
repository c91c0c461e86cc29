import { Row, sizes, Slider, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { PlayPauseButton } from '../../../components/scene/PlayPauseButton';
import { SliderReadout } from '../../../components/scene/SliderReadout';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { FIRST_DAY, formatDay, LAST_DAY } from '../timeline.rules';
import type { Timeline } from '../useTimeline';

const DATE_TEXT_WIDTH = 86;

export function TimelineBar({ timeline }: { timeline: Timeline }): ReactElement {
  const { day, settledDay, isPlaying, onPlay, onPause, onStopAt } = timeline;
  const dateText = useDerivedValue(() => formatDay(day.get()));
  return (
    <Row gap="x2" isWrapping>
      <PlayPauseButton
        isPlaying={isPlaying}
        playLabel={messages.play}
        pauseLabel={messages.pause}
        onPress={isPlaying ? onPause : onPlay}
      />
      <Stack isFlexible style={styles.slider}>
        <Slider
          label={messages.timeSlider}
          value={day}
          minimum={FIRST_DAY}
          maximum={LAST_DAY}
          formatValue={() => formatDay(settledDay)}
          onSlideStart={onPause}
          onSlideEnd={onStopAt}
        />
      </Stack>
      <SliderReadout text={dateText} label={messages.date} textWidth={DATE_TEXT_WIDTH} />
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { minWidth: 2 * sizes.touchTarget },
});
