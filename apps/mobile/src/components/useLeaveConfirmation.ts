import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../platform/useAppNavigation';

export type LeaveConfirmation = {
  isAsking: boolean;
  onStay: () => void;
  onLeave: () => void;
  /** Runs a navigation that the screen itself decided on, such as after saving. It runs at most once. */
  leaveWithoutAsking: (navigate: () => void) => void;
};

/** While `isEnabled`, the close button, Android's back button and the iOS back swipe ask first. See `LeaveDialog`. */
export function useLeaveConfirmation(isEnabled: boolean, onConfirm?: () => void): LeaveConfirmation {
  const navigation = useAppNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveWithoutAsking(navigate: () => void): void {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  }

  function onLeave(): void {
    if (!blockedAction) return;
    leaveWithoutAsking(() => {
      onConfirm?.();
      navigation.dispatch(blockedAction);
    });
  }

  return { isAsking: blockedAction !== null, onStay: () => setBlockedAction(null), onLeave, leaveWithoutAsking };
}
