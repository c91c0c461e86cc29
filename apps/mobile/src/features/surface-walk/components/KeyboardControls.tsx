import { useEffect, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useServices } from '../../../platform/useServices';
import { JUMP_KEY } from '../controls.rules';

type KeyboardControlsProps = { pressedKeys: SharedValue<string[]>; onJump: () => void };

/** Tracks the held keys while it is mounted, and releases them all when it unmounts. */
export function KeyboardControls({ pressedKeys, onJump }: KeyboardControlsProps): ReactElement {
  const { KeyListener } = useServices().hardwareKeyboard;
  useEffect(() => () => pressedKeys.set([]), [pressedKeys]);

  function onKeyChange(code: string, isPressed: boolean): void {
    scheduleOnUI(() => {
      'worklet';
      const isNewPress = isPressed && !pressedKeys.get().includes(code);
      if (isNewPress && code === JUMP_KEY) scheduleOnRN(onJump);
      const otherKeys = pressedKeys.get().filter((pressedCode) => pressedCode !== code);
      pressedKeys.set(isPressed ? [...otherKeys, code] : otherKeys);
    });
  }

  return <KeyListener onKeyChange={onKeyChange} />;
}
