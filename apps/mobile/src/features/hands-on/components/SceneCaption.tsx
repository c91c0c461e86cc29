import { AnimatedText, Text, useAnnouncement, useFeedback, useLayout } from '@orbitling/ui';
import { useEffect, type ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { handsOnMessages as messages } from '../hands-on.messages';
import { readSceneState } from '../scene-state.store';
import type { HandsOnModel } from '../useHandsOn';
import { useDelayedValue } from '../useDelayedValue';

type SceneCaptionProps = { model: HandsOnModel; isPageSpeaking: boolean };

/** Says what the scene shows now. Once it settles it is announced, and spoken to a profile that reads automatically. */
export function SceneCaption({ model, isPageSpeaking }: SceneCaptionProps): ReactElement {
  const { values, isUsed } = model;
  const { initialState, getCaption, isGoalReached } = model.scene;
  const { fontScale } = useLayout();
  const playFeedback = useFeedback();
  const caption = useDerivedValue(() => getCaption(readSceneState(values)));
  const isAtGoal = useDerivedValue(() => isGoalReached?.(readSceneState(values)) ?? false);
  const settledCaption = useDelayedValue(caption, getCaption(initialState), 'debounce');
  const isSettledAtGoal = useDelayedValue(isAtGoal, false, 'debounce');
  const color = isSettledAtGoal ? 'success' : 'primary';

  useAnnouncement(isUsed ? settledCaption : null);
  useReadAloud(isUsed && !isPageSpeaking ? [settledCaption] : []);
  useEffect(() => {
    if (isSettledAtGoal) playFeedback('correct');
  }, [isSettledAtGoal, playFeedback]);

  // AnimatedText cannot wrap, and enlarged text needs more than one line.
  return fontScale > 1 ? (
    <Text variant="heading" color={color} align="center" testID="enlarged-caption">
      {settledCaption}
    </Text>
  ) : (
    <AnimatedText text={caption} label={messages.caption} variant="heading" color={color} align="center" />
  );
}
