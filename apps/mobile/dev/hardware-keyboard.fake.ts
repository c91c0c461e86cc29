import { useEffect } from 'react';
import type { HardwareKeyboard, KeyListenerProps } from '../src/platform/hardware-keyboard.types';
import { IS_BROWSER } from './browser/environment';

export type FakeHardwareKeyboard = HardwareKeyboard & { setKey: KeyListenerProps['onKeyChange'] };

/** In the preview it reports the browser's keys. */
export function createFakeHardwareKeyboard(): FakeHardwareKeyboard {
  const listeners = new Set<KeyListenerProps['onKeyChange']>();

  function setKey(code: string, isPressed: boolean): void {
    listeners.forEach((onKeyChange) => onKeyChange(code, isPressed));
  }

  function forwardBrowserKey(event: KeyboardEvent): void {
    if (listeners.size > 0 && event.code === 'Space') {
      // Space would also press the focused button.
      event.preventDefault();
      event.stopPropagation();
    }
    setKey(event.code, event.type === 'keydown');
  }

  function KeyListener({ onKeyChange }: KeyListenerProps): null {
    useEffect(() => {
      listeners.add(onKeyChange);
      return () => void listeners.delete(onKeyChange);
    }, [onKeyChange]);
    return null;
  }

  if (IS_BROWSER) {
    window.addEventListener('keydown', forwardBrowserKey, { capture: true });
    window.addEventListener('keyup', forwardBrowserKey, { capture: true });
  }
  return { KeyListener, setKey };
}
