import type { DerivedValue } from 'react-native-reanimated';
import type { SceneFrame } from '../scene-frame.rules';

export type FrameProps = { frame: DerivedValue<SceneFrame> };
