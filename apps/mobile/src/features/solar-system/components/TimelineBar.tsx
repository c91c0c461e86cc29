import { AnimatedText, colors, radii, Row, sizes, Slider, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { PlayPauseButton } from '../../../components/scene/PlayPauseButton';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { FIRST_DAY, formatDay, LAST_DAY } from '../timeline.rules';
import type { Timeline } from '../useTimeline';

const DATE_TEXT_WIDTH = 86;
const DATE_PADDING = 18;

export function TimelineBar({ timeline }: { timeline: Timeline }): ReactElement {
  const { day, settledDay, isPlaying, onPlay, onPause, onStopAt } = timeline;
  const { fontScale } = useWindowDimensions();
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
      <Stack justify="center" style={[styles.date, { width: DATE_TEXT_WIDTH * Math.min(fontScale, 2) + DATE_PADDING }]}>
        <AnimatedText text={dateText} label={messages.date} variant="captionStrong" align="center" />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { minWidth: 2 * sizes.touchTarget },
  date: { minHeight: sizes.touchTarget, borderRadius: radii.pill, backgroundColor: colors.background.raised },
});
