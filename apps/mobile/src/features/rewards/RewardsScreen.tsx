import { Screen } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CertificateList } from '../certificates/CertificateList';
import { useActiveProfile } from '../profiles/useActiveProfile';

export function RewardsScreen(): ReactElement {
  return (
    <Screen width="page" header={<ScreenHeader kind="tab" title="Rewards" />}>
      <CertificateList profileId={useActiveProfile().id} />
    </Screen>
  );
}
