import { Button, type ButtonProps } from '@orbitling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { DOUBLE_TAP_WINDOW_MS } from '../multiplayer.constants';

/** Ends a phase. It mounts disabled, so that a double tap on the previous phase's control cannot skip this phase. */
export function AdvanceButton(props: Omit<ButtonProps, 'isDisabled'>): ReactElement {
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDisabled(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Button {...props} isDisabled={isDisabled} />;
}
