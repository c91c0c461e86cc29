import { Dialog } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Mascot } from './Mascot';
import type { LeaveConfirmation } from './useLeaveConfirmation';

type LeaveDialogProps = {
  confirmation: LeaveConfirmation;
  title: string;
  description: string;
  leaveLabel: string;
  stayLabel: string;
};

export function LeaveDialog({ confirmation, leaveLabel, stayLabel, ...text }: LeaveDialogProps): ReactElement | null {
  if (!confirmation.isAsking) return null;
  return (
    <Dialog
      {...text}
      artwork={<Mascot pose="think" size={110} />}
      confirmAction={{ variant: 'secondary', label: leaveLabel, onPress: confirmation.onLeave }}
      cancelAction={{ variant: 'primary', label: stayLabel, onPress: confirmation.onStay }}
    />
  );
}
