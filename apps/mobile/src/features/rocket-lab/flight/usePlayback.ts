import { useCallback, useState } from 'react';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSceneFrame } from '../../../components/scene/useSceneFrame';
import type { Design } from '../rocket-lab.schema';
import { getSceneFrame, type SceneFrame } from './scene-frame.rules';
import { getNextStillSeconds, getPassedCues } from './timeline.rules';
import type { Cue, Timeline } from './timeline.types';

const FAST_SPEED_FACTOR = 3;

export type Playback = {
  frame: DerivedValue<SceneFrame>;
  passedCues: Cue[];
  isPaused: boolean;
  isFast: boolean;
  onTogglePause: () => void;
  onToggleSpeed: () => void;
  onNextStep: () => void;
  replaceTimeline: (timeline: Timeline, sceneSeconds: number) => void;
};

/** Plays a timeline on the UI thread. React renders once for each cue. */
export function usePlayback(
  createInitialTimeline: () => Timeline,
  design: Design,
  isInitiallyPaused: boolean,
): Playback {
  const [timeline, setTimeline] = useState(createInitialTimeline);
  const [passedCueCount, setPassedCueCount] = useState(1);
  const [isPaused, setIsPaused] = useState(isInitiallyPaused);
  const [isFast, setIsFast] = useState(false);
  // The UI thread has its own copy, so that a new timeline and its position take effect in the same frame.
  const sharedTimeline = useSharedValue(timeline);
  const sceneSeconds = useSharedValue(0);
  const frame = useDerivedValue(() => getSceneFrame(sharedTimeline.get(), design, sceneSeconds.get()));

  const advanceScene = useCallback(
    (elapsedSeconds: number) => {
      'worklet';
      sceneSeconds.set(sceneSeconds.get() + elapsedSeconds * (isFast ? FAST_SPEED_FACTOR : 1));
    },
    [isFast, sceneSeconds],
  );
  useSceneFrame(advanceScene, !isPaused);
  useAnimatedReaction(
    () => getPassedCues(sharedTimeline.get(), sceneSeconds.get()).length,
    (cueCount, previousCount) => {
      if (cueCount !== previousCount) scheduleOnRN(setPassedCueCount, cueCount);
    },
  );

  return {
    frame,
    passedCues: timeline.cues.slice(0, passedCueCount),
    isPaused,
    isFast,
    onTogglePause: () => setIsPaused(!isPaused),
    onToggleSpeed: () => setIsFast(!isFast),
    onNextStep: () => sceneSeconds.set(getNextStillSeconds(timeline, sceneSeconds.get())),
    replaceTimeline: (nextTimeline, nextSceneSeconds) => {
      setTimeline(nextTimeline);
      setPassedCueCount(getPassedCues(nextTimeline, nextSceneSeconds).length);
      sharedTimeline.set(nextTimeline);
      sceneSeconds.set(nextSceneSeconds);
    },
  };
}
