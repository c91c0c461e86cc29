import type { SharedValue } from 'react-native-reanimated';
import type { Painter } from '../../components/scene/painter.types';
import type { Point } from '../../platform/point.rules';
import type { UnitSystem } from '../settings/units.rules';

export type SceneState = Record<string, number>;

export type SceneTouch<State = SceneState> = { point: Point; startPoint: Point; startState: State };

export type SceneSlider<State = SceneState> = {
  field: keyof State & string;
  label: string;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue: (value: number, unitSystem: UnitSystem) => string;
};

export type SceneChoice<State = SceneState> = {
  /** Holds the index of the selected option. */
  field: keyof State & string;
  label: string;
  optionLabels: readonly string[];
  onSelect: (index: number) => Partial<State>;
};

/**
 * One hands-on page, free of React and Skia. Points are in the 400 × 440 drawing units of a lesson picture. Each
 * `on...` function returns the fields that change. All functions at the top level are worklets.
 */
export type HandsOnScene<State = SceneState> = {
  /** What the scene shows, for screen readers. */
  description: string;
  initialState: State;
  /** Every `imageAsset` that `drawScene` uses. */
  assets: readonly string[];
  /** The path of the hand that is shown until the first use. Without `to`, the hand taps. */
  hint: { from: Point; to?: Point };
  drawScene: (painter: Painter, state: State, unitSystem: UnitSystem) => void;
  /** One line of at most 30 characters. */
  getCaption: (state: State) => string;
  isGoalReached?: (state: State) => boolean;
  /** Called when a finger lands and each time it moves. */
  onDrag: (touch: SceneTouch<State>) => Partial<State>;
  onRelease?: (state: State, touch: SceneTouch<State>) => Partial<State>;
  /** Advances motion that the learner started. */
  onFrame?: (state: State, elapsedSeconds: number) => Partial<State>;
  /** Advances motion that runs by itself. Not called under reduced motion. */
  onAmbientFrame?: (state: State, elapsedSeconds: number) => Partial<State>;
  sliders?: readonly SceneSlider<State>[];
  button?: { label: string; onPress: (state: State) => Partial<State> };
  choice?: SceneChoice<State>;
};

/** A scene's state on the UI thread: one shared value a field. */
export type SceneValues = Record<string, SharedValue<number>>;
