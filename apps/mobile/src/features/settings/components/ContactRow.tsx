import { ListRow } from '@orbitling/ui';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactElement } from 'react';
import publisher from '../../../../publisher.json';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { settingsMessages as messages } from '../settings.messages';

export function ContactRow(): ReactElement {
  const { openUrl } = useExternalLinks();
  return (
    <ListRow
      icon={EnvelopeSimpleIcon}
      iconColor="cyan"
      title={messages.contact}
      detail={publisher.contactEmail}
      onPress={() => openUrl(`mailto:${publisher.contactEmail}`)}
    />
  );
}
