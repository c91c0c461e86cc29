import { ListRow } from '@orbitling/ui';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import publisher from '../../../../publisher.json';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { settingsMessages as messages } from '../settings.messages';

/** A zero-width space lets the address wrap before the `@` in large text. */
const DISPLAYED_EMAIL = publisher.contactEmail.replace('@', '\u200B@');

export function ContactRow(): ReactElement {
  const { openUrl } = useExternalLinks();
  return (
    <ListRow
      icon={EnvelopeSimpleIcon}
      iconColor="cyan"
      title={messages.contact}
      detail={DISPLAYED_EMAIL}
      onPress={() => openUrl(`mailto:${publisher.contactEmail}`)}
    />
  );
}
