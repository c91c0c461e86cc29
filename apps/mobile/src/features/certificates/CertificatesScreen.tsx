import { Screen } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { CertificateList } from './CertificateList';
import { certificateMessages as messages } from './certificates.messages';

export function CertificatesScreen({ route }: ScreenProps<'Certificates'>): ReactElement {
  return (
    <Screen width="page" header={<ScreenHeader title={messages.listTitle} />}>
      <CertificateList profileId={route.params.profileId} />
    </Screen>
  );
}
