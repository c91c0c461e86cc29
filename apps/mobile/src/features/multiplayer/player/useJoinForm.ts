import { useState } from 'react';
import { useRecord } from '../../../platform/records/useRecords';
import { useNow } from '../../../platform/useNow';
import { useServices } from '../../../platform/useServices';
import { findNameProblem } from '../../profiles/name.rules';
import { AVATAR_NAMES } from '../../profiles/profiles.constants';
import { useOptionalActiveProfile } from '../../profiles/useActiveProfile';
import type { PlayerIdentity } from '../multiplayer.types';
import type { Invitation } from '../protocol/invitation.rules';
import { formatJoinCode, parseJoinCode } from '../protocol/join-code.rules';
import { getTicketRecord } from './ticket.repository';
import { createTicket, isRecentTicket } from './ticket.rules';
import type { Ticket } from './ticket.schema';

export type JoinFormModel = {
  /** What the submitted form led to. `null` while the form shows. */
  result: Ticket | 'invalid-code' | null;
  /** The ticket of a recent game that this device did not finish. */
  savedTicket: Ticket | null;
  codeText: string;
  identity: PlayerIdentity;
  isSubmitted: boolean;
  isCodeMissing: boolean;
  onChangeCode: (text: string) => void;
  onChangeIdentity: (identity: PlayerIdentity) => void;
  onScan: (invitation: Invitation) => void;
  onSubmit: () => void;
  onRejoin: () => void;
  onShowForm: () => void;
};

export function useJoinForm(): JoinFormModel {
  const { randomSource } = useServices();
  const now = useNow();
  const profile = useOptionalActiveProfile();
  const storedTicket = useRecord(getTicketRecord(profile?.id));
  const [result, setResult] = useState<JoinFormModel['result']>(null);
  const [codeText, setCodeText] = useState('');
  const [scannedInvitation, setScannedInvitation] = useState<Invitation | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [identity, setIdentity] = useState<PlayerIdentity>(() => ({
    name: profile?.name ?? '',
    avatarId: profile?.avatarId ?? Math.floor(randomSource.random() * AVATAR_NAMES.length),
  }));
  const isCodeMissing = codeText.trim() === '';

  function getTicket(code: string): Ticket {
    const endpoint = scannedInvitation?.code === code ? scannedInvitation.endpoint : null;
    if (storedTicket?.code === code) return { ...storedTicket, endpoint: endpoint ?? storedTicket.endpoint };
    return createTicket({ code, endpoint }, identity, randomSource.createId, now);
  }

  function onSubmit(): void {
    setIsSubmitted(true);
    if (isCodeMissing || findNameProblem(identity.name)) return;
    const code = parseJoinCode(codeText);
    setResult(code === null ? 'invalid-code' : getTicket(code));
  }

  function onScan(invitation: Invitation): void {
    setScannedInvitation(invitation);
    setCodeText(formatJoinCode(invitation.code));
  }

  return {
    result,
    savedTicket: storedTicket && isRecentTicket(storedTicket, now) ? storedTicket : null,
    codeText,
    identity,
    isSubmitted,
    isCodeMissing,
    onChangeCode: setCodeText,
    onChangeIdentity: setIdentity,
    onScan,
    onSubmit,
    onRejoin: () => setResult(storedTicket),
    onShowForm: () => setResult(null),
  };
}
