import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useIsAppActive } from '../../../platform/useIsAppActive';
import { useServices } from '../../../platform/useServices';
import { useActiveProfile } from '../../profiles/useActiveProfile';
import { createMatch } from '../match.rules';
import type { MatchSettings } from '../multiplayer.types';
import type { Invitation } from '../protocol/invitation.rules';
import { useKeepAwake } from '../useKeepAwake';
import { useRecordGame } from '../useRecordGame';
import { GameServer } from './game-server';
import { HostSession } from './host-session';
import type { HostState } from './host.types';

export type HostGameModel = {
  state: HostState;
  /** `null` until the server listens. */
  invitation: Invitation | null;
  hasFailed: boolean;
  onRetry: () => void;
  onAdvance: () => void;
  onRemovePlayer: (playerId: string) => void;
  /** Returns to the lobby with the same players and new questions. */
  onNewMatch: (settings: MatchSettings) => void;
};

export function useHostGame(initialSettings: MatchSettings): HostGameModel {
  const services = useServices();
  const profileId = useActiveProfile().id;
  const recordGame = useRecordGame();
  const isAppActive = useIsAppActive();
  const [session] = useState(
    () => new HostSession(createMatch(initialSettings, services.randomSource), services.clock),
  );
  const [server] = useState(() => new GameServer(session, services));
  const [retryCount, setRetryCount] = useState(0);
  const state = useStore(session.state);
  const { phase, match } = state;

  useKeepAwake();
  useEffect(() => () => session.endGame(), [session]);
  // iOS can reclaim the listening socket of a suspended app, so it is closed in the background and opened again.
  useEffect(() => (isAppActive ? server.startListening() : undefined), [isAppActive, retryCount, server]);
  useEffect(() => {
    if (phase === 'podium') recordGame(profileId, { id: match.id, role: 'host', isWinner: false });
  }, [match.id, phase, profileId, recordGame]);

  return {
    ...useStore(server.state),
    state,
    onRetry: () => setRetryCount(retryCount + 1),
    onAdvance: () => session.dispatch({ type: 'advance', from: phase }),
    onRemovePlayer: (playerId) => session.removePlayer(playerId),
    onNewMatch: (settings) =>
      session.dispatch({
        type: 'new-match',
        match: createMatch(settings, services.randomSource, { seenIds: match.seenIds }),
      }),
  };
}
