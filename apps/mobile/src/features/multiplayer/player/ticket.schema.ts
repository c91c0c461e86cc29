import { z } from 'zod/v3';
import { avatarIdSchema } from '../../profiles/profiles.schema';
import { invitationSchema } from '../protocol/invitation.rules';

export const ticketSchema = invitationSchema.extend({
  playerId: z.string(),
  token: z.string(),
  name: z.string(),
  avatarId: avatarIdSchema,
  issuedAt: z.string(),
});

/** The credentials of one player in one game. They are stored so that a restarted app can rejoin. */
export type Ticket = z.infer<typeof ticketSchema>;
