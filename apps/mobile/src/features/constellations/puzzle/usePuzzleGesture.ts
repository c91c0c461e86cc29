import { Gesture, type RaceGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findNearest } from '../../../components/scene/hit-test.rules';
import type { Point } from '../../../platform/point.rules';
import type { PatternStar } from '../pattern.rules';
import { findTappedStar } from './puzzle.rules';

const SNAP_RADIUS = 20;

type PuzzleGesture = {
  gesture: RaceGesture;
  /** `null` between drags. */
  dragPoint: SharedValue<Point | null>;
};

/** A tap chooses any star. A drag chooses only correct stars, so that passing over another one is not a miss. */
export function usePuzzleGesture(
  stars: PatternStar[],
  nextStars: PatternStar[],
  onChooseStar: (starIndex: number) => void,
): PuzzleGesture {
  const dragPoint = useSharedValue<Point | null>(null);
  const lastReachedIndex = useSharedValue<number | null>(null);

  const drag = Gesture.Pan()
    .onUpdate(({ x, y }) => {
      dragPoint.set({ x, y });
      const star = findNearest(nextStars, { x, y }, SNAP_RADIUS);
      if (!star || star.starIndex === lastReachedIndex.get()) return;
      lastReachedIndex.set(star.starIndex);
      scheduleOnRN(onChooseStar, star.starIndex);
    })
    .onFinalize(() => {
      dragPoint.set(null);
      lastReachedIndex.set(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((point) => {
      const star = findTappedStar(stars, nextStars, point);
      if (star) onChooseStar(star.starIndex);
    });

  return { gesture: Gesture.Race(drag, tap), dragPoint };
}
