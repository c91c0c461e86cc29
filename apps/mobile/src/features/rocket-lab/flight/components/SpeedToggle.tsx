import { Chip, IconButton, useLayout } from '@orbitling/ui';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { flightMessages as messages } from '../flight.messages';

/** With large text on a phone it is an icon, because the row has room for only one label. */
export function SpeedToggle({ isFast, onToggle }: { isFast: boolean; onToggle: () => void }): ReactElement {
  if (!useLayout().isStacked) {
    return <Chip icon={LightningIcon} label={messages.speedUp} isSelected={isFast} onPress={onToggle} />;
  }
  return (
    <IconButton
      icon={LightningIcon}
      label={isFast ? messages.slowDown : messages.speedUp}
      weight={isFast ? 'fill' : 'bold'}
      isPrimary={isFast}
      onPress={onToggle}
    />
  );
}
