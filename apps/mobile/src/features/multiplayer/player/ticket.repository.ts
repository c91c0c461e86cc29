import type { RecordDefinition } from '../../../platform/records/record.types';
import { getProfileKey } from '../../profiles/profile-key.rules';
import { ticketSchema, type Ticket } from './ticket.schema';

const savedTicketSchema = ticketSchema.nullable();

/** `profileId` is `undefined` for a guest. */
export function getTicketRecord(profileId: string | undefined): RecordDefinition<Ticket | null> {
  const key = profileId === undefined ? 'guest-game-ticket' : getProfileKey(profileId, 'game-ticket');
  return { key, schema: savedTicketSchema, initialValue: null, isCache: true };
}
