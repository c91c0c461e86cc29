import { useIsReducedMotion } from '@orbitling/ui';
import { useCallback, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../components/scene/useSceneFrame';
import { useServices } from '../../platform/useServices';
import { clampDay, DAYS_PER_SECOND, FIRST_DAY, LAST_DAY, toDay, type Speed } from './timeline.rules';

export type Timeline = {
  day: SharedValue<number>;
  playSeconds: SharedValue<number>;
  /** The day on which the timeline last stopped. */
  settledDay: number;
  isPlaying: boolean;
  speed: Speed;
  onChangeSpeed: (speed: Speed) => void;
  onPlay: () => void;
  onPause: () => void;
  onStopAt: (day: number) => void;
  onShowToday: () => void;
};

/** Starts today, and plays unless motion is reduced. */
export function useTimeline(): Timeline {
  const { clock } = useServices();
  const getToday = (): number => clampDay(toDay(clock.getNow()));
  const [settledDay, setSettledDay] = useState(getToday);
  const [isPlaying, setIsPlaying] = useState(!useIsReducedMotion());
  const [speed, setSpeed] = useState<Speed>('day');
  const day = useSharedValue(settledDay);
  const playSeconds = useSharedValue(0);
  // Frames keep coming until React commits `isPlaying`, and would move the day past the one to stop at.
  const isAdvancing = useSharedValue(isPlaying);

  const onStopAt = useCallback(
    (targetDay: number) => {
      isAdvancing.set(false);
      day.set(targetDay);
      setSettledDay(targetDay);
      setIsPlaying(false);
    },
    [day, isAdvancing],
  );

  const advanceDay = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      if (!isAdvancing.get()) return;
      playSeconds.set(playSeconds.get() + elapsedSeconds);
      day.set(clampDay(day.get() + elapsedSeconds * DAYS_PER_SECOND[speed]));
      if (day.get() === LAST_DAY) scheduleOnRN(onStopAt, LAST_DAY);
    },
    [day, isAdvancing, onStopAt, playSeconds, speed],
  );
  useSceneFrame(advanceDay, isPlaying);

  function onPlay(): void {
    if (day.get() === LAST_DAY) day.set(FIRST_DAY);
    isAdvancing.set(true);
    setIsPlaying(true);
  }

  return {
    day,
    playSeconds,
    settledDay,
    isPlaying,
    speed,
    onChangeSpeed: setSpeed,
    onPlay,
    onPause: () => onStopAt(day.get()),
    onStopAt,
    onShowToday: () => onStopAt(getToday()),
  };
}
