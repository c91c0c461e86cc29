import { z } from 'zod/v3';
import { isLocalAddress } from './address.rules';
import { parseJoinCode } from './join-code.rules';

const QR_TEXT_PATTERN = /^orbitling-game:(\w+)(?:@([\d.]+):(\d+))?$/;

export const invitationSchema = z.object({
  code: z.string().refine((code) => parseJoinCode(code) === code),
  /** `null` for a typed code, and for a host that does not know its address. */
  endpoint: z
    .object({ address: z.string().refine(isLocalAddress), port: z.number().int().min(1).max(65_535) })
    .nullable(),
});

/** What a player needs to find a game. */
export type Invitation = z.infer<typeof invitationSchema>;

export function formatQrText({ code, endpoint }: Invitation): string {
  return endpoint ? `orbitling-game:${code}@${endpoint.address}:${endpoint.port}` : `orbitling-game:${code}`;
}

/** `null` for any other QR code, and for an address outside the local ranges. */
export function parseQrText(text: string): Invitation | null {
  const [, code, address, port] = QR_TEXT_PATTERN.exec(text) ?? [];
  const endpoint = address === undefined ? null : { address, port: Number(port) };
  return invitationSchema.safeParse({ code, endpoint }).data ?? null;
}
