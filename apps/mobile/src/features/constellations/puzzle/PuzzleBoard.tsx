import { colors, durationsMs, radii, sizes, spacing, useEasedValue, type Size } from '@orbitling/ui';
import { Circle, DashPathEffect, Group, Image, Line, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { GestureArea } from '../../../components/scene/GestureArea';
import { SceneCanvas } from '../../../components/scene/SceneCanvas';
import { createFrameView } from '../../../components/scene/sky-projection.rules';
import { TRILINEAR_SAMPLING, useSpriteImage } from '../../../components/scene/Sprite';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';
import { getFigureAsset } from '../catalog.rules';
import { puzzleMessages as messages } from '../constellations.messages';
import type { Constellation } from '../constellations.types';
import { createLinesPath, projectPatternStars } from '../pattern.rules';
import { getNextStarIndexes, type PuzzleState } from './puzzle.rules';
import { PuzzleBackdrop } from './PuzzleBackdrop';
import { usePuzzleGesture } from './usePuzzleGesture';

const SOLVED_FIGURE_OPACITY = 0.85;
/** The figure starts to show while the lines are joined. */
const UNSOLVED_FIGURE_OPACITY = 0.16;

type PuzzleBoardProps = Size & {
  constellation: Constellation;
  state: PuzzleState;
  isHintShown: boolean;
  onChooseStar: (starIndex: number) => void;
};

export function PuzzleBoard({
  width,
  height,
  constellation,
  state,
  isHintShown,
  onChooseStar,
}: PuzzleBoardProps): ReactElement {
  const topInset = useSceneTopInset();
  const clearHeight = height - topInset - radii.sheet;
  const size = Math.min(width - spacing.x4, clearHeight);
  const view = useMemo(
    () => createFrameView(constellation.frame, size, { x: width / 2, y: topInset + clearHeight / 2 }),
    [clearHeight, constellation, size, topInset, width],
  );
  const stars = projectPatternStars(constellation, view);
  const nextStarIndexes = getNextStarIndexes(state);
  const nextStars = stars.filter(({ starIndex }) => nextStarIndexes.includes(starIndex));
  const currentStar = stars.find(({ starIndex }) => starIndex === state.currentStarIndex);
  const hintedStar = isHintShown ? nextStars[0] : undefined;

  const { gesture, dragPoint } = usePuzzleGesture(stars, nextStars, onChooseStar);
  const dragLineEnd = useDerivedValue(() => dragPoint.get() ?? view.center);
  const dragLineOpacity = useDerivedValue((): number => (dragPoint.get() ? 0.7 : 0));
  const figure = useSpriteImage(getFigureAsset(constellation));
  const joinedFraction = state.joinedLines.length / constellation.lines.length;
  const figureOpacity = useEasedValue(currentStar ? joinedFraction * UNSOLVED_FIGURE_OPACITY : SOLVED_FIGURE_OPACITY, {
    durationMs: durationsMs.emphasis,
  });

  return (
    <>
      <GestureArea gesture={gesture}>
        <SceneCanvas description={messages.boardDescription(constellation.name)}>
          <PuzzleBackdrop view={view} width={width} height={height} />
          <Image
            image={figure}
            x={view.center.x - size / 2}
            y={view.center.y - size / 2}
            width={size}
            height={size}
            opacity={figureOpacity}
            sampling={TRILINEAR_SAMPLING}
          />
          <Group color={colors.foreground.primary} style="stroke" strokeWidth={3} strokeCap="round">
            {joinedFraction > 0 && <Path path={createLinesPath(state.joinedLines, view)} />}
            {currentStar && <Line p1={currentStar} p2={dragLineEnd} opacity={dragLineOpacity} />}
            {currentStar && hintedStar && (
              <Line p1={currentStar} p2={hintedStar} color={colors.foreground.default} strokeWidth={2}>
                <DashPathEffect intervals={[2, 8]} />
              </Line>
            )}
          </Group>
          {stars.map(({ starIndex, x, y, radius }) => (
            <Group key={starIndex} color={colors.foreground.default}>
              <Circle cx={x} cy={y} r={radius + 5} opacity={0.2} />
              <Circle cx={x} cy={y} r={radius} />
            </Group>
          ))}
          {currentStar && (
            <Group color={colors.foreground.primary}>
              <Circle c={currentStar} r={17} opacity={0.3} />
              <Circle c={currentStar} r={9} />
            </Group>
          )}
        </SceneCanvas>
      </GestureArea>
      {hintedStar && (
        <Pressable
          role="button"
          aria-label={messages.nextStar}
          onPress={() => onChooseStar(hintedStar.starIndex)}
          style={({ pressed }) => [
            styles.hint,
            pressed && styles.pressedHint,
            { left: hintedStar.x, top: hintedStar.y },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.foreground.default,
  },
  pressedHint: { borderColor: colors.foreground.primary },
});
