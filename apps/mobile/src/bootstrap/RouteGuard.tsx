import { IsScreenFocusedContext } from '@orbitling/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccessGuard } from '../features/access/AccessGuard';
import { useOptionalActiveProfile } from '../features/profiles/useActiveProfile';
import { SCREENS } from './screens';

/** Wraps every screen. A screen that needs a profile is empty from the profile's deletion until it has closed. */
export function RouteGuard({ routeName, children }: { routeName: string; children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const hasProfile = useOptionalActiveProfile() !== null;
  const isProfileOptional = SCREENS.some((screen) => screen.name === routeName && screen.isProfileOptional);
  if (!hasProfile && !isProfileOptional) return null;

  return (
    <IsScreenFocusedContext value={isFocused}>
      <AccessGuard routeName={routeName}>{children}</AccessGuard>
    </IsScreenFocusedContext>
  );
}
