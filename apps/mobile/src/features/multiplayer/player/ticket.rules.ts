import type { PlayerIdentity } from '../multiplayer.types';
import type { Invitation } from '../protocol/invitation.rules';
import type { Ticket } from './ticket.schema';

const REJOIN_OFFER_DURATION_MS = 2 * 60 * 60 * 1000;

export function createTicket(
  invitation: Invitation,
  identity: PlayerIdentity,
  createId: () => string,
  now: Date,
): Ticket {
  return { ...invitation, ...identity, playerId: createId(), token: createId(), issuedAt: now.toISOString() };
}

export function isRecentTicket({ issuedAt }: Ticket, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(issuedAt)) < REJOIN_OFFER_DURATION_MS;
}
