import type { ReactNode } from 'react';
import type { Standing } from '../protocol/game-message.schema';
import type { Snapshot } from './player.rules';

export type PlayerViewProps<Phase extends Snapshot['phase']> = {
  snapshot: Extract<Snapshot, { phase: Phase }>;
  ownStanding: Standing;
  footer: ReactNode;
};
