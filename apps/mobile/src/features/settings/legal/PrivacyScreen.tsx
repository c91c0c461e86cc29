import { ListRow } from '@orbitling/ui';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import publisher from '../../../../publisher.json';
import { StateArtwork } from '../../../components/StateArtwork';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { legalMessages as messages, PRIVACY_TEXT } from './legal.messages';
import { LegalDocument } from './LegalDocument';

export function PrivacyScreen(): ReactElement {
  const { openUrl } = useExternalLinks();
  return (
    <LegalDocument
      text={PRIVACY_TEXT}
      artwork={<StateArtwork name="privacy" />}
      extraRow={
        <ListRow
          icon={ShieldCheckIcon}
          iconColor="success"
          title={messages.readOnline}
          onPress={() => openUrl(publisher.privacyPolicyUrl)}
        />
      }
    />
  );
}
