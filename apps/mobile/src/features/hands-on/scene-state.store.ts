import { makeMutable } from 'react-native-reanimated';
import type { SceneState, SceneValues } from './hands-on.types';

export function createSceneValues(initialState: SceneState): SceneValues {
  return Object.fromEntries(Object.entries(initialState).map(([field, value]) => [field, makeMutable(value)]));
}

export function readSceneState(values: SceneValues): SceneState {
  'worklet';
  return Object.fromEntries(Object.entries(values).map(([field, value]) => [field, value.get()]));
}

export function writeSceneState(values: SceneValues, changes: Partial<SceneState>): void {
  'worklet';
  for (const [field, value] of Object.entries(changes)) {
    if (value !== undefined) values[field]?.set(value);
  }
}
