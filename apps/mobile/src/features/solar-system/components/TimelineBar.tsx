import { Row, Slider, Stack } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { PlayPauseButton } from '../../../components/scene/PlayPauseButton';
import { solarSystemMessages as messages } from '../solar-system.messages';
import { FIRST_DAY, formatDay, LAST_DAY } from '../timeline.rules';
import type { Timeline } from '../useTimeline';

export function TimelineBar({ timeline, trailing }: { timeline: Timeline; trailing: ReactNode }): ReactElement {
  const { day, settledDay, isPlaying, onPlay, onPause, onStopAt } = timeline;
  return (
    <Row gap="x2">
      <PlayPauseButton
        isPlaying={isPlaying}
        playLabel={messages.play}
        pauseLabel={messages.pause}
        onPress={isPlaying ? onPause : onPlay}
      />
      <Stack isFlexible>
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
      {trailing}
    </Row>
  );
}
