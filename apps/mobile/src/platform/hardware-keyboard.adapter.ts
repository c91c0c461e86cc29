import { useKeyEventListener } from 'expo-key-event';
import type { HardwareKeyboard, KeyListenerProps } from './hardware-keyboard.types';

function KeyListener({ onKeyChange }: KeyListenerProps): null {
  useKeyEventListener(({ key, eventType }) => onKeyChange(key, eventType === 'press'), { listenToRelease: true });
  return null;
}

export function createHardwareKeyboard(): HardwareKeyboard {
  return { KeyListener };
}
