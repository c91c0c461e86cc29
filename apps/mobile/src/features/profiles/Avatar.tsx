import type { ReactElement } from 'react';
import { Illustration } from '../../components/Illustration';
import { AVATAR_NAMES } from './profiles.constants';

export function Avatar({ avatarId, size }: { avatarId: number; size: number }): ReactElement {
  return <Illustration asset={`avatars/${AVATAR_NAMES[avatarId]}`} size={size} />;
}
