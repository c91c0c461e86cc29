import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRecords } from '../../../platform/records/useRecords';
import { useServices } from '../../../platform/useServices';
import { useOptionalActiveProfile } from '../../profiles/useActiveProfile';
import type { Standing } from '../protocol/game-message.schema';
import { isWinner } from '../scoring.rules';
import { useKeepAwake } from '../useKeepAwake';
import { useRecordGame } from '../useRecordGame';
import { HostLocator } from './host-locator';
import { PlayerSession } from './player-session';
import { canRejoin, type PlayerState } from './player.rules';
import { getTicketRecord } from './ticket.repository';
import type { Ticket } from './ticket.schema';

export type PlayerGameModel = PlayerState & {
  ownStanding: Standing | undefined;
  hasProfile: boolean;
  onAnswer: (choiceIndex: number) => void;
};

/** Joins with `ticket` on mount and leaves on unmount. */
export function usePlayerGame(ticket: Ticket): PlayerGameModel {
  const services = useServices();
  const records = useRecords();
  const profileId = useOptionalActiveProfile()?.id;
  const recordGame = useRecordGame();
  const [session] = useState(() => new PlayerSession(ticket, new HostLocator(ticket, services), services.clock));
  const state = useStore(session.state);
  const { snapshot } = state;
  const isAccepted = snapshot !== null;
  const ownStanding = snapshot?.standings.find(({ id }) => id === ticket.playerId);

  useKeepAwake(state.connection !== 'closed');

  useEffect(() => {
    session.joinGame();
    return () => session.leaveGame();
  }, [session]);

  useEffect(() => {
    if (isAccepted) records.write(getTicketRecord(profileId), ticket);
  }, [isAccepted, profileId, records, ticket]);

  useEffect(() => {
    const record = getTicketRecord(profileId);
    return () => {
      const isStored = records.read(record)?.playerId === ticket.playerId;
      if (isStored && !canRejoin(session.state.getState())) records.write(record, null);
    };
  }, [profileId, records, session, ticket]);

  useEffect(() => {
    if (snapshot?.phase !== 'podium' || !ownStanding || profileId === undefined) return;
    recordGame(profileId, { id: snapshot.matchId, role: 'player', isWinner: isWinner(ownStanding) });
  }, [ownStanding, profileId, recordGame, snapshot]);

  return {
    ...state,
    ownStanding,
    hasProfile: profileId !== undefined,
    onAnswer: (choiceIndex) => session.submitAnswer(choiceIndex),
  };
}
