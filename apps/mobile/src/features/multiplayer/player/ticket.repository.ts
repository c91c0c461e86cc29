import { z } from 'zod/v3';
import type { RecordDefinition } from '../../../platform/records/record.types';
import { getProfileKey } from '../../profiles/profile-key.rules';
import { avatarIdSchema } from '../../profiles/profiles.schema';
import { invitationSchema } from '../protocol/invitation.rules';

const ticketSchema = invitationSchema.extend({
  playerId: z.string(),
  token: z.string(),
  name: z.string(),
  avatarId: avatarIdSchema,
  issuedAt: z.string(),
});

const savedTicketSchema = ticketSchema.nullable();

/** The credentials of one player in one game. They are stored so that a restarted app can rejoin. */
export type Ticket = z.infer<typeof ticketSchema>;

/** `profileId` is `undefined` for a guest. */
export function getTicketRecord(profileId: string | undefined): RecordDefinition<Ticket | null> {
  const key = profileId === undefined ? 'guest-game-ticket' : getProfileKey(profileId, 'game-ticket');
  return { key, schema: savedTicketSchema, initialValue: null, isCache: true };
}
