import type { ComponentType } from 'react';

export type KeyListenerProps = {
  /** `code` names the physical key, such as `KeyW`, `ArrowUp` or `Space`. A release can be lost. */
  onKeyChange: (code: string, isPressed: boolean) => void;
};

export type HardwareKeyboard = {
  /** Renders nothing, and reports keys while it is mounted. */
  KeyListener: ComponentType<KeyListenerProps>;
};
